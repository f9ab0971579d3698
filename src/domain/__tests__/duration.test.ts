import * as fc from 'fast-check';

import { formatDuration, formatSessionDuration, parseDurationInput } from '../duration';
import { LIMITS } from '../limits';

it.each([
  [45, '0:45'],
  [1458, '24:18'],
  [3900, '1:05:00'],
  [-3, '0:00'],
])('formats a duration of %p s as %p', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [45, '45 s'],
  [3480, '58 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('formats a session of %p s as %p', (durationSec, expected) => {
  expect(formatSessionDuration(durationSec)).toBe(expected);
});

describe('parseDurationInput', () => {
  it('parses a plain number as seconds', () => {
    expect(parseDurationInput('90')).toEqual({ ok: true, value: 90 });
  });

  it('parses every formatted duration', () => {
    fc.assert(
      fc.property(fc.integer(LIMITS.durationSec), (durationSec) => {
        expect(parseDurationInput(formatDuration(durationSec))).toEqual({
          ok: true,
          value: durationSec,
        });
      }),
      { seed: 1 },
    );
  });

  it.each(['1:75', '1:3', '1.5', '-30'])('rejects the format of %p', (text) => {
    expect(parseDurationInput(text)).toEqual({
      ok: false,
      message: 'Enter a time in minutes and seconds, like 1:30.',
    });
  });

  it.each(['0', '24:00:01'])('rejects %p as out of range', (text) => {
    expect(parseDurationInput(text)).toEqual({
      ok: false,
      message: 'Enter a time between 0:01 and 24:00:00.',
    });
  });

  it('accepts 0 under the rest limit', () => {
    expect(parseDurationInput('0', LIMITS.restSec)).toEqual({ ok: true, value: 0 });
  });
});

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
  it('carries seconds above 59 into minutes', () => {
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

  it('rejects more than 24 hours', () => {
    expect(parseDurationInput('24:00:01')).toEqual({
      ok: false,
      message: 'Enter a time between 0:01 and 24:00:00.',
    });
  });
});

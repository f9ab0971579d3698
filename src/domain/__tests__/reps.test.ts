import { formatRpe, parseRepsInput } from '../reps';

it.each([
  ['1', 1],
  [' 100 ', 100],
  ['', null],
])('parses the reps %p', (text, expected) => {
  expect(parseRepsInput(text)).toEqual({ ok: true, value: expected });
});

it.each(['0', '101', '5.5', '-1', 'five'])('rejects the reps %p', (text) => {
  expect(parseRepsInput(text)).toEqual({ ok: false, message: 'Enter between 1 and 100 reps.' });
});

it('formats an RPE with its label', () => {
  expect(formatRpe(8.5)).toBe('RPE 8.5');
});

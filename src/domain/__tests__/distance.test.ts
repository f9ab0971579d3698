import { formatDistance, parseDistanceInput } from '../distance';

it.each([
  ['5,2', 'kg', 5200],
  ['1', 'lb', 1609.34],
  ['', 'kg', null],
] as const)('parses %p to meters for a user of %s', (text, unit, expected) => {
  expect(parseDistanceInput(text, unit)).toEqual({ ok: true, value: expected });
});

it.each(['0', '622', 'far'])('rejects the distance %p', (text) => {
  expect(parseDistanceInput(text, 'lb')).toEqual({
    ok: false,
    message: 'Enter a distance between 0.001 and 621 mi.',
  });
});

it.each([
  [5000, 'kg', '5 km'],
  [25, 'kg', '0.025 km'],
  [1609.34, 'lb', '1 mi'],
] as const)('formats %p m for a user of %s', (distanceMeters, unit, expected) => {
  expect(formatDistance(distanceMeters, unit)).toBe(expected);
});

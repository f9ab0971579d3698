import { formatCompactCount, formatQuantity } from '../numbers';

it.each([
  [968, '968'],
  [1000, '1k'],
  [12_449, '12.4k'],
  [999_999, '999.9k'],
  [1_250_000, '1.2M'],
])('formats %p compactly as %p', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});

it.each([
  [0, '0 sets'],
  [1, '1 set'],
  [1204, '1,204 sets'],
])('formats a quantity of %p as %p', (count, expected) => {
  expect(formatQuantity(count, 'set')).toBe(expected);
});

import { scaleWeight } from '../weightScaling';

test('rounds down to 2.5 kg', () => {
  expect(scaleWeight(100, 80 / 125, 'kg')).toBe(62.5);
});

test('rounds 141.1 lb down to 140 lb', () => {
  expect(scaleWeight(100, 80 / 125, 'lb')).toBe(63.5029);
});

test('keeps 155 lb at a ratio of 1, although its stored value is slightly lower', () => {
  expect(scaleWeight(70.3068, 1, 'lb')).toBe(70.3068);
});

test('returns null if the result rounds down to 0', () => {
  expect(scaleWeight(4, 0.5, 'kg')).toBeNull();
});

test('never exceeds the weight limit', () => {
  expect(scaleWeight(800, 2, 'kg')).toBe(1000);
});

import { calculatePlateLoad } from '../plates';

test('102.5 kg on a 20 kg bar takes the heaviest plates first', () => {
  expect(calculatePlateLoad(102.5, 20, 'kg')).toEqual({
    platesPerSide: [25, 15, 1.25],
    totalWeight: 102.5,
  });
});

test('225 lb on a 45 lb bar takes two 45 lb plates a side', () => {
  expect(calculatePlateLoad(225, 45, 'lb')).toEqual({ platesPerSide: [45, 45], totalWeight: 225 });
});

test('a weight that the plates cannot make is rounded down', () => {
  expect(calculatePlateLoad(61, 20, 'kg')).toEqual({ platesPerSide: [20], totalWeight: 60 });
});

test('a weight below the bar gives the empty bar', () => {
  expect(calculatePlateLoad(12, 20, 'kg')).toEqual({ platesPerSide: [], totalWeight: 20 });
});

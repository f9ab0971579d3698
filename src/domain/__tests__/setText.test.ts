import { formatSet, formatSetList } from '../setText';
import { buildSet, buildTimedSet } from './builders';

it.each([
  ['weight_reps', '100 kg × 5', buildSet(100, 5)],
  ['weight_reps', '1 rep', buildSet(0, 1)],
  ['bodyweight_reps', '12 reps', buildSet(null, 12)],
  ['bodyweight_reps', '+10 kg × 5', buildSet(10, 5)],
  ['assisted_reps', '−25 kg × 8', buildSet(25, 8)],
  ['duration', '1:30', buildTimedSet(90)],
  ['distance_duration', '5 km in 25:00', buildTimedSet(1500, 5000)],
  ['distance_duration', '5 km', buildTimedSet(null, 5000)],
] as const)('formats a %s set as %p', (measurementType, expected, set) => {
  expect(formatSet(set, measurementType, 'kg')).toBe(expected);
});

it.each([
  ['weight_reps', '97.5 kg × 5, 5, 5, 4', [5, 5, 5, 4].map((reps) => buildSet(97.5, reps))],
  [
    'weight_reps',
    '95 kg × 5, 5 · 100 kg × 3',
    [buildSet(95, 5), buildSet(95, 5), buildSet(100, 3)],
  ],
  ['bodyweight_reps', '12, 10 reps', [buildSet(null, 12), buildSet(0, 10)]],
  ['assisted_reps', '−25 kg × 8, 6', [buildSet(25, 8), buildSet(25, 6)]],
  ['duration', '1:00, 0:45', [buildTimedSet(60), buildTimedSet(45)]],
  ['distance_duration', '1 km in 4:00, 5:00', [buildTimedSet(240, 1000), buildTimedSet(300)]],
] as const)('formats a list of %s sets as %p', (measurementType, expected, sets) => {
  expect(formatSetList(sets, measurementType, 'kg')).toBe(expected);
});

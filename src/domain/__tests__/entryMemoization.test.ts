import type { Session } from '../../api/generated';
import { memoizeByEntries } from '../entryMemoization';
import { buildExerciseHistory, listEntrySets, type ExerciseHistoryEntry } from '../exerciseHistory';
import { buildSet, buildSingleExerciseSession } from './builders';

const january = buildSingleExerciseSession('2026-01-01', [buildSet(90, 5)]);
const february = buildSingleExerciseSession('2026-02-01', [buildSet(95, 5)]);
const march = buildSingleExerciseSession('2026-03-01', [buildSet(100, 5)]);

function listEntries(...sessions: Session[]) {
  return buildExerciseHistory(sessions).get('bench') ?? [];
}

function createWeightLister() {
  return memoizeByEntries((entries: readonly ExerciseHistoryEntry[], unit: string) =>
    listEntrySets(entries).map(({ weightKg }) => `${weightKg} ${unit}`),
  );
}

it('reuses the result for a rebuilt list of the same sessions', () => {
  const listWeights = createWeightLister();
  const weights = listWeights(listEntries(january, february), 'kg');

  expect(listWeights(listEntries(january, february), 'kg')).toBe(weights);
});

it('keeps the result of one exercise during a call for another', () => {
  const listWeights = createWeightLister();
  const weights = listWeights(listEntries(january), 'kg');

  listWeights(listEntries(march), 'kg');

  expect(listWeights(listEntries(january), 'kg')).toBe(weights);
});

it('recalculates after a session is added', () => {
  const listWeights = createWeightLister();
  listWeights(listEntries(january), 'kg');

  expect(listWeights(listEntries(january, february), 'kg')).toEqual(['95 kg', '90 kg']);
});

it('recalculates after a session between the oldest and the newest is edited', () => {
  const listWeights = createWeightLister();
  const edited = buildSingleExerciseSession('2026-02-01', [buildSet(60, 5)]);
  listWeights(listEntries(january, february, march), 'kg');

  expect(listWeights(listEntries(january, edited, march), 'kg')).toEqual([
    '100 kg',
    '60 kg',
    '90 kg',
  ]);
});

it('recalculates for different options', () => {
  const listWeights = createWeightLister();
  listWeights(listEntries(january), 'kg');

  expect(listWeights(listEntries(january), 'lb')).toEqual(['90 lb']);
});

it('calculates the result of an empty list', () => {
  expect(createWeightLister()([], 'kg')).toEqual([]);
});

import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import * as progressMetricModule from '../../../domain/progressMetric';
import { syncRecords } from '../../../sync/syncRecords';
import { openTestStore } from '../../../testing/openTestStore';
import { getCatalogueId } from '../../../testing/recordBuilders';
import { buildSingleSetRecord } from '../../../testing/sessionHistory';
import { getExerciseBests, getPrunedEntries, startHistoryCaching } from '../historyCaches';
import { selectExerciseHistory } from '../historySelectors';

const RECORDS = [
  buildSingleSetRecord('2026-01-01', { reps: 5 }, 'Back Squat'),
  buildSingleSetRecord('2026-01-02', { reps: 4 }, 'Back Squat'),
  buildSingleSetRecord('2026-01-03', { reps: 5 }),
  buildSingleSetRecord('2026-01-04', { reps: 4 }),
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Pruning compares sets through `getMetricValue`, so its calls show when pruning runs. */
async function startCachingAndSync() {
  const services = createFakeServices();
  RECORDS.forEach((record) => services.api.storeRecord(record));
  const store = await openTestStore(services);
  const stopCaching = store.dispatch(startHistoryCaching());
  await store.dispatch(syncRecords());
  return { store, stopCaching, getMetricValue: jest.spyOn(progressMetricModule, 'getMetricValue') };
}

it('caches the pruned entries of every exercise once all records are in memory', async () => {
  const { store, getMetricValue } = await startCachingAndSync();
  jest.runAllTimers();
  getMetricValue.mockClear();

  const entries = selectExerciseHistory(store.getState()).get(getCatalogueId('Back Squat')) ?? [];

  expect(getPrunedEntries(entries)).toMatchObject([{ sets: [{ reps: 5 }] }]);
  expect(getMetricValue).not.toHaveBeenCalled();
});

it('caches the bests of every exercise once all records are in memory', async () => {
  const { store } = await startCachingAndSync();
  jest.runAllTimers();
  const findBestSet = jest.spyOn(progressMetricModule, 'findBestSet');

  const entries = selectExerciseHistory(store.getState()).get(getCatalogueId('Back Squat')) ?? [];

  expect(getExerciseBests(entries, 'weight_reps')?.heaviestWeightKg).toBe(100);
  expect(findBestSet).not.toHaveBeenCalled();
});

it('caches no further exercise after it is stopped', async () => {
  const { stopCaching, getMetricValue } = await startCachingAndSync();
  jest.runOnlyPendingTimers();
  expect(getMetricValue).toHaveBeenCalled();
  getMetricValue.mockClear();

  stopCaching();
  jest.runAllTimers();

  expect(getMetricValue).not.toHaveBeenCalled();
});

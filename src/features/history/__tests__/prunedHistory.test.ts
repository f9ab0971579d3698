import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import * as progressMetricModule from '../../../domain/progressMetric';
import { syncRecords } from '../../../sync/syncRecords';
import { openTestStore } from '../../../testing/openTestStore';
import { getCatalogueId } from '../../../testing/recordBuilders';
import { buildSingleSetRecord } from '../../../testing/sessionHistory';
import { selectExerciseHistory } from '../../exercises/historySelectors';
import { getPrunedEntries, startHistoryPruning } from '../prunedHistory';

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
async function startPruningAndSync() {
  const services = createFakeServices();
  RECORDS.forEach((record) => services.api.storeRecord(record));
  const store = await openTestStore(services);
  const stopPruning = store.dispatch(startHistoryPruning());
  await store.dispatch(syncRecords());
  return { store, stopPruning, getMetricValue: jest.spyOn(progressMetricModule, 'getMetricValue') };
}

it('caches the pruned entries of every exercise once all records are in memory', async () => {
  const { store, getMetricValue } = await startPruningAndSync();
  jest.runAllTimers();
  getMetricValue.mockClear();

  const entries = selectExerciseHistory(store.getState()).get(getCatalogueId('Back Squat')) ?? [];

  expect(getPrunedEntries(entries)).toMatchObject([{ sets: [{ reps: 5 }] }]);
  expect(getMetricValue).not.toHaveBeenCalled();
});

it('prunes no further exercise after it is stopped', async () => {
  const { stopPruning, getMetricValue } = await startPruningAndSync();
  jest.runOnlyPendingTimers();
  expect(getMetricValue).toHaveBeenCalled();
  getMetricValue.mockClear();

  stopPruning();
  jest.runAllTimers();

  expect(getMetricValue).not.toHaveBeenCalled();
});

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '../store/types';
import type { LocalRecord, RecordData, RecordKind } from './localRecord';
import type { RecordTable } from './recordsSlice';

/** Orders RFC 3339 timestamps and calendar dates, which sort as text. */
function compareTimestamps(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function listLiveData<Kind extends RecordKind>(table: RecordTable<Kind>): RecordData[Kind][] {
  return Object.values(table)
    .map((record) => record.data)
    .filter((data) => !data.deleted);
}

/** Memoized, so that a change to one table does not scan the others. */
const listUnsentRecords = weakMapMemoize((table: Record<string, LocalRecord>) =>
  Object.values(table).filter((record) => record.syncState !== 'synced'),
);

/** Returns the stored record, which may be a tombstone. */
export function selectLocalRecord<Kind extends RecordKind>(
  state: RootState,
  kind: Kind,
  id: string,
): LocalRecord<Kind> | undefined {
  const table: RecordTable<Kind> = state.records[kind];
  return table[id];
}

/** Returns the data of a record, or undefined if it is absent or deleted. */
export function selectRecordData<Kind extends RecordKind>(
  state: RootState,
  kind: Kind,
  id: string,
): RecordData[Kind] | undefined {
  const data = selectLocalRecord(state, kind, id)?.data;
  return data?.deleted ? undefined : data;
}

/** Archived exercises included. */
export const selectCustomExercises = createSelector(
  [(state: RootState) => state.records.exercise],
  (table) => listLiveData(table),
);

/** Newest first. */
export const selectWorkouts = createSelector(
  [(state: RootState) => state.records.workout],
  (table) =>
    listLiveData(table).sort((first, second) =>
      compareTimestamps(second.createdAt, first.createdAt),
    ),
);

/** Newest first. Incomplete until `selectHistoryStatus` is `loaded`. */
export const selectSessions = createSelector(
  [(state: RootState) => state.records.session],
  (table) =>
    listLiveData(table).sort((first, second) =>
      compareTimestamps(second.startedAt, first.startedAt),
    ),
);

/** Newest first. Incomplete until `selectHistoryStatus` is `loaded`. */
export const selectBodyEntries = createSelector(
  [(state: RootState) => state.records.body_entry],
  (table) =>
    listLiveData(table).sort(
      (first, second) =>
        compareTimestamps(second.date, first.date) ||
        compareTimestamps(second.createdAt, first.createdAt),
    ),
);

/** The pending and failed records, in creation order. */
export const selectUnsentRecords = createSelector([(state: RootState) => state.records], (tables) =>
  Object.values(tables)
    .flatMap((table) => listUnsentRecords(table))
    .sort((first, second) => compareTimestamps(first.data.createdAt, second.data.createdAt)),
);

export const selectOpenConflicts = createSelector(
  [(state: RootState) => state.sync.conflicts],
  (conflicts) => conflicts.filter((conflict) => !conflict.resolved),
);

/** The conflicts that the user has resolved, until the server has been told. */
export const selectResolvedConflicts = createSelector(
  [(state: RootState) => state.sync.conflicts],
  (conflicts) => conflicts.filter((conflict) => conflict.resolved),
);

export function selectSyncState(
  state: RootState,
  kind: RecordKind,
  id: string,
): LocalRecord['syncState'] | 'conflict' {
  if (selectOpenConflicts(state).some((conflict) => conflict.record.data.id === id)) {
    return 'conflict';
  }
  return selectLocalRecord(state, kind, id)?.syncState ?? 'synced';
}

export function selectIsExerciseInUse(state: RootState, exerciseId: string): boolean {
  const hasExercise = (entry: { exerciseId: string }): boolean => entry.exerciseId === exerciseId;
  return (
    selectWorkouts(state).some((workout) => workout.items.some(hasExercise)) ||
    selectSessions(state).some((session) => session.exercises.some(hasExercise))
  );
}

import type { SyncRecord } from '../../api/generated';
import type { AppThunk } from '../../store/types';
import { loadCompleteHistory } from '../../sync/completeHistory';
import { saveRecords } from '../../sync/editRecords';
import { selectCustomExercises, selectIsExerciseInUse } from '../../sync/selectors';
import { isDerivedExerciseId } from './derivedIds';
import { forEachBatch } from './forEachBatch';
import { UNDONE_IMPORT_ID } from './importDraft';
import { type PastImport, selectPastImports } from './selectors';

const TOMBSTONE_BATCH_SIZE = 200;

function createTombstones({ sessions, bodyEntries }: PastImport): SyncRecord[] {
  const changes = { deleted: true, importId: UNDONE_IMPORT_ID };
  return [
    ...sessions.map((session): SyncRecord => ({
      kind: 'session',
      data: { ...session, ...changes, exercises: [], personalBests: [] },
    })),
    ...bodyEntries.map((entry): SyncRecord => ({
      kind: 'body_entry',
      data: { ...entry, ...changes },
    })),
  ];
}

/** An exercise is archived, not deleted, because another device may have unsent sessions with it. */
function archiveUnusedExercises(exerciseIds: ReadonlySet<string>): AppThunk {
  return async (dispatch, getState) => {
    const records = selectCustomExercises(getState())
      .filter(({ id }) => exerciseIds.has(id) && isDerivedExerciseId(id))
      .filter(({ id }) => !selectIsExerciseInUse(getState(), id))
      .map((exercise): SyncRecord => ({ kind: 'exercise', data: { ...exercise, archived: true } }));
    await dispatch(saveRecords(records));
  };
}

/** Deletes the unedited records of an import, and archives the exercises that only they used. */
export function undoImport(importId: string): AppThunk {
  return async (dispatch, getState, { syncMutex }) => {
    // Another device may have edited a session, which must then be kept.
    await dispatch(loadCompleteHistory());
    await syncMutex.runExclusive(async () => {
      const pastImport = selectPastImports(getState()).find((each) => each.importId === importId);
      if (pastImport === undefined) {
        return;
      }
      await forEachBatch(createTombstones(pastImport), TOMBSTONE_BATCH_SIZE, (batch) =>
        dispatch(saveRecords(batch)),
      );
      const entries = pastImport.sessions.flatMap((session) => session.exercises);
      await dispatch(archiveUnusedExercises(new Set(entries.map((entry) => entry.exerciseId))));
    });
  };
}

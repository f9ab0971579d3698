import * as v from 'valibot';

import { StorageError } from '../../services/scopedStorage';
import type { AppThunk } from '../../store/types';
import { getRecordKey } from '../../sync/storageKeys';
import { localRecordSchema, sessionExerciseSchema, setLogSchema } from '../../sync/storedSchemas';
import {
  activeSessionReplaced,
  selectActiveSession,
  writeSettled,
  type ActiveSession,
} from './activeSessionSlice';
import { SET_FIELDS } from './draft/setFields';

const ACTIVE_SESSION_KEY = 'activeSession';

const setFieldSchema = v.picklist(SET_FIELDS);

const draftSetSchema = v.object({
  ...setLogSchema.entries,
  editedFields: v.array(setFieldSchema),
  invalidInputs: v.array(
    v.object({ field: setFieldSchema, text: v.string(), message: v.string() }),
  ),
});

const draftExerciseSchema = v.object({
  ...sessionExerciseSchema.entries,
  sets: v.array(draftSetSchema),
  workoutItemId: v.nullable(v.string()),
  confirmedWeightKg: v.nullable(v.number()),
});

const activeSessionSchema: v.GenericSchema<ActiveSession> = v.object({
  draft: v.object({
    id: v.string(),
    workoutId: v.nullable(v.string()),
    title: v.string(),
    note: v.nullable(v.string()),
    startedAt: v.string(),
    utcOffsetMinutes: v.number(),
    exercises: v.array(draftExerciseSchema),
  }),
  rest: v.nullable(v.object({ setId: v.string(), startedAt: v.string(), endsAt: v.string() })),
});

/** Restores the active session, unless the process ended after Finish had stored its record. */
export function loadActiveSession(): AppThunk {
  return async (dispatch, _getState, { userStorage }) => {
    const session = await userStorage.readValue(ACTIVE_SESSION_KEY, activeSessionSchema);
    if (session === null) return;

    const recordKey = getRecordKey('session', session.draft.id);
    if ((await userStorage.readValue(recordKey, localRecordSchema)) === null) {
      dispatch(activeSessionReplaced(session));
    } else {
      await dispatch(clearFinishedSession());
    }
  };
}

/** Writes the active session as it is in the store. A failure sets `hasWriteFailed`. */
export function writeActiveSession(): AppThunk {
  return (dispatch, getState, { recordMutex, userStorage }) =>
    recordMutex.runExclusive(async () => {
      const session = selectActiveSession(getState());
      if (session === null) return;
      try {
        await userStorage.writeValue(ACTIVE_SESSION_KEY, session);
        dispatch(writeSettled({ hasFailed: false }));
      } catch (error) {
        if (!(error instanceof StorageError)) throw error;
        dispatch(writeSettled({ hasFailed: true }));
      }
    });
}

/** Rejects with a `StorageError` and keeps the session if its key cannot be removed. */
export function discardActiveSession(): AppThunk {
  return (dispatch, _getState, { recordMutex, userStorage }) =>
    recordMutex.runExclusive(async () => {
      await userStorage.removeValues([ACTIVE_SESSION_KEY]);
      dispatch(activeSessionReplaced(null));
    });
}

/** Ends an active session whose record is stored. The next launch retries a failed removal. */
export function clearFinishedSession(): AppThunk {
  return (dispatch) =>
    dispatch(discardActiveSession()).catch((error: unknown) => {
      console.warn(`Removing the key ${ACTIVE_SESSION_KEY} failed`, error);
      dispatch(activeSessionReplaced(null));
    });
}

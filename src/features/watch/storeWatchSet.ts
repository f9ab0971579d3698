import type { Session } from '../../api/generated';
import { StorageError } from '../../services/scopedStorage';
import type { AppThunk } from '../../store/types';
import { loadHistory } from '../../sync/loadRecords';
import { selectRecordData } from '../../sync/selectors';
import { selectIsAwaitingFirstPull } from '../../sync/syncSlice';
import { selectAccount } from '../account/accountSlice';
import { selectExercisesById } from '../exercises/catalogueSlice';
import {
  selectActiveDraft,
  selectHasWriteFailed,
  setCompleted,
} from '../sessions/activeSessionSlice';
import { writeActiveSession } from '../sessions/activeSessionStorage';
import { draftReducer } from '../sessions/draft/draftReducer';
import {
  createDraftFromSession,
  findLastCompletionTime,
  listCompletedExercises,
  type SessionDraft,
} from '../sessions/draft/sessionDraft';
import { saveSession } from '../sessions/sessionThunks';
import { addOrphanedSet } from './orphanedSets';
import type { WatchSet } from './protocol';
import { listSetEdits } from './setEdits';
import { selectEditedSessionId } from './watchSlice';

/** A deferred set is not acknowledged, so it stays on the watch. */
export type SetOutcome = 'stored' | 'rejected' | 'deferred';

/** Stores `watchSet` in its session. Rejects with a `StorageError` if the write fails. */
export function storeWatchSet(watchSet: WatchSet): AppThunk<Promise<SetOutcome>> {
  return (dispatch, getState) => {
    const draft = selectActiveDraft(getState());
    return draft?.id === watchSet.sessionId
      ? dispatch(storeInActiveSession(draft, watchSet))
      : dispatch(storeAfterSessionEnd(watchSet));
  };
}

function storeInActiveSession(
  draft: SessionDraft,
  watchSet: WatchSet,
): AppThunk<Promise<SetOutcome>> {
  return async (dispatch, getState, { recordMutex, services }) => {
    const edits = listSetEdits(draft, watchSet, services.generateId);
    if (edits === null) return 'rejected';
    edits.forEach((edit) => dispatch(edit));

    // A delayed set must not replace the rest that a later set started.
    const { setLogId: setId, completedAt } = watchSet;
    if (Date.parse(completedAt) > (findLastCompletionTime(draft)?.getTime() ?? 0)) {
      const { defaultRestSec } = selectAccount(getState());
      dispatch(setCompleted({ setId, completedAt, defaultRestSec }));
    }
    await dispatch(writeActiveSession());

    // A Finish or Discard that was in progress has ended the session without this set.
    await recordMutex.waitForUnlock();
    const state = getState();
    if (selectActiveDraft(state)?.id !== draft.id || selectRecordData(state, 'session', draft.id)) {
      return dispatch(storeAfterSessionEnd(watchSet));
    }
    if (selectHasWriteFailed(state)) {
      throw new StorageError('write', `the active session with set ${setId} is not stored`);
    }
    return 'stored';
  };
}

function storeAfterSessionEnd(watchSet: WatchSet): AppThunk<Promise<SetOutcome>> {
  return async (dispatch, getState) => {
    await dispatch(loadHistory());
    const session = selectRecordData(getState(), 'session', watchSet.sessionId);
    if (session) return dispatch(storeInFinishedSession(session, watchSet));

    // After a sign-in or a reinstall, the session may be on the server only.
    if (selectIsAwaitingFirstPull(getState())) return 'deferred';
    await dispatch(addOrphanedSet(watchSet));
    return 'stored';
  };
}

function storeInFinishedSession(
  session: Session,
  watchSet: WatchSet,
): AppThunk<Promise<SetOutcome>> {
  return async (dispatch, getState, { services }) => {
    // Saving the editor's copy of the session would overwrite the set.
    if (selectEditedSessionId(getState()) === session.id) return 'deferred';

    const draft = createDraftFromSession(session);
    const edits = listSetEdits(draft, watchSet, services.generateId);
    if (edits === null) return 'rejected';

    if (edits.length > 0) {
      const editedDraft = edits.reduce(draftReducer, draft);
      const exercises = listCompletedExercises(editedDraft, selectExercisesById(getState()));
      await dispatch(saveSession({ ...session, exercises }));
    }
    return 'stored';
  };
}

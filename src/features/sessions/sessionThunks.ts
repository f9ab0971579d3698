import type { UnknownAction } from '@reduxjs/toolkit';
import { max } from 'date-fns/max';

import type { Session } from '../../api/generated';
import { createDefaultTitle } from '../../domain/muscles';
import { detectLoggedPersonalBests } from '../../domain/personalBests';
import type { AppThunk } from '../../store/types';
import { saveRecord } from '../../sync/editRecords';
import { loadHistory } from '../../sync/loadRecords';
import { createRecordBase } from '../../sync/localRecord';
import { selectAccount, selectUserId } from '../account/accountSlice';
import { selectExercisesById } from '../exercises/catalogueSlice';
import { activeSessionReplaced, selectActiveDraft, setCompleted } from './activeSessionSlice';
import { clearFinishedSession, writeActiveSession } from './activeSessionStorage';
import { listCompletedExercises, type SessionDraft } from './draft/sessionDraft';
import { createDraftFromPlan, type SessionPlan } from './draft/sessionPlan';
import { selectEarlierBests } from './selectors';

/** Applies `action` at once, and resolves when the write of the result has settled. */
export function changeActiveSession(action: UnknownAction): AppThunk {
  return (dispatch) => {
    dispatch(action);
    return dispatch(writeActiveSession());
  };
}

/** Replaces the active session, if there is one. */
export function startActiveSession(plan: SessionPlan): AppThunk {
  return (dispatch, _getState, { services }) => {
    const draft = createDraftFromPlan(plan, services.getCurrentTime(), services.generateId);
    return dispatch(changeActiveSession(activeSessionReplaced({ draft, rest: null })));
  };
}

export function completeSet(setId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const completedAt = services.getCurrentTime().toISOString();
    const { defaultRestSec } = selectAccount(getState());
    return dispatch(changeActiveSession(setCompleted({ setId, completedAt, defaultRestSec })));
  };
}

/** Derives the personal bests of `session` from the local history, and stores it for sync. */
export function saveSession(
  session: Omit<Session, 'personalBests'>,
  baseVersion?: number | null,
): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(loadHistory());
    const state = getState();
    const personalBests = detectLoggedPersonalBests(
      session.exercises,
      selectExercisesById(state),
      (exercise) => selectEarlierBests(state, exercise.id, session),
    );
    const data = { ...session, personalBests };
    await dispatch(saveRecord({ kind: 'session', data }, baseVersion));
  };
}

/** Stores the done sets of `draft` as a new session. */
export function saveDraftAsSession(draft: SessionDraft, endTime: Date): AppThunk {
  return (dispatch, getState, { services }) => {
    const exercisesById = selectExercisesById(getState());
    const exercises = listCompletedExercises(draft, exercisesById);
    return dispatch(
      saveSession({
        ...draft,
        ...createRecordBase(draft.id, services.getCurrentTime()),
        userId: selectUserId(getState()),
        importId: null,
        title: draft.title || createDefaultTitle(exercises, exercisesById),
        // The clock can be set back during a session.
        endedAt: max([draft.startedAt, endTime]).toISOString(),
        exercises,
      }),
    );
  };
}

/** Stores the active session as a record, and only then removes it. */
export function finishActiveSession(endTime: Date): AppThunk {
  return async (dispatch, getState) => {
    // Waiting before the draft is read keeps a set that is completed while history loads.
    await dispatch(loadHistory());
    const draft = selectActiveDraft(getState());
    if (draft === null) return;

    await dispatch(saveDraftAsSession(draft, endTime));
    await dispatch(clearFinishedSession());
  };
}

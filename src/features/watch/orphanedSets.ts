import { createSelector } from '@reduxjs/toolkit';
import { min } from 'date-fns/min';

import type { AppThunk } from '../../store/types';
import { loadHistory } from '../../sync/loadRecords';
import { selectLocalRecord } from '../../sync/selectors';
import { draftReducer } from '../sessions/draft/draftReducer';
import {
  createDraftFromSession,
  findLastCompletionTime,
  type SessionDraft,
} from '../sessions/draft/sessionDraft';
import { createDraftFromPlan } from '../sessions/draft/sessionPlan';
import { saveDraftAsSession } from '../sessions/sessionThunks';
import type { WatchSet } from './protocol';
import { listSetEdits } from './setEdits';
import { selectOrphanedSets } from './watchSlice';
import { updateWatchState } from './watchStorage';

/** The orphaned sets of one session. */
export interface OrphanedSetGroup {
  sessionId: string;
  sessionTitle: string;
  sets: WatchSet[];
}

export const selectOldestOrphanedGroup = createSelector(
  [selectOrphanedSets],
  (orphanedSets): OrphanedSetGroup | null => {
    if (orphanedSets[0] === undefined) return null;
    const { sessionId, sessionTitle } = orphanedSets[0];
    const sets = orphanedSets.filter((set) => set.sessionId === sessionId);
    return { sessionId, sessionTitle, sets };
  },
);

function omitSets(sets: readonly WatchSet[], omittedSets: readonly WatchSet[]): WatchSet[] {
  return sets.filter((set) => !omittedSets.some(({ setLogId }) => setLogId === set.setLogId));
}

export function addOrphanedSet(watchSet: WatchSet): AppThunk {
  return updateWatchState(({ orphanedSets }) => ({
    orphanedSets: [...omitSets(orphanedSets, [watchSet]), watchSet],
  }));
}

export function removeOrphanedSets({ sets }: OrphanedSetGroup): AppThunk {
  return updateWatchState(({ orphanedSets }) => ({ orphanedSets: omitSets(orphanedSets, sets) }));
}

/** Saves the sets of `group` as a finished session. */
export function keepOrphanedSets(group: OrphanedSetGroup): AppThunk {
  return async (dispatch, getState, { services }) => {
    await dispatch(loadHistory());
    let draft = dispatch(createTargetDraft(group));
    for (const watchSet of group.sets) {
      draft = (listSetEdits(draft, watchSet, services.generateId) ?? []).reduce(
        draftReducer,
        draft,
      );
    }

    const endTime = findLastCompletionTime(draft) ?? new Date(draft.startedAt);
    await dispatch(saveDraftAsSession(draft, endTime));
    await dispatch(removeOrphanedSets(group));
  };
}

/**
 * The draft takes the id of the discarded session, so that later sets join it and a repeated save
 * creates no second session. The id of a deleted session belongs to its tombstone.
 */
function createTargetDraft({
  sessionId,
  sessionTitle,
  sets,
}: OrphanedSetGroup): AppThunk<SessionDraft> {
  return (_dispatch, getState, { services }) => {
    const session = selectLocalRecord(getState(), 'session', sessionId)?.data;
    if (session && !session.deleted) return createDraftFromSession(session);

    const plan = { title: sessionTitle, workoutId: null, exercises: [] };
    const startTime = min(sets.map((set) => set.completedAt));
    const draft = createDraftFromPlan(plan, startTime, services.generateId);
    return session ? draft : { ...draft, id: sessionId };
  };
}

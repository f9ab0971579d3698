import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { addSeconds } from 'date-fns/addSeconds';

import { draftActions, draftReducer } from './draft/draftReducer';
import { calculateRestSec } from './draft/restRules';
import { findSetLocation, type SessionDraft } from './draft/sessionDraft';

export interface RestPeriod {
  /** The set whose completion started the rest. */
  setId: string;
  startedAt: string;
  endsAt: string;
}

export interface ActiveSession {
  draft: SessionDraft;
  /** The latest rest, which may have ended. Null after Skip. */
  rest: RestPeriod | null;
}

interface ActiveSessionState {
  session: ActiveSession | null;
  /** True while `session` has changes that local storage lacks because a write failed. */
  hasWriteFailed: boolean;
}

const initialState: ActiveSessionState = { session: null, hasWriteFailed: false };

export const activeSessionSlice = createSlice({
  name: 'activeSession',
  initialState,
  reducers: {
    activeSessionReplaced: (_state, { payload }: PayloadAction<ActiveSession | null>) => ({
      session: payload,
      hasWriteFailed: false,
    }),
    writeSettled(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasWriteFailed = payload.hasFailed;
    },
    setCompleted(
      { session },
      { payload }: PayloadAction<{ setId: string; completedAt: string; defaultRestSec: number }>,
    ) {
      const { setId, completedAt, defaultRestSec } = payload;
      const location = session && findSetLocation(session.draft, setId);
      if (!location) return;

      Object.assign(location.set, { done: true, completedAt });
      const restSec = calculateRestSec(session.draft, location, defaultRestSec);
      const endsAt = addSeconds(completedAt, restSec).toISOString();
      session.rest = restSec > 0 ? { setId, startedAt: completedAt, endsAt } : null;
    },
    restAdjusted({ session }, { payload: offsetSec }: PayloadAction<number>) {
      if (session?.rest) {
        session.rest.endsAt = addSeconds(session.rest.endsAt, offsetSec).toISOString();
      }
    },
    restSkipped({ session }) {
      if (session) session.rest = null;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(...Object.values(draftActions)), ({ session }, action) => {
      if (!session) return;
      session.draft = draftReducer(session.draft, action);
      // Unticking or removing a set cancels the rest that it started.
      if (session.rest && !findSetLocation(session.draft, session.rest.setId)?.set.done) {
        session.rest = null;
      }
    });
  },
  selectors: {
    selectActiveSession: (state) => state.session,
    selectActiveDraft: (state) => state.session?.draft ?? null,
    selectRestPeriod: (state) => state.session?.rest ?? null,
    selectHasWriteFailed: (state) => state.hasWriteFailed,
  },
});

export const { activeSessionReplaced, writeSettled, setCompleted, restAdjusted, restSkipped } =
  activeSessionSlice.actions;

export const { selectActiveSession, selectActiveDraft, selectRestPeriod, selectHasWriteFailed } =
  activeSessionSlice.selectors;

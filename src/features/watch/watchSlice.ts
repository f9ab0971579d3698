import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Acknowledgement, WatchSet } from './protocol';

export interface WatchState {
  /** One per watch queue, the most recently used first. */
  acknowledgements: Acknowledgement[];
  /** Sets whose session was discarded or deleted, until the user keeps or discards them. */
  orphanedSets: WatchSet[];
}

interface WatchSliceState {
  stored: WatchState;
  /** The finished session that is open in the editor. */
  editedSessionId: string | null;
}

const initialState: WatchSliceState = {
  stored: { acknowledgements: [], orphanedSets: [] },
  editedSessionId: null,
};

export const watchSlice = createSlice({
  name: 'watch',
  initialState,
  reducers: {
    watchStateStored(state, { payload }: PayloadAction<WatchState>) {
      state.stored = payload;
    },
    editedSessionChanged(state, { payload }: PayloadAction<string | null>) {
      state.editedSessionId = payload;
    },
  },
  selectors: {
    selectAcknowledgements: (state) => state.stored.acknowledgements,
    selectOrphanedSets: (state) => state.stored.orphanedSets,
    selectEditedSessionId: (state) => state.editedSessionId,
  },
});

export const { watchStateStored, editedSessionChanged } = watchSlice.actions;

export const { selectAcknowledgements, selectOrphanedSets, selectEditedSessionId } =
  watchSlice.selectors;

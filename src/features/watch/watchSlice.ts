import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Acknowledgement, WatchSet } from './protocol';

export interface WatchState {
  /** One per watch queue, the most recently used first. */
  acknowledgements: Acknowledgement[];
  /** Sets whose session was discarded or deleted, until the user keeps or discards them. */
  orphanedSets: WatchSet[];
}

const initialState: WatchState = { acknowledgements: [], orphanedSets: [] };

export const watchSlice = createSlice({
  name: 'watch',
  initialState,
  reducers: {
    watchStateStored: (_state, { payload }: PayloadAction<WatchState>) => payload,
  },
  selectors: {
    selectAcknowledgements: (state) => state.acknowledgements,
    selectOrphanedSets: (state) => state.orphanedSets,
  },
});

export const { watchStateStored } = watchSlice.actions;

export const { selectAcknowledgements, selectOrphanedSets } = watchSlice.selectors;

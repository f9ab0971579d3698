import * as v from 'valibot';

import type { AppThunk } from '../../store/types';
import { acknowledgementSchema, watchSetSchema } from './protocol';
import { watchStateStored, type WatchState } from './watchSlice';

const WATCH_STATE_KEY = 'watch';

const watchStateSchema: v.GenericSchema<WatchState> = v.object({
  acknowledgements: v.array(acknowledgementSchema),
  orphanedSets: v.array(v.object({ ...watchSetSchema.entries, weightKg: v.nullable(v.number()) })),
});

export function loadWatchState(): AppThunk {
  return async (dispatch, _getState, { userStorage }) => {
    const watchState = await userStorage.readValue(WATCH_STATE_KEY, watchStateSchema);
    if (watchState !== null) dispatch(watchStateStored(watchState));
  };
}

/** Writes the changes to local storage and then to the store. */
export function updateWatchState(getChanges: (state: WatchState) => Partial<WatchState>): AppThunk {
  return (dispatch, getState, { recordMutex, userStorage }) =>
    recordMutex.runExclusive(async () => {
      const { stored } = getState().watch;
      const watchState = { ...stored, ...getChanges(stored) };
      await userStorage.writeValue(WATCH_STATE_KEY, watchState);
      dispatch(watchStateStored(watchState));
    });
}

import type { RootState } from '../../store/types';
import { selectSessions } from '../../sync/selectors';
import { selectHistoryStatus, selectIsAwaitingFirstPull } from '../../sync/syncSlice';

/** Returns undefined while the local history is incomplete. */
export function selectSessionCount(state: RootState): number | undefined {
  if (selectHistoryStatus(state) !== 'loaded' || selectIsAwaitingFirstPull(state)) {
    return undefined;
  }
  return selectSessions(state).length;
}

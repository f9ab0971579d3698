import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import { syncRecords } from '../../../sync/syncRecords';

interface ManualSync {
  startSync: () => void;
  isSyncing: boolean;
}

/** A sync that the user asks for, as with pull to refresh. A failure is shown as a toast. */
export function useManualSync(): ManualSync {
  const dispatch = useAppDispatch();
  const [startSync, isSyncing] = useAsyncAction(() => dispatch(syncRecords()));
  return { startSync, isSyncing };
}

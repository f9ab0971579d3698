import type { ReactElement } from 'react';

import { CorruptDataState } from '../../../components/CorruptDataState';
import { ErrorState } from '../../../components/ErrorState';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { recoverHistory } from '../../../sync/quarantine';
import { selectIsHistoryCorrupt, syncRequested } from '../../../sync/syncSlice';

/** For a screen that needs history while `selectHistoryStatus` is `failed`. */
export function HistoryErrorState(): ReactElement {
  const dispatch = useAppDispatch();
  const isCorrupt = useAppSelector(selectIsHistoryCorrupt);
  const [startRecovery] = useAsyncAction(() => dispatch(recoverHistory()));

  function retryLoading(): void {
    dispatch(syncRequested());
  }

  if (isCorrupt) {
    return <CorruptDataState onQuarantine={startRecovery} onRetry={retryLoading} />;
  }
  return (
    <ErrorState
      message="Couldn’t read your training history on this phone. Nothing was changed."
      onRetry={retryLoading}
    />
  );
}

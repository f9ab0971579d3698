import type { ReactElement } from 'react';

import { ErrorState } from '../../../components/ErrorState';
import { useAppDispatch } from '../../../store/hooks';
import { syncRequested } from '../../../sync/syncSlice';

/** For a screen that needs history while `selectHistoryStatus` is `failed`. */
export function HistoryErrorState(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ErrorState
      message="Couldn’t read your training history on this phone. Nothing was changed."
      onRetry={() => dispatch(syncRequested())}
    />
  );
}

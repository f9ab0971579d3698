import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from '../../../components/ErrorState';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { ScreenToolbar } from '../../../components/ScreenToolbar';
import { useAppSelector } from '../../../store/hooks';
import { selectSessions } from '../../../sync/selectors';
import {
  selectHistoryStatus,
  selectIsAwaitingFirstPull,
  selectIsOnline,
  selectSyncStatus,
} from '../../../sync/syncSlice';
import { HistoryErrorState } from '../../syncStatus/components/HistoryErrorState';
import { useManualSync } from '../../syncStatus/hooks/useManualSync';

interface HistoryGuardProps {
  skeleton: ReactElement;
  children: ReactNode;
}

/** Renders `children` once the signed-in user's history is loaded and not merely unpulled. */
export function HistoryGuard({ skeleton, children }: HistoryGuardProps): ReactElement {
  const historyStatus = useAppSelector(selectHistoryStatus);
  const isAwaitingFirstPull = useAppSelector(selectIsAwaitingFirstPull);
  // The status check avoids sorting the sessions again for each batch that loads.
  const hasSessions = useAppSelector(
    (state) => selectHistoryStatus(state) === 'loaded' && selectSessions(state).length > 0,
  );
  const isUnreachable = useAppSelector(
    (state) => !selectIsOnline(state) || selectSyncStatus(state) === 'failed',
  );
  const { startSync } = useManualSync();

  if (historyStatus === 'loading') {
    return skeleton;
  }
  if (historyStatus === 'failed') {
    return <HistoryErrorState />;
  }
  if (isAwaitingFirstPull && !hasSessions) {
    return isUnreachable ? (
      <ErrorState
        illustration="offline"
        title="Can’t reach Knurl"
        message="Your history downloads to this phone as soon as you’re back online."
        onRetry={startSync}
      />
    ) : (
      skeleton
    );
  }
  return (
    <>
      {isAwaitingFirstPull && (
        <ScreenToolbar>
          <OfflineBanner message="Your history hasn’t finished downloading, so some sessions may be missing." />
        </ScreenToolbar>
      )}
      {children}
    </>
  );
}

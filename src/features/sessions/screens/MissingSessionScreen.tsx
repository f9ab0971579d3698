import type { ReactElement } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { DetailSkeleton } from '../../../components/Skeleton';
import { UnavailableState } from '../../../components/UnavailableState';
import { HistoryGuard } from '../../history/components/HistoryGuard';

/** The screen for a session that is not in the store: still loading, unreadable or deleted. */
export function MissingSessionScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader leading="close" />
      <HistoryGuard skeleton={<DetailSkeleton />}>
        <UnavailableState
          illustration="history"
          title="Session not found"
          message="It may have been deleted on this or another device."
        />
      </HistoryGuard>
    </Screen>
  );
}

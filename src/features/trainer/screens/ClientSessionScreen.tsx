import type { ReactElement } from 'react';

import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { DetailSkeleton } from '../../../components/Skeleton';
import type { RootScreenProps } from '../../../navigation/types';
import { SessionContent } from '../../history/components/SessionContent';
import { useGetClientQuery, useGetClientSessionQuery } from '../clientEndpoints';
import { FeedbackComposer } from '../components/feedback/FeedbackComposer';
import { FeedbackList } from '../components/feedback/FeedbackList';
import { QueryFallback } from '../components/QueryFallback';
import { useClientHistoryProps } from '../hooks/useClientHistoryProps';
import { useQueryRefresh } from '../hooks/useQueryRefresh';

export function ClientSessionScreen({ route }: RootScreenProps<'ClientSession'>): ReactElement {
  const { clientId, sessionId } = route.params;
  const client = useGetClientQuery({ clientId }).currentData;
  const query = useGetClientSessionQuery({ clientId, sessionId });
  const viewProps = useClientHistoryProps(clientId, query.currentData?.exercises);
  const refreshProps = useQueryRefresh(query);
  const session = query.currentData?.session;

  return (
    <Screen glow="accent">
      <ScreenHeader title={client?.summary.user.displayName} />
      {session ? (
        <>
          <ConnectionBanner isPinned hasFailedRequest={query.isError} />
          <SessionContent
            {...viewProps}
            {...refreshProps}
            session={session}
            personalBests={session.personalBests}
          >
            <FeedbackList sessionId={sessionId} />
          </SessionContent>
          <FeedbackComposer sessionId={sessionId} />
        </>
      ) : (
        <QueryFallback query={query} subject="this session" skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}

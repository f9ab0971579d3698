import { min } from 'date-fns/min';
import { subWeeks } from 'date-fns/subWeeks';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import type { PersonalBest, Session } from '../../../../api/generated';
import { EmptyState } from '../../../../components/EmptyState';
import { getNextPageProps } from '../../../../components/nextPageProps';
import { ListSkeleton } from '../../../../components/Skeleton';
import { getWeekPeriod, hasSessionBefore } from '../../../../domain/periods';
import { SessionHistoryList } from '../../../history/components/SessionHistoryList';
import { useListClientSessionsInfiniteQuery } from '../../clientEndpoints';
import { useClientHistoryProps } from '../../hooks/useClientHistoryProps';
import { useQueryRefresh } from '../../hooks/useQueryRefresh';
import { QueryFallback } from '../QueryFallback';

/** The weeks that the volume charts and the calendar display at first. */
const INITIAL_WEEK_COUNT = 12;

const FALLBACK_PROPS = { subject: 'these sessions', skeleton: <ListSkeleton /> };

interface ClientSessionsProps {
  clientId: string;
}

function getStoredPersonalBests(session: Session): PersonalBest[] {
  return session.personalBests;
}

/** A client's history. Pages load on scroll, and when an earlier month or week is displayed. */
export function ClientSessions({ clientId }: ClientSessionsProps): ReactElement {
  const query = useListClientSessionsInfiniteQuery({ clientId });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const pages = query.currentData?.pages;
  const sessions = useMemo(() => pages?.flatMap((page) => page?.sessions ?? []) ?? [], [pages]);
  const exercises = useMemo(() => pages?.flatMap((page) => page?.exercises ?? []), [pages]);
  const viewProps = useClientHistoryProps(clientId, exercises);
  const refreshProps = useQueryRefresh(query);
  const initialDate = subWeeks(viewProps.today, INITIAL_WEEK_COUNT);
  const [requiredDate, setRequiredDate] = useState(initialDate);

  function isLoadedSince(date: Date): boolean {
    return !hasNextPage || hasSessionBefore(sessions, getWeekPeriod(date));
  }

  const shouldLoadNextPage = !isLoadedSince(requiredDate) && !isFetching && !isError;
  useEffect(() => {
    if (shouldLoadNextPage) fetchNextPage();
  }, [shouldLoadNextPage, pages, fetchNextPage]);

  if (pages?.includes(null)) {
    return <QueryFallback query={{ ...query, currentData: null }} {...FALLBACK_PROPS} />;
  }
  if (pages === undefined || !isLoadedSince(initialDate)) {
    return <QueryFallback query={query} {...FALLBACK_PROPS} />;
  }
  if (sessions.length === 0) {
    return (
      <EmptyState
        illustration="history"
        title="No sessions yet"
        message="Every session this client finishes appears here, with all of its sets."
      />
    );
  }
  return (
    <SessionHistoryList
      {...viewProps}
      {...refreshProps}
      sessions={sessions}
      getPersonalBests={getStoredPersonalBests}
      onRequireDate={(date) => setRequiredDate(min([date, requiredDate]))}
      nextPageProps={getNextPageProps(query)}
    />
  );
}

import type { NextPageProps } from './PagedList';

/** The part of an RTK Query infinite query result that paging reads. */
export interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

export function getNextPageProps(query: PagedQuery): NextPageProps {
  return {
    // RTK Query ignores `fetchNextPage` during a refetch, and FlatList reports each end only once.
    hasNextPage: query.hasNextPage && !query.isFetching,
    isLoadingNextPage: query.isFetchingNextPage,
    hasNextPageError: query.isFetchNextPageError,
    onLoadNextPage: query.fetchNextPage,
  };
}

import type { ComponentProps } from 'react';

import type { PagedList } from '../../../components/PagedList';
import { useAsyncAction } from '../../../components/useAsyncAction';

interface PagedQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: (options: { refetchCachedPages: boolean }) => { unwrap: () => Promise<unknown> };
}

type ProfileListProps = Pick<
  ComponentProps<typeof PagedList>,
  | 'hasNextPage'
  | 'isLoadingNextPage'
  | 'hasNextPageError'
  | 'onLoadNextPage'
  | 'isRefreshing'
  | 'onRefresh'
>;

/** Returns the paging and refreshing props of a profile tab. A failed refresh shows a toast. */
export function useProfileListProps(
  query: PagedQuery,
  refreshHeader: () => Promise<unknown>,
): ProfileListProps {
  const [refreshProfile, isRefreshing] = useAsyncAction(() =>
    Promise.all([refreshHeader(), query.refetch({ refetchCachedPages: false }).unwrap()]),
  );
  return {
    hasNextPage: query.hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    hasNextPageError: query.isFetchNextPageError,
    onLoadNextPage: query.fetchNextPage,
    isRefreshing,
    onRefresh: refreshProfile,
  };
}

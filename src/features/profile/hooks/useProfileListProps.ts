import { getNextPageProps, type PagedQuery } from '../../../components/nextPageProps';
import type { NextPageProps } from '../../../components/PagedList';
import { useAsyncAction } from '../../../components/useAsyncAction';

interface ProfileListQuery extends PagedQuery {
  refetch: (options: { refetchCachedPages: boolean }) => { unwrap: () => Promise<unknown> };
}

interface ProfileListProps extends NextPageProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Returns the paging and refreshing props of a profile tab. A failed refresh shows a toast. */
export function useProfileListProps(
  query: ProfileListQuery,
  refreshHeader: () => Promise<unknown>,
): ProfileListProps {
  const [refreshProfile, isRefreshing] = useAsyncAction(() =>
    Promise.all([refreshHeader(), query.refetch({ refetchCachedPages: false }).unwrap()]),
  );
  return { ...getNextPageProps(query), isRefreshing, onRefresh: refreshProfile };
}

import { useAsyncAction } from '../../../components/useAsyncAction';

export interface RefreshProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

interface RefetchableQuery {
  refetch: () => { unwrap: () => Promise<unknown> };
}

/** Returns a list's pull-to-refresh props. `isRefreshing` stays false during a background refetch. */
export function useQueryRefresh(query: RefetchableQuery): RefreshProps {
  const [onRefresh, isRefreshing] = useAsyncAction(() => query.refetch().unwrap());
  return { isRefreshing, onRefresh };
}

import type { UserListEntry } from '../../../api/generated';
import { useListUsersInfiniteQuery } from '../../profile/profileEndpoints';

export interface ExplorePeople {
  /** The first page. While a new search loads, the result of the previous one. */
  entries: UserListEntry[];
  hasFailed: boolean;
  refetchPeople: () => Promise<unknown>;
}

/** Returns the users who match `searchText`, or the suggested users if it is empty. */
export function useExplorePeople(searchText: string): ExplorePeople {
  const hasText = searchText !== '';
  const suggestedQuery = useListUsersInfiniteQuery({ kind: 'suggested' });
  const searchQuery = useListUsersInfiniteQuery(
    { kind: 'search', text: searchText },
    { skip: !hasText },
  );
  const query = hasText ? searchQuery : suggestedQuery;
  const hasFailed = query.isError && query.currentData === undefined;
  return {
    entries: hasFailed ? [] : (query.data?.pages[0]?.users ?? []),
    hasFailed,
    refetchPeople: () => query.refetch(),
  };
}

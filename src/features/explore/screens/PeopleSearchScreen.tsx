import type { ReactElement } from 'react';

import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { UnavailableState } from '../../../components/UnavailableState';
import { removeDuplicates } from '../../../domain/collections';
import type { RootScreenProps } from '../../../navigation/types';
import { FollowableUserRow } from '../../profile/components/UserRow';
import { useListUsersInfiniteQuery } from '../../profile/profileEndpoints';

export function PeopleSearchScreen({ route }: RootScreenProps<'PeopleSearch'>): ReactElement {
  const { text } = route.params;
  const query = useListUsersInfiniteQuery({ kind: 'search', text });
  const entries = query.currentData?.pages.flatMap((page) => page.users) ?? [];
  // A user whose follower count decreases between two requests can occur in both pages.
  const uniqueEntries = new Set(removeDuplicates(entries, ({ user }) => user.id));

  return (
    <Screen>
      <ScreenHeader title={`People matching “${text}”`} />
      <QueryList
        query={query}
        getPageItems={(page) => page.users.filter((entry) => uniqueEntries.has(entry))}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => <FollowableUserRow entry={item} />}
        errorTitle="Couldn’t load people"
        emptyState={
          <UnavailableState
            illustration="people"
            title="No people found"
            message="Search for a handle, a name or a gym."
          />
        }
      />
    </Screen>
  );
}

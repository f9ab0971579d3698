import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/types';
import { UserRow } from '../../profile/components/UserRow';
import { useListPostLikesInfiniteQuery } from '../postEndpoints';

export function PostLikesScreen({ route }: RootScreenProps<'PostLikes'>): ReactElement {
  const query = useListPostLikesInfiniteQuery(route.params.postId);
  return (
    <Screen>
      <ScreenHeader title="Likes" />
      <QueryList
        query={query}
        getPageItems={(page) => page.users.map(({ user }) => user)}
        renderItem={({ item }) => <UserRow user={item} />}
        errorTitle="Couldn’t load likes"
        emptyState={
          <EmptyState
            illustration="feed"
            title="No likes yet"
            message="Lifters who like this post will show up here."
          />
        }
      />
    </Screen>
  );
}

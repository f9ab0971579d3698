import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { ListPlaceholder } from '../../../components/ListPlaceholder';
import { FeedSkeleton } from '../../../components/Skeleton';
import { removeDuplicates } from '../../../domain/collections';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../account/accountSlice';
import { PostList } from '../../feed/components/PostList';
import { useListPostsInfiniteQuery } from '../../feed/feedEndpoints';
import { useQueuedPosts } from '../../feed/hooks/useQueuedPosts';
import { useProfileListProps } from '../hooks/useProfileListProps';
import type { ProfileTabProps } from './ProfileTabs';

export function ProfilePosts({ userId, header, refreshHeader }: ProfileTabProps): ReactElement {
  const isOwnProfile = useAppSelector(selectUserId) === userId;
  const query = useListPostsInfiniteQuery({ kind: 'profile', userId });
  const listProps = useProfileListProps(query, refreshHeader);
  const queuedPosts = useQueuedPosts(query.isSuccess && !query.isFetching);
  const pages = query.currentData?.pages;

  const posts = useMemo(() => {
    const serverPosts = pages?.flatMap((page) => page.posts) ?? [];
    return isOwnProfile
      ? removeDuplicates([...queuedPosts, ...serverPosts], (post) => post.id)
      : serverPosts;
  }, [isOwnProfile, pages, queuedPosts]);

  return (
    <PostList
      {...listProps}
      posts={posts}
      ListHeaderComponent={header}
      emptyState={
        <ListPlaceholder query={query} errorTitle="Couldn’t load posts" skeleton={<FeedSkeleton />}>
          <EmptyPosts isOwnProfile={isOwnProfile} />
        </ListPlaceholder>
      }
    />
  );
}

function EmptyPosts({ isOwnProfile }: { isOwnProfile: boolean }): ReactElement {
  const navigation = useNavigation();
  if (!isOwnProfile) {
    return (
      <EmptyState
        illustration="feed"
        title="No posts to show"
        message="Posts that they share with you will show up here."
      />
    );
  }
  return (
    <EmptyState
      illustration="feed"
      title="No posts yet"
      message="Share a workout, a session or a graph."
      action={{
        label: 'Choose a workout',
        onPress: () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true }),
      }}
    />
  );
}

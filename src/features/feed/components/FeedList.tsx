import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';

import type { FeedPost, FeedScope } from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { RequestErrorState } from '../../../components/RequestErrorState';
import { ScreenToolbar } from '../../../components/ScreenToolbar';
import { FeedSkeleton } from '../../../components/Skeleton';
import { useAppSelector } from '../../../store/hooks';
import { useFeed, type StaleReason } from '../hooks/useFeed';
import { selectUnsentPostIds } from '../selectors';
import { PostList } from './PostList';

const STALE_MESSAGES: Record<StaleReason, string> = {
  offline: 'You’re offline. Showing earlier posts.',
  unreachable: 'Can’t reach Knurl. Pull down to try again.',
  slow: 'Slow connection. Showing earlier posts.',
};

const EMPTY_MESSAGES: Record<FeedScope, string> = {
  following: 'Your posts and those of the lifters you follow will show up here.',
  latest: 'Nobody has posted publicly yet. Share a workout to be the first.',
};

interface FeedListProps {
  scope: FeedScope;
}

export function FeedList({ scope }: FeedListProps): ReactElement {
  const feed = useFeed(scope);
  const listRef = useRef<FlatList<FeedPost>>(null);
  const newestUnsentPostId = useAppSelector((state) => selectUnsentPostIds(state)[0]);

  useScrollToTop(listRef);
  useEffect(() => {
    if (newestUnsentPostId !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [newestUnsentPostId]);

  if (feed.posts.length === 0 && feed.status === 'loading') {
    return <FeedSkeleton />;
  }
  if (feed.posts.length === 0 && feed.status === 'failed') {
    return (
      <RequestErrorState
        title="Couldn’t load posts"
        error={feed.error}
        onRetry={feed.refreshPosts}
      />
    );
  }
  return (
    <>
      {feed.staleReason && (
        <ScreenToolbar>
          <OfflineBanner message={STALE_MESSAGES[feed.staleReason]} />
        </ScreenToolbar>
      )}
      <PostList
        ref={listRef}
        aria-label="Posts"
        posts={feed.posts}
        emptyState={<EmptyFeed scope={scope} />}
        isRefreshing={feed.isRefreshing}
        onRefresh={feed.refreshPosts}
        {...feed.nextPageProps}
      />
    </>
  );
}

function EmptyFeed({ scope }: FeedListProps): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="feed"
      title="Follow people or explore workouts"
      message={EMPTY_MESSAGES[scope]}
      action={{
        label: 'Find workouts',
        icon: 'search',
        onPress: () => navigation.navigate('Tabs', { screen: 'Explore' }),
      }}
    />
  );
}

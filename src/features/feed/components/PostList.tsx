import type { ComponentProps, ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { FeedPost } from '../../../api/generated';
import { PagedList } from '../../../components/PagedList';
import { useAppSelector } from '../../../store/hooks';
import { selectVisiblePosts } from '../selectors';
import { PostCard } from './PostCard';

/** A screen shows at most three cards, so FlatList's default of ten would delay the first frame. */
const RENDER_BATCH_SIZE = 4;

interface PostListProps extends Omit<
  ComponentProps<typeof PagedList<FeedPost>>,
  'data' | 'renderItem'
> {
  posts: readonly FeedPost[];
}

/** A list of cards that omits the viewer's posts as soon as a local change hides them. */
export function PostList({ posts, ...listProps }: PostListProps): ReactElement {
  const visiblePosts = useAppSelector((state) => selectVisiblePosts(state, posts), shallowEqual);
  return (
    <PagedList
      data={visiblePosts}
      renderItem={renderPost}
      initialNumToRender={RENDER_BATCH_SIZE}
      maxToRenderPerBatch={RENDER_BATCH_SIZE}
      {...listProps}
    />
  );
}

function renderPost({ item }: ListRenderItemInfo<FeedPost>): ReactElement {
  return <PostCard post={item} />;
}

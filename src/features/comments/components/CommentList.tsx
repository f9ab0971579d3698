import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';

import type { Comment, CommentPage, FeedPost } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { QueryGuard, type InfiniteQuery } from '../../../components/QueryGuard';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { spacing } from '../../../theme';
import { PostAuthorLink } from '../../feed/components/PostAuthorLink';
import { getPostTitle } from '../../feed/postText';
import { CommentRow } from './CommentRow';

interface CommentListProps {
  post: FeedPost;
  query: InfiniteQuery<CommentPage>;
  /** While true, the list scrolls to a comment that is added. */
  isSubmitting: boolean;
}

/** Shows comments in chronological order. Pages arrive newest first, so later ones go on top. */
export function CommentList({ post, query, isSubmitting }: CommentListProps): ReactElement {
  const listRef = useRef<FlatList<Comment>>(null);
  const [refreshComments, isRefreshing] = useAsyncAction(() => query.refetch());

  function handleContentSizeChange(_width: number, height: number): void {
    if (isSubmitting) {
      listRef.current?.scrollToOffset({ offset: height });
    }
  }

  return (
    <QueryGuard query={query} errorTitle="Couldn’t load comments">
      <PagedList
        ref={listRef}
        data={query.currentData?.pages.flatMap((page) => page.comments).reverse()}
        renderItem={({ item }) => <CommentRow comment={item} postAuthorId={post.author.id} />}
        ListHeaderComponent={<ListHeader post={post} query={query} />}
        emptyState={
          <EmptyState
            illustration="feed"
            title="No comments yet"
            message="Start the conversation."
          />
        }
        isRefreshing={isRefreshing}
        onRefresh={refreshComments}
        onContentSizeChange={handleContentSizeChange}
      />
    </QueryGuard>
  );
}

function ListHeader({ post, query }: Pick<CommentListProps, 'post' | 'query'>): ReactElement {
  return (
    <View style={styles.header}>
      <Card padding="compact" style={styles.header}>
        <PostAuthorLink post={post} />
        <AppText variant="heading">{getPostTitle(post.content)}</AppText>
        {post.caption ? (
          <AppText variant="label" tone="secondary">
            {post.caption}
          </AppText>
        ) : null}
      </Card>
      {query.hasNextPage && (
        <Button
          label={
            query.isFetchNextPageError ? 'Couldn’t load more. Try again' : 'Show earlier comments'
          }
          variant="plain"
          size="small"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
});

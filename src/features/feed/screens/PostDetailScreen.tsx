import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { NetworkError } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/errorMessages';
import type { FeedPost, PostDetail } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { DetailSkeleton } from '../../../components/Skeleton';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../sync/syncSlice';
import { spacing } from '../../../theme';
import { RecordSyncLabel } from '../../syncStatus/components/RecordSyncLabel';
import { PostAuthorLink } from '../components/PostAuthorLink';
import { PostBody } from '../components/PostBody';
import { SavePostButton } from '../components/SavePostButton';
import { SessionPostDetail } from '../components/SessionPostDetail';
import { usePostDetail } from '../hooks/usePostDetail';
import { usePostMenu } from '../hooks/usePostMenu';
import { selectCanSavePost } from '../selectors';

export function PostDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PostDetail'>): ReactElement {
  const state = usePostDetail(route.params.postId);
  if (state.status === 'loaded') {
    return <LoadedPost detail={state.detail} />;
  }
  return (
    <Screen>
      <ScreenHeader />
      {state.status === 'loading' && <DetailSkeleton />}
      {state.status === 'failed' && (
        <ErrorState
          title="Couldn’t load this post"
          illustration={state.error instanceof NetworkError ? 'offline' : 'error'}
          message={getErrorMessage(state.error)}
          onRetry={state.retryRequest}
        />
      )}
      {state.status === 'hidden' && (
        <EmptyState
          illustration="hidden"
          title="This post isn’t available"
          message="It may have been deleted, or its author hasn’t shared it with you."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}

function LoadedPost({ detail }: { detail: PostDetail }): ReactElement {
  const { post } = detail;
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const showPostMenu = usePostMenu(post, () => navigation.goBack());
  return (
    <Screen glow="accent">
      <ScreenHeader
        actions={
          <IconButton icon="ellipsis-horizontal" label="Post options" onPress={showPostMenu} />
        }
      />
      <ScrollView contentContainerStyle={styles.content}>
        {!isOnline && <OfflineBanner message="You’re offline. This may be out of date." />}
        <PostAuthorLink post={post} />
        <RecordSyncLabel kind="post" id={post.id} />
        {post.content.type === 'session' ? (
          <SessionPostDetail detail={detail} content={post.content} />
        ) : (
          <PostBody post={post} isExpanded />
        )}
      </ScrollView>
      <PostFooter post={post} />
    </Screen>
  );
}

function PostFooter({ post }: { post: FeedPost }): ReactElement | null {
  const { workoutId } = post;
  const navigation = useNavigation();
  const canSave = useAppSelector((state) => selectCanSavePost(state, post));
  if (workoutId === null && !canSave) {
    return null;
  }
  return (
    <ScreenFooter direction="row">
      {workoutId !== null && (
        <Button
          label="View workout"
          variant="secondary"
          onPress={() => navigation.navigate('WorkoutDetail', { workoutId })}
          style={styles.footerButton}
        />
      )}
      {canSave && <SavePostButton post={post} size="large" style={styles.footerButton} />}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  footerButton: { flexGrow: 1 },
});

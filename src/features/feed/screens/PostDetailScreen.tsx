import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { FeedPost, PostDetail } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { ScaledStartFooter } from '../../compare/components/ScaledStartFooter';
import { PostAuthorLink } from '../components/PostAuthorLink';
import { PostBody } from '../components/PostBody';
import { PostFallback } from '../components/PostFallback';
import { PostReactions } from '../components/PostReactions';
import { SessionPostDetail } from '../components/SessionPostDetail';
import { usePostDetail } from '../hooks/usePostDetail';
import { usePostMenu } from '../hooks/usePostMenu';

interface LoadedPostProps {
  detail: PostDetail;
  hasFailedRequest: boolean;
}

export function PostDetailScreen({ route }: RootScreenProps<'PostDetail'>): ReactElement {
  const state = usePostDetail(route.params.postId);
  if (state.status !== 'loaded') {
    return <PostFallback state={state} />;
  }
  return <LoadedPost detail={state.detail} hasFailedRequest={state.hasFailedRequest} />;
}

function LoadedPost({ detail, hasFailedRequest }: LoadedPostProps): ReactElement {
  const { post } = detail;
  const reactions = <PostReactions post={post} />;
  return (
    <Screen glow="accent">
      <ScreenHeader actions={<HeaderActions post={post} />} />
      <ScrollView contentContainerStyle={styles.content}>
        <ConnectionBanner hasFailedRequest={hasFailedRequest} />
        <PostAuthorLink post={post} />
        {post.content.type === 'session' ? (
          <SessionPostDetail detail={detail} content={post.content} reactions={reactions} />
        ) : (
          <>
            <PostBody post={post} isExpanded />
            {reactions}
          </>
        )}
      </ScrollView>
      <ScaledStartFooter detail={detail} />
    </Screen>
  );
}

function HeaderActions({ post }: { post: FeedPost }): ReactElement {
  const { workoutId } = post;
  const navigation = useNavigation();
  const showPostMenu = usePostMenu(post, () => navigation.goBack());
  return (
    <>
      {workoutId !== null && (
        <Button
          label="View workout"
          variant="secondary"
          size="medium"
          onPress={() => navigation.navigate('WorkoutDetail', { workoutId })}
        />
      )}
      <IconButton icon="ellipsis-horizontal" label="Post options" onPress={showPostMenu} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});

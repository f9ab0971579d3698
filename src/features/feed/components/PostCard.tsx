import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedPost } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme';
import { usePostMenu } from '../hooks/usePostMenu';
import { PostActions } from './PostActions';
import { PostAuthorLink } from './PostAuthorLink';
import { PostBody } from './PostBody';
import { PostByline } from './PostByline';

interface PostCardProps {
  post: FeedPost;
}

export const PostCard = memo(function PostCard({ post }: PostCardProps): ReactElement {
  const navigation = useNavigation();
  const showPostMenu = usePostMenu(post);

  function openPost(): void {
    if (post.content.type === 'workout' && post.workoutId !== null) {
      navigation.navigate('WorkoutDetail', { workoutId: post.workoutId });
    } else {
      navigation.navigate('PostDetail', { postId: post.id });
    }
  }

  return (
    <Card role="article" style={styles.card}>
      <View style={styles.header}>
        <PostAuthorLink post={post} style={styles.author} />
        <IconButton
          icon="ellipsis-horizontal"
          label="Post options"
          variant="plain"
          onPress={showPostMenu}
        />
      </View>
      <AppPressable accessibilityHint="Opens the details" onPress={openPost}>
        <PostBody post={post} />
      </AppPressable>
      <PostActions post={post} />
    </Card>
  );
});

/** The card of a post that is being composed. It has no controls. */
export function PostCardPreview({ post }: PostCardProps): ReactElement {
  return (
    <Card role="article" aria-label="Post preview" style={styles.card}>
      <PostByline post={post} />
      <PostBody post={post} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  author: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedPost } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SettingsRow } from '../../../components/SettingsRow';
import { formatQuantity } from '../../../domain/numbers';
import { sizes, spacing } from '../../../theme';
import { UserAvatar } from '../../media/components/UserAvatar';
import { useListCommentsInfiniteQuery } from '../commentEndpoints';

interface LatestCommentRowProps {
  post: FeedPost;
}

/** A preview of the newest comment on `post`, which opens all of them. */
export function LatestCommentRow({ post }: LatestCommentRowProps): ReactElement {
  const navigation = useNavigation();
  const hasComments = post.commentCount > 0;
  const { currentData } = useListCommentsInfiniteQuery(post.id, { skip: !hasComments });
  const comment = currentData?.pages[0]?.comments[0];
  const label = hasComments ? formatQuantity(post.commentCount, 'comment') : 'Add a comment';

  function openComments(): void {
    navigation.navigate('PostComments', { postId: post.id });
  }

  if (comment === undefined) {
    return <SettingsRow icon="chatbubble-outline" label={label} onPress={openComments} />;
  }
  return (
    <AppPressable onPress={openComments} style={styles.row}>
      <UserAvatar user={comment.author} size={sizes.controlSmall} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="label" tone="secondary" numberOfLines={2}>
          {comment.author.displayName}: {comment.body}
        </AppText>
      </View>
      <Icon name="chevron-forward" tone="secondary" size={sizes.iconSmall} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, paddingVertical: spacing.xs },
});

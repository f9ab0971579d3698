import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Comment } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { formatRelativeTime } from '../../../domain/dates';
import { useServices } from '../../../services/ServicesContext';
import { sizes, spacing } from '../../../theme';
import { UserAvatar } from '../../media/components/UserAvatar';
import { useCommentMenu } from '../hooks/useCommentMenu';

interface CommentRowProps {
  comment: Comment;
  postAuthorId: string;
}

export const CommentRow = memo(function CommentRow({
  comment,
  postAuthorId,
}: CommentRowProps): ReactElement {
  const { author, body, createdAt } = comment;
  const navigation = useNavigation();
  const { getCurrentTime } = useServices();
  const showCommentMenu = useCommentMenu(comment, postAuthorId);
  return (
    <View style={styles.row}>
      <AppPressable
        aria-label={`${author.displayName}’s profile`}
        onPress={() => navigation.navigate('UserProfile', { userId: author.id })}
        style={styles.avatar}
      >
        <UserAvatar user={author} />
      </AppPressable>
      <View accessible style={styles.text}>
        <View style={styles.byline}>
          <AppText variant="labelStrong" style={styles.name}>
            {author.displayName}
          </AppText>
          {author.id === postAuthorId && (
            <AppText variant="captionStrong" tone="accent">
              Author
            </AppText>
          )}
          <AppText variant="caption" tone="secondary">
            {formatRelativeTime(createdAt, getCurrentTime())}
          </AppText>
        </View>
        <AppText>{body}</AppText>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${author.displayName}’s comment`}
        variant="plain"
        onPress={showCommentMenu}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -spacing.sm,
    paddingVertical: spacing.xs,
  },
  avatar: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  text: { flex: 1, gap: 2, marginLeft: spacing.sm },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedPost } from '../../../api/generated';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { ComparePostButton } from '../../compare/components/ComparePostButton';
import { RecordSyncLabel } from '../../syncStatus/components/RecordSyncLabel';
import { selectCanSavePost, selectIsPostUnsent } from '../selectors';
import { CommentButton, LikeButton } from './ReactionButtons';
import { SavePostButton } from './SavePostButton';

interface PostActionsProps {
  post: FeedPost;
}

/** The reactions or sync state of a post at the left, and Compare and Save at the right. */
export function PostActions({ post }: PostActionsProps): ReactElement {
  const canSave = useAppSelector((state) => selectCanSavePost(state, post));
  const isUnsent = useAppSelector((state) => selectIsPostUnsent(state, post.id));
  return (
    <View style={styles.row}>
      <View style={styles.leading}>
        {!isUnsent && (
          <>
            <LikeButton post={post} />
            <CommentButton post={post} />
          </>
        )}
        <RecordSyncLabel kind="post" id={post.id} />
      </View>
      {canSave && (
        <View style={styles.trailing}>
          <ComparePostButton post={post} />
          <SavePostButton post={post} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  leading: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  trailing: { flexDirection: 'row', gap: spacing.xs + 2 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedPost } from '../../../api/generated';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { RecordSyncLabel } from '../../syncStatus/components/RecordSyncLabel';
import { selectCanSavePost } from '../selectors';
import { SavePostButton } from './SavePostButton';

interface PostActionsProps {
  post: FeedPost;
}

/** The bottom row of a card: the post's state at the left, and buttons at the right. */
export function PostActions({ post }: PostActionsProps): ReactElement {
  const canSave = useAppSelector((state) => selectCanSavePost(state, post));
  return (
    <View style={styles.row}>
      <View style={styles.leading}>
        <RecordSyncLabel kind="post" id={post.id} />
      </View>
      {canSave && <SavePostButton post={post} size="small" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  leading: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
});

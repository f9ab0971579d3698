import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ListSkeleton } from '../../../components/Skeleton';
import type { RootScreenProps } from '../../../navigation/types';
import { PostFallback } from '../../feed/components/PostFallback';
import { usePostDetail } from '../../feed/hooks/usePostDetail';
import { useListCommentsInfiniteQuery } from '../commentEndpoints';
import { CommentComposer } from '../components/CommentComposer';
import { CommentList } from '../components/CommentList';
import { useCommentForm } from '../hooks/useCommentForm';

export function PostCommentsScreen({ route }: RootScreenProps<'PostComments'>): ReactElement {
  const { postId } = route.params;
  const state = usePostDetail(postId);
  const query = useListCommentsInfiniteQuery(postId);
  // The form outlives the composer, which unmounts while a block reloads the post.
  const form = useCommentForm(postId);

  if (state.status !== 'loaded') {
    return (
      <PostFallback title="Comments" skeleton={<ListSkeleton variant="person" />} state={state} />
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Comments" />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <CommentList post={state.detail.post} query={query} isSubmitting={form.isSubmitting} />
        </View>
        <CommentComposer {...form} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

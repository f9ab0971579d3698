import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedPost, PostDetail } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { getTitleVariant } from '../../../components/titleVariant';
import { groupDoneSetsByExercise } from '../../../domain/exerciseHistory';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectAccount } from '../../account/accountSlice';
import { PostFallback } from '../../feed/components/PostFallback';
import { usePostDetail } from '../../feed/hooks/usePostDetail';
import { getPostTitle } from '../../feed/postText';
import { UserAvatar } from '../../media/components/UserAvatar';
import { findMetricBest } from '../comparison';
import { ComparisonCard } from '../components/ComparisonCard';
import { ScaledStartFooter } from '../components/ScaledStartFooter';

export function PostComparisonScreen({ route }: RootScreenProps<'PostComparison'>): ReactElement {
  const state = usePostDetail(route.params.postId);
  if (state.status !== 'loaded') {
    return <PostFallback title="Compare" state={state} />;
  }
  return (
    <Screen glow="accent">
      <ScreenHeader title="Compare" />
      <ComparisonList detail={state.detail} />
      <ScaledStartFooter detail={state.detail} />
    </Screen>
  );
}

function ComparisonList({ detail }: { detail: PostDetail }): ReactElement {
  const { post, exercises, sessionExercises } = detail;
  const rows = [...groupDoneSetsByExercise(sessionExercises)].flatMap(([id, sets]) => {
    const exercise = exercises.find((candidate) => candidate.id === id);
    const authorBest = exercise && findMetricBest(sets, exercise.measurementType);
    return authorBest ? { exercise, authorBest } : [];
  });
  return (
    <PagedList
      data={rows}
      keyExtractor={({ exercise }) => exercise.id}
      renderItem={({ item }) => <ComparisonCard {...item} authorName={post.author.displayName} />}
      ListHeaderComponent={<ComparisonHeader post={post} />}
      emptyState={null}
    />
  );
}

function ComparisonHeader({ post }: { post: FeedPost }): ReactElement {
  const account = useAppSelector(selectAccount);
  const title = getPostTitle(post.content);
  return (
    <View style={styles.header}>
      <AppText role="heading" variant={getTitleVariant(title, 'title')}>
        {title}
      </AppText>
      <View style={styles.users}>
        <UserAvatar user={post.author} />
        <View style={styles.author}>
          <AppText variant="labelStrong" numberOfLines={1}>
            {post.author.displayName}
          </AppText>
          <AppText variant="caption" tone="secondary">
            This session
          </AppText>
        </View>
        <View>
          <AppText variant="labelStrong" tone="accent" align="right">
            You
          </AppText>
          <AppText variant="caption" tone="secondary" align="right">
            All time
          </AppText>
        </View>
        <UserAvatar user={account} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  users: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  author: { flex: 1 },
});

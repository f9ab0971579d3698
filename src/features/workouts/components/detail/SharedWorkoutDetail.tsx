import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { UserSummary, WorkoutDetail } from '../../../../api/generated';
import { AppPressable } from '../../../../components/AppPressable';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { ConnectionBanner } from '../../../../components/ConnectionBanner';
import { IconButton } from '../../../../components/IconButton';
import { RequestErrorState } from '../../../../components/RequestErrorState';
import { Screen } from '../../../../components/Screen';
import { ScreenFooter } from '../../../../components/ScreenFooter';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { DetailSkeleton } from '../../../../components/Skeleton';
import { useAsyncAction } from '../../../../components/useAsyncAction';
import { formatCount } from '../../../../domain/numbers';
import { sizes, spacing } from '../../../../theme';
import { CompareToggle, type CompareToggleProps } from '../../../compare/components/CompareToggle';
import { useShareLinkAction } from '../../../links/hooks/useShareLinkAction';
import { UserAvatar } from '../../../media/components/UserAvatar';
import { SafetyMenuButton } from '../../../safety/components/SafetyMenuButton';
import { useStartSession } from '../../../sessions/hooks/useStartSession';
import { useWorkoutCopy } from '../../hooks/useWorkoutCopy';
import { useGetWorkoutQuery } from '../../workoutEndpoints';
import { WorkoutUnavailable } from '../WorkoutUnavailable';
import { WorkoutOverview } from './WorkoutOverview';

interface SharedWorkoutDetailProps extends CompareToggleProps {
  workoutId: string;
}

interface SharedWorkoutFooterProps extends CompareToggleProps {
  workout: WorkoutDetail;
}

/** A workout that is not in the local store, read from the API. */
export function SharedWorkoutDetail({
  workoutId,
  ...compareProps
}: SharedWorkoutDetailProps): ReactElement {
  const { currentData: workout, error, isFetching, refetch } = useGetWorkoutQuery(workoutId);
  const [refreshWorkout, isRefreshing] = useAsyncAction(refetch);

  if (workout === null) {
    return <WorkoutUnavailable />;
  }
  if (workout === undefined) {
    return (
      <Screen>
        <ScreenHeader />
        {error && !isFetching ? (
          <RequestErrorState title="Couldn’t load this workout" error={error} onRetry={refetch} />
        ) : (
          <DetailSkeleton />
        )}
      </Screen>
    );
  }

  const { author, exercises, saveCount } = workout;
  return (
    <Screen glow="accent">
      <ScreenHeader actions={<HeaderActions workout={workout} />} />
      <WorkoutOverview
        workout={workout}
        exercisesById={new Map(exercises.map((exercise) => [exercise.id, exercise]))}
        banner={<ConnectionBanner hasFailedRequest={error !== undefined} />}
        metadata={<AuthorLink author={author} />}
        extraStat={{ label: saveCount === 1 ? 'Save' : 'Saves', value: formatCount(saveCount) }}
        isComparing={compareProps.isComparing}
        isRefreshing={isRefreshing}
        onRefresh={refreshWorkout}
      />
      <SharedWorkoutFooter workout={workout} {...compareProps} />
    </Screen>
  );
}

function HeaderActions({ workout }: { workout: WorkoutDetail }): ReactElement {
  const { id, title, author } = workout;
  const shareLink = useShareLinkAction({ type: 'workout', id }, title);
  return (
    <>
      <IconButton {...shareLink} />
      <SafetyMenuButton title={title} target="workout" targetId={id} user={author} />
    </>
  );
}

function AuthorLink({ author }: { author: UserSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <AppPressable
      role="link"
      aria-label={author.displayName}
      accessibilityHint="Opens their profile"
      onPress={() => navigation.navigate('UserProfile', { userId: author.id })}
      style={styles.author}
    >
      <UserAvatar user={author} size={spacing.xxl} />
      <AppText variant="labelStrong" style={styles.authorName}>
        {author.displayName}
      </AppText>
    </AppPressable>
  );
}

function SharedWorkoutFooter({ workout, ...compareProps }: SharedWorkoutFooterProps): ReactElement {
  const navigation = useNavigation();
  const { startWorkout } = useStartSession();
  const { isSaved, saveCopy } = useWorkoutCopy({
    source: { workoutId: workout.id },
    savedCopyId: workout.savedCopyId,
  });

  const [openCopy] = useAsyncAction(async () => {
    const copy = await saveCopy();
    if (copy && navigation.isFocused()) {
      navigation.dispatch(StackActions.push('WorkoutDetail', { workoutId: copy.id }));
    }
  });

  const [startCopy, isStarting] = useAsyncAction(async () => {
    const copy = await saveCopy();
    if (copy && navigation.isFocused()) {
      startWorkout(copy);
    }
  });

  return (
    <ScreenFooter direction="row">
      <Button
        label={isSaved ? 'Saved' : 'Save'}
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        variant="secondary"
        onPress={isSaved ? openCopy : saveCopy}
        style={styles.saveButton}
      />
      <CompareToggle {...compareProps} />
      <Button label="Start" isLoading={isStarting} onPress={startCopy} style={styles.startButton} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  author: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  authorName: { flexShrink: 1 },
  saveButton: { flexGrow: 1 },
  startButton: { flexGrow: 3 },
});

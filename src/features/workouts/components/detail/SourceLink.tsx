import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Workout } from '../../../../api/generated';
import { AppPressable } from '../../../../components/AppPressable';
import { IconLabel } from '../../../../components/IconLabel';
import { sizes, spacing } from '../../../../theme';
import { formatWorkoutSource } from '../../workoutSource';

interface SourceLinkProps {
  workout: Workout;
}

export function SourceLink({ workout }: SourceLinkProps): ReactElement | null {
  const navigation = useNavigation();
  const { sourceWorkoutId, sourcePostId, sourceAuthorHandle } = workout;
  const label = formatWorkoutSource(workout);

  function openSource(): void {
    if (sourceWorkoutId !== null) {
      navigation.dispatch(StackActions.push('WorkoutDetail', { workoutId: sourceWorkoutId }));
    } else if (sourcePostId !== null) {
      navigation.navigate('PostDetail', { postId: sourcePostId });
    }
  }

  if (label === null) {
    return null;
  }
  if (sourceAuthorHandle === null) {
    return <IconLabel icon="bookmark" variant="label" label={label} />;
  }
  return (
    <AppPressable role="link" aria-label={label} onPress={openSource} style={styles.link}>
      <IconLabel icon="bookmark" variant="label" tone="accent" label={label} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the spacing of the adjacent labels, which are not pressable.
  link: { minHeight: sizes.touchTarget, marginVertical: -spacing.md, paddingVertical: spacing.md },
});

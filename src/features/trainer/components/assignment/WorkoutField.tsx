import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Workout } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { spacing } from '../../../../theme';
import { WorkoutCard } from './WorkoutCard';

interface WorkoutFieldProps {
  workout: Workout | undefined;
  onPress: () => void;
}

export function WorkoutField({ workout, onPress }: WorkoutFieldProps): ReactElement {
  if (workout) {
    const label = `${workout.title}, change workout`;
    return <WorkoutCard workout={workout} label={label} icon="chevron-down" onPress={onPress} />;
  }
  return (
    <Card
      variant="dashed"
      aria-label="Choose a workout"
      onPress={onPress}
      style={styles.placeholder}
    >
      <Icon name="barbell-outline" />
      <AppText variant="bodyStrong">Choose a workout</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', gap: spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { Icon } from '../../../../components/Icon';
import type { LabeledAction } from '../../../../components/labeledAction';
import { SectionHeader } from '../../../../components/SectionHeader';
import { calculateWorkoutTotals } from '../../../../domain/totals';
import { sizes, spacing } from '../../../../theme';
import { WORKOUT_TEMPLATES } from '../../workoutTemplates';
import { WorkoutRowContent } from './WorkoutRowContent';

interface EmptyLibraryProps {
  startEmptyAction: LabeledAction;
}

export function EmptyLibrary({ startEmptyAction }: EmptyLibraryProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.content}>
      <EmptyState
        illustration="workouts"
        title="Create your first workout"
        message="Plan it once, then start it with one tap."
        action={{
          label: 'Create a workout',
          onPress: () => navigation.navigate('WorkoutBuilder', {}),
        }}
      />
      <SectionHeader title="Templates" action={startEmptyAction} />
      {WORKOUT_TEMPLATES.map(({ id, title, description, muscleGroup, items }) => (
        <Card
          key={id}
          padding="compact"
          aria-label={`${title} template`}
          accessibilityHint={description}
          onPress={() => navigation.navigate('WorkoutBuilder', { templateId: id })}
          style={styles.template}
        >
          <WorkoutRowContent
            title={title}
            muscleGroup={muscleGroup}
            totals={calculateWorkoutTotals(items)}
          >
            <AppText variant="caption" tone="secondary">
              {description}
            </AppText>
          </WorkoutRowContent>
          <Icon name="chevron-forward" tone="secondary" size={sizes.iconSmall} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  template: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

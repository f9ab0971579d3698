import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WorkoutContent } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { IconLabel } from '../../../components/IconLabel';
import { formatItemTarget, formatWorkoutTotals } from '../../../domain/workoutText';
import { colors, radii, spacing } from '../../../theme';
import { TrainingOverview } from './TrainingOverview';

interface WorkoutPostContentProps {
  content: WorkoutContent;
}

export function WorkoutPostContent({ content }: WorkoutPostContentProps): ReactElement {
  return (
    <View style={styles.panel}>
      <TrainingOverview
        content={content}
        label={<IconLabel icon="barbell" label="Workout" tone="accent" />}
        figures={
          <AppText variant="label" tone="secondary">
            {formatWorkoutTotals(content)}
          </AppText>
        }
        rows={content.exercises.map((item) => ({
          name: item.name,
          detail: formatItemTarget(item),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radii.thumbnail, backgroundColor: colors.card },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExerciseSummary } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors, radii, sizes, spacing } from '../../../theme';
import { ExerciseLabel, formatExerciseDetails } from './ExerciseLabel';

interface ExerciseOptionProps {
  exercise: ExerciseSummary;
  /** The index of the exercise in the selection, or -1 if it is not selected. */
  selectionIndex: number;
  onPress: (exerciseId: string) => void;
}

export const ExerciseOption = memo(function ExerciseOption({
  exercise,
  selectionIndex,
  onPress,
}: ExerciseOptionProps): ReactElement {
  const isSelected = selectionIndex >= 0;
  return (
    <AppPressable
      role="checkbox"
      aria-label={exercise.name}
      aria-checked={isSelected}
      accessibilityHint={formatExerciseDetails(exercise)}
      onPress={() => onPress(exercise.id)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <ExerciseLabel exercise={exercise} />
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {isSelected ? (
          <AppText variant="labelStrong" tone="inverse" isTabular allowFontScaling={false}>
            {selectionIndex + 1}
          </AppText>
        ) : (
          <Icon name="add" tone="secondary" size={sizes.iconSmall} />
        )}
      </View>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  selectedRow: { backgroundColor: colors.card },
  indicator: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.control,
  },
  selectedIndicator: { backgroundColor: colors.primary },
});

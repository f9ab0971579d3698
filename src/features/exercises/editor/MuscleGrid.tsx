import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MuscleGroup } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { MuscleThumbnail } from '../../../components/MuscleThumbnail';
import { MUSCLE_GROUP_LABELS } from '../../../domain/exercises';
import { colors, radii, spacing } from '../../../theme';

const THUMBNAIL_SIZE = 60;
/** The narrowest window in which four labels fit side by side at the default text size. */
const MIN_FOUR_COLUMN_WIDTH = 360;

interface MuscleGridProps {
  role: 'radio' | 'checkbox';
  muscleGroups: readonly MuscleGroup[];
  selectedGroups: readonly MuscleGroup[];
  onPress: (muscleGroup: MuscleGroup) => void;
}

export function MuscleGrid({
  role,
  muscleGroups,
  selectedGroups,
  onPress,
}: MuscleGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? '33.33%' : '25%';
  return (
    <View style={styles.grid}>
      {muscleGroups.map((muscleGroup) => {
        const isSelected = selectedGroups.includes(muscleGroup);
        return (
          <AppPressable
            key={muscleGroup}
            role={role}
            aria-checked={isSelected}
            onPress={() => onPress(muscleGroup)}
            style={[styles.cell, { width: cellWidth }]}
          >
            <View style={[styles.outline, isSelected && styles.selectedOutline]}>
              <MuscleThumbnail muscleGroup={muscleGroup} size={THUMBNAIL_SIZE} />
            </View>
            <AppText
              variant="captionStrong"
              tone={isSelected ? 'primary' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {MUSCLE_GROUP_LABELS[muscleGroup]}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { alignItems: 'center', gap: spacing.xs },
  outline: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.thumbnail + spacing.xs,
    borderColor: colors.transparent,
  },
  selectedOutline: { borderColor: colors.primary },
});

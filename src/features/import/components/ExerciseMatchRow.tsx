import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconLabel } from '../../../components/IconLabel';
import { MuscleThumbnail } from '../../../components/MuscleThumbnail';
import { formatQuantity } from '../../../domain/numbers';
import { useAppSelector } from '../../../store/hooks';
import { sizes, spacing } from '../../../theme';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import type { ExerciseMatch } from '../importPlan';

interface ExerciseMatchRowProps {
  match: ExerciseMatch;
  onPress: () => void;
}

export function ExerciseMatchRow({ match, onPress }: ExerciseMatchRowProps): ReactElement {
  const { exercise, target, setCount } = match;
  const isNew = useAppSelector((state) => !selectExercisesById(state).has(target.id));
  const targetText = isNew ? 'New custom exercise' : target.name;
  const setCountText = formatQuantity(setCount, 'set');
  return (
    <AppPressable
      aria-label={`${exercise.name}, ${setCountText}, imported as ${targetText}`}
      accessibilityHint="Changes the exercise"
      onPress={onPress}
      style={styles.row}
    >
      <MuscleThumbnail muscleGroup={target.muscleGroup} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{exercise.name}</AppText>
        <IconLabel
          variant="label"
          icon={isNew ? 'add-circle-outline' : 'arrow-forward'}
          tone={isNew ? 'accent' : 'secondary'}
          label={targetText}
        />
      </View>
      <View style={styles.trailing}>
        <AppText variant="caption" tone="secondary" isTabular>
          {setCountText}
        </AppText>
        <Icon name="chevron-forward" tone="secondary" size={sizes.iconInline} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

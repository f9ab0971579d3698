import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { MuscleGroup } from '../../../api/generated';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldMessage } from '../../../components/FieldMessage';
import { MuscleMap } from '../../../components/MuscleMap';
import { MUSCLE_GROUP_LABELS, MUSCLE_GROUPS } from '../../../domain/exercises';
import { colors, spacing } from '../../../theme';
import { ChoiceRow } from './ChoiceRow';
import { MuscleGrid } from './MuscleGrid';
import type { ExerciseControl } from './useExerciseForm';

const MUSCLE_MAP_SIZE = 112;

interface MuscleFieldProps {
  control: ExerciseControl;
}

export function MuscleField({ control }: MuscleFieldProps): ReactElement {
  const {
    field: { value: primary, onChange: setPrimary },
    fieldState: { error },
  } = useController({ control, name: 'muscleGroup' });
  const {
    field: { value: secondary, onChange: setSecondary },
  } = useController({ control, name: 'secondaryMuscles' });
  const [openSheet, setOpenSheet] = useState<'primary' | 'secondary' | null>(null);
  const primaryGroups = primary === null ? [] : [primary];

  function showSheet(sheet: typeof openSheet): void {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  function selectPrimary(muscleGroup: MuscleGroup): void {
    setPrimary(muscleGroup);
    setSecondary(secondary.filter((group) => group !== muscleGroup));
    setOpenSheet(null);
  }

  function toggleSecondary(muscleGroup: MuscleGroup): void {
    const others = secondary.filter((group) => group !== muscleGroup);
    setSecondary(secondary.includes(muscleGroup) ? others : [...others, muscleGroup]);
  }

  return (
    <View style={styles.field}>
      <Card padding="none" style={[styles.card, error && styles.invalid]}>
        <MuscleMap primary={primaryGroups} secondary={secondary} size={MUSCLE_MAP_SIZE} />
        <View style={styles.rows}>
          <ChoiceRow
            label="Muscle group"
            value={primary === null ? 'Choose' : MUSCLE_GROUP_LABELS[primary]}
            onPress={() => showSheet('primary')}
          />
          <View style={styles.separator} />
          <ChoiceRow
            label="Also trains"
            value={secondary.map((group) => MUSCLE_GROUP_LABELS[group]).join(', ') || 'None'}
            onPress={() => showSheet('secondary')}
          />
        </View>
      </Card>
      <FieldMessage error={error?.message} />
      <BottomSheet
        isVisible={openSheet === 'primary'}
        title="Muscle group"
        onClose={() => setOpenSheet(null)}
      >
        <MuscleGrid
          role="radio"
          muscleGroups={MUSCLE_GROUPS}
          selectedGroups={primaryGroups}
          onPress={selectPrimary}
        />
      </BottomSheet>
      <BottomSheet
        isVisible={openSheet === 'secondary'}
        title="Also trains"
        onClose={() => setOpenSheet(null)}
        footer={<Button label="Done" onPress={() => setOpenSheet(null)} />}
      >
        <MuscleGrid
          role="checkbox"
          muscleGroups={MUSCLE_GROUPS.filter((group) => group !== primary)}
          selectedGroups={secondary}
          onPress={toggleSecondary}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  invalid: { borderColor: colors.destructive },
  rows: { flex: 1, gap: spacing.sm },
  separator: { height: 1, backgroundColor: colors.border },
});

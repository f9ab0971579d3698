import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';

import type { ExerciseSummary } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { MuscleThumbnail } from '../../../components/MuscleThumbnail';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { colors, spacing } from '../../../theme';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { getExerciseName } from '../../history/historyText';
import { draftActions, type EditDraft } from '../draft/draftReducer';
import type { DraftExercise } from '../draft/sessionDraft';

const DRAG_DELAY_MS = 150;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface ReorderSheetProps {
  exercises: DraftExercise[];
  editDraft: EditDraft;
  onClose: () => void;
}

interface ReorderRowProps {
  exercise: ExerciseSummary | undefined;
  onMove: (indexOffset: number) => void;
}

export function ReorderSheet({ exercises, editDraft, onClose }: ReorderSheetProps): ReactElement {
  const exercisesById = useAppSelector(selectExercisesById);

  function moveExercise(fromIndex: number, toIndex: number): void {
    if (toIndex >= 0 && toIndex < exercises.length) {
      editDraft(draftActions.exerciseMoved({ fromIndex, toIndex }));
    }
  }

  return (
    <BottomSheet
      title="Hold and drag to reorder"
      isScrollable={false}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ReorderableList
        data={exercises}
        keyExtractor={({ id }) => id}
        onReorder={({ from, to }) => moveExercise(from, to)}
        renderItem={({ item, index }) => (
          <ReorderRow
            exercise={exercisesById.get(item.exerciseId)}
            onMove={(indexOffset) => moveExercise(index, index + indexOffset)}
          />
        )}
      />
    </BottomSheet>
  );
}

function ReorderRow({ exercise, onMove }: ReorderRowProps): ReactElement {
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  const name = getExerciseName(exercise);
  return (
    <Pressable
      role="button"
      aria-label={`Reorder ${name}`}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={() => {
        haptics.playImpact();
        startDrag();
      }}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <MuscleThumbnail muscleGroup={exercise?.muscleGroup ?? 'full_body'} />
      <AppText variant="bodyStrong" style={styles.name}>
        {name}
      </AppText>
      <Icon name="reorder-three" tone="secondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceElevated },
  name: { flex: 1 },
});

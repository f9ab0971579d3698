import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import type { ExerciseSummary } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { DragHandle } from '../../../components/DragHandle';
import { MuscleThumbnail } from '../../../components/MuscleThumbnail';
import { useAppSelector } from '../../../store/hooks';
import { colors, spacing } from '../../../theme';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { getExerciseName } from '../../history/historyText';
import { draftActions, type EditDraft } from '../draft/draftReducer';
import type { DraftExercise } from '../draft/sessionDraft';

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
      title="Reorder exercises"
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
  const name = getExerciseName(exercise);
  return (
    <View style={styles.row}>
      <MuscleThumbnail muscleGroup={exercise?.muscleGroup ?? 'full_body'} />
      <AppText variant="bodyStrong" style={styles.name}>
        {name}
      </AppText>
      <DragHandle
        label={`Reorder ${name}`}
        actions={[
          { label: 'Move up', onPress: () => onMove(-1) },
          { label: 'Move down', onPress: () => onMove(1) },
        ]}
      />
    </View>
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
  name: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ExerciseSummary } from '../../../api/generated';
import { ActionMenu } from '../../../components/overlays/ActionMenu';
import type { MenuAction } from '../../../components/overlays/OverlayContext';
import { isLinkedToNext } from '../../../domain/supersets';
import { useServices } from '../../../services/ServicesContext';
import { getExerciseName } from '../../history/historyText';
import { canAddSet, draftActions } from '../draft/draftReducer';
import type { DraftExercise, SessionDraft } from '../draft/sessionDraft';
import type { ExerciseEdits } from '../hooks/useExerciseEdits';
import type { DraftCommands } from './draftCommands';

interface ExerciseMenuProps {
  draft: SessionDraft;
  draftExercise: DraftExercise;
  exercise: ExerciseSummary | undefined;
  commands: DraftCommands;
  edits: ExerciseEdits;
  onClose: () => void;
}

export function ExerciseMenu({
  draft,
  draftExercise,
  exercise,
  commands: { editDraft, openSheet },
  edits,
  onClose,
}: ExerciseMenuProps): ReactElement {
  const navigation = useNavigation();
  const { generateId } = useServices();
  const { id: sessionExerciseId, exerciseId, note, sets } = draftExercise;
  const index = draft.exercises.indexOf(draftExercise);
  const isLinked = isLinkedToNext(draft.exercises, index);
  const nextSet = sets.find((set) => !set.done) ?? sets.at(-1);

  const actions: (MenuAction | false)[] = [
    canAddSet(draftExercise) && {
      label: 'Add warm-up set',
      icon: 'flame-outline',
      onPress: () =>
        editDraft(draftActions.warmupSetAdded({ sessionExerciseId, setId: generateId() })),
    },
    {
      label: note ? 'Edit note' : 'Add note',
      icon: 'create-outline',
      onPress: () => openSheet({ kind: 'note', sessionExerciseId }),
    },
    {
      label: 'Rest timer',
      icon: 'timer-outline',
      onPress: () => openSheet({ kind: 'rest', sessionExerciseId }),
    },
    exercise?.equipment === 'barbell' &&
      nextSet !== undefined && {
        label: 'Plate calculator',
        icon: 'barbell-outline',
        onPress: () => openSheet({ kind: 'plates', setId: nextSet.id }),
      },
    {
      label: 'History and records',
      icon: 'stats-chart-outline',
      onPress: () => navigation.navigate('ExerciseProgress', { exerciseId }),
    },
    index < draft.exercises.length - 1 && {
      label: isLinked ? 'Unlink from next exercise' : 'Superset with next exercise',
      icon: isLinked ? 'unlink' : 'link',
      onPress: () => editDraft(draftActions.supersetLinkChanged({ index, isLinked: !isLinked })),
    },
    draft.exercises.length > 1 && {
      label: 'Reorder exercises',
      icon: 'swap-vertical',
      onPress: () => openSheet({ kind: 'reorder' }),
    },
    {
      label: 'Replace exercise',
      icon: 'repeat',
      onPress: () => edits.replaceExercise(draftExercise),
    },
    {
      label: 'Remove exercise',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => edits.removeExercise(draftExercise),
    },
  ];

  return (
    <ActionMenu
      title={getExerciseName(exercise)}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}

import { useToast } from '../../../components/OverlayProvider';
import { draftActions, type EditDraft } from '../draft/draftReducer';
import type { DraftExercise, DraftSet } from '../draft/sessionDraft';

type RemoveSet = (exercise: DraftExercise, set: DraftSet) => void;

/** Returns `removeSet`, which shows a toast with Undo. */
export function useSetRemoval(editDraft: EditDraft): RemoveSet {
  const showToast = useToast();

  return ({ id: sessionExerciseId, sets }, set) => {
    if (sets.length === 1) {
      showToast({ message: 'That’s the only set. Remove the exercise instead.' });
      return;
    }
    const undoAction = draftActions.setInserted({
      sessionExerciseId,
      set,
      index: sets.indexOf(set),
    });
    editDraft(draftActions.setRemoved({ setId: set.id }));
    showToast({
      message: 'Set removed',
      action: { label: 'Undo', onPress: () => editDraft(undoAction) },
    });
  };
}

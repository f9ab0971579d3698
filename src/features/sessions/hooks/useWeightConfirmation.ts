import { useStore } from 'react-redux';

import { useConfirmation } from '../../../components/OverlayProvider';
import { isWeightFarAboveHistory } from '../../../domain/exerciseBests';
import type { SessionStart } from '../../../domain/exerciseHistory';
import { formatEstimate, formatWeight } from '../../../domain/weight';
import type { RootState } from '../../../store/types';
import { selectWeightUnit } from '../../account/accountSlice';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { getExerciseName } from '../../history/historyText';
import { draftActions, type EditDraft } from '../draft/draftReducer';
import type { DraftExercise, DraftSet } from '../draft/sessionDraft';
import { selectEarlierBests } from '../selectors';

/** Resolves to false if the weight of `set` is a probable typing error that the user rejects. */
type ConfirmWeight = (
  session: SessionStart,
  exercise: DraftExercise,
  set: DraftSet,
) => Promise<boolean>;

export function useWeightConfirmation(editDraft: EditDraft): ConfirmWeight {
  const store = useStore<RootState>();
  const requestConfirmation = useConfirmation();

  return async (session, { id, exerciseId, confirmedWeightKg }, { weightKg, enteredUnit }) => {
    const state = store.getState();
    const heaviestKg = selectEarlierBests(state, exerciseId, session)?.heaviestWeightKg;
    const referenceKg =
      confirmedWeightKg === null
        ? (heaviestKg ?? null)
        : Math.max(confirmedWeightKg, heaviestKg ?? 0);
    if (weightKg === null || !isWeightFarAboveHistory(weightKg, referenceKg)) return true;

    const unit = selectWeightUnit(state);
    const name = getExerciseName(selectExercisesById(state).get(exerciseId));
    const weightText = formatWeight(weightKg, enteredUnit, unit);
    const isConfirmed = await requestConfirmation({
      title: `Is ${weightText} right?`,
      message: referenceKg
        ? `Your heaviest ${name} before this was ${formatEstimate(referenceKg, unit)}.`
        : `That’s far more than you’ve logged for ${name}.`,
      confirmLabel: `Log ${weightText}`,
      cancelLabel: 'Change it',
    });
    if (isConfirmed) {
      const changes = { confirmedWeightKg: weightKg };
      editDraft(draftActions.exerciseChanged({ sessionExerciseId: id, changes }));
    }
    return isConfirmed;
  };
}

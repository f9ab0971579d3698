import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';

import type { ExerciseSummary } from '../../../api/generated';
import { useActionMenu, useToast } from '../../../components/OverlayProvider';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { selectExerciseHistory } from '../../exercises/historySelectors';
import { useExercisePicker } from '../../exercises/hooks/useExercisePicker';
import { canRecordSets } from '../catalogueMatching';
import type { ImportDraft } from '../importDraft';
import {
  createImportPlan,
  DEFAULT_CHOICES,
  type ImportChoices,
  type ImportPlan,
} from '../importPlan';
import type { ParsedExercise } from '../parser/types';
import { selectExerciseMatcher } from '../selectors';

export interface PreviewState {
  draft: ImportDraft;
  plan: ImportPlan;
  choices: ImportChoices;
  updateChoices: (changes: Partial<ImportChoices>) => void;
  showMatchMenu: (exercise: ParsedExercise) => void;
}

/** Holds the user's changes to the preview of `draft`, and the plan that results from them. */
export function useImportPreview(draft: ImportDraft): PreviewState {
  const store = useStore<RootState>();
  const pickExercises = useExercisePicker();
  const showActionMenu = useActionMenu();
  const showToast = useToast();
  const matcher = useAppSelector(selectExerciseMatcher);
  // A snapshot, so that the plan does not change while the import writes to the history.
  const [history] = useState(() => selectExerciseHistory(store.getState()));
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const plan = useMemo(() => createImportPlan(draft, choices, history), [draft, choices, history]);

  function changeTarget({ key }: ParsedExercise, target: ExerciseSummary): void {
    setChoices((previous) => ({
      ...previous,
      changedTargets: new Map(previous.changedTargets).set(key, target),
    }));
  }

  async function pickTarget(exercise: ParsedExercise): Promise<void> {
    const [exerciseId = ''] = await pickExercises({ maxCount: 1 });
    // Read from the store, because the picker can create an exercise.
    const target = selectExercisesById(store.getState()).get(exerciseId);
    if (target === undefined) {
      return;
    }
    if (canRecordSets(target.measurementType, exercise.sets)) {
      changeTarget(exercise, target);
    } else {
      const message = `${target.name} isn’t measured the way these sets are. Choose another exercise.`;
      showToast({ message, tone: 'error' });
    }
  }

  function showMatchMenu(exercise: ParsedExercise): void {
    showActionMenu({
      title: exercise.name,
      message: 'Where should these sets go?',
      actions: [
        { label: 'Choose an exercise', icon: 'search', onPress: () => pickTarget(exercise) },
        {
          label: 'Keep as a custom exercise',
          icon: 'create-outline',
          onPress: () => changeTarget(exercise, matcher.getCustomTarget(exercise)),
        },
      ],
    });
  }

  function updateChoices(changes: Partial<ImportChoices>): void {
    setChoices((previous) => ({ ...previous, ...changes }));
  }

  return { draft, plan, choices, updateChoices, showMatchMenu };
}

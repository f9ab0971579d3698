import { createSelector } from '@reduxjs/toolkit';

import type { PersonalBest, Session } from '../../api/generated';
import { pruneExerciseHistory } from '../../domain/historyPruning';
import { detectSessionPersonalBests } from '../../domain/personalBests';
import { selectExercisesById } from '../exercises/catalogueSlice';
import { selectExerciseHistory } from '../exercises/historySelectors';

/**
 * Selects a function that derives the personal bests of a stored session. The copy in
 * `Session.personalBests` is not updated when an earlier session is edited or deleted.
 */
export const selectPersonalBestGetter = createSelector(
  [selectExerciseHistory, selectExercisesById],
  (history, exercisesById) => {
    const prunedHistory = pruneExerciseHistory(history);
    return (session: Session): PersonalBest[] =>
      detectSessionPersonalBests(session, prunedHistory, exercisesById);
  },
);

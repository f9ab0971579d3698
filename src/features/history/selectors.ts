import { createSelector } from '@reduxjs/toolkit';

import type { PersonalBest, Session } from '../../api/generated';
import { detectSessionPersonalBests } from '../../domain/personalBests';
import { selectExercisesById } from '../exercises/catalogueSlice';
import { getPrunedEntries } from '../exercises/historyCaches';
import { selectExerciseHistory } from '../exercises/historySelectors';

/**
 * Selects a function that derives the personal bests of a stored session. The copy in
 * `Session.personalBests` is not updated when an earlier session is edited or deleted.
 */
export const selectPersonalBestGetter = createSelector(
  [selectExerciseHistory, selectExercisesById],
  (history, exercisesById) =>
    (session: Session): PersonalBest[] => {
      const prunedHistory = new Map(
        session.exercises.map(({ exerciseId }) => [
          exerciseId,
          getPrunedEntries(history.get(exerciseId) ?? []),
        ]),
      );
      return detectSessionPersonalBests(session, prunedHistory, exercisesById);
    },
);

import { createSelector } from '@reduxjs/toolkit';

import type { ExerciseSummary, Session, Workout } from '../../api/generated';
import { listEntriesBefore, type SessionStart } from '../../domain/exerciseHistory';
import type { RootState } from '../../store/types';
import { selectRecordData } from '../../sync/selectors';
import { selectExercisesById } from '../exercises/catalogueSlice';
import { getExerciseBests } from '../exercises/historyCaches';
import { selectExerciseHistory } from '../exercises/historySelectors';
import { findPreviousEntry } from './draft/prefill';

function selectExercise(state: RootState, exerciseId: string): ExerciseSummary | undefined {
  return selectExercisesById(state).get(exerciseId);
}

/**
 * The loaded history of one exercise before `session`. It is cached per exercise and session, so
 * that editing or completing a set does no work that grows with history.
 */
export const selectEarlierEntries = createSelector(
  [
    (state: RootState) => selectExerciseHistory(state),
    selectExercise,
    (_state: RootState, _exerciseId: string, session: SessionStart) => session.id,
    (_state: RootState, _exerciseId: string, session: SessionStart) => session.startedAt,
  ],
  (history, exercise, id, startedAt) =>
    exercise ? listEntriesBefore(history, exercise.id, { id, startedAt }) : [],
);

/** The entry that the logger shows as last time's. It keeps its identity as older history loads. */
export const selectPreviousEntry = createSelector(
  [
    selectEarlierEntries,
    (_state: RootState, _exerciseId: string, session: Pick<Session, 'workoutId'>) =>
      session.workoutId,
  ],
  findPreviousEntry,
);

/** The bests of `selectEarlierEntries`. They are recalculated only if one of those entries changes. */
export const selectEarlierBests = createSelector(
  [selectEarlierEntries, selectExercise],
  (entries, exercise) => (exercise ? getExerciseBests(entries, exercise.measurementType) : null),
);

/** Returns undefined if the session has no workout, or if that was deleted. */
export function selectSessionWorkout(
  state: RootState,
  { workoutId }: Pick<Session, 'workoutId'>,
): Workout | undefined {
  return workoutId === null ? undefined : selectRecordData(state, 'workout', workoutId);
}

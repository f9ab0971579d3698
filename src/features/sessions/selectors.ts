import { createSelector } from '@reduxjs/toolkit';

import type { Session, Workout } from '../../api/generated';
import { summarizeExerciseBests, type ExerciseBests } from '../../domain/exerciseBests';
import {
  listEntriesBefore,
  type ExerciseHistoryEntry,
  type SessionStart,
} from '../../domain/exerciseHistory';
import type { RootState } from '../../store/types';
import { selectRecordData } from '../../sync/selectors';
import { selectExercisesById } from '../exercises/catalogueSlice';
import { selectExerciseHistory } from '../exercises/historySelectors';

interface EarlierHistory {
  entries: ExerciseHistoryEntry[];
  bests: ExerciseBests | null;
}

/**
 * The loaded history of one exercise before `session`. It is cached per exercise and session, so
 * that editing or completing a set does no work that grows with history.
 */
export const selectEarlierHistory = createSelector(
  [
    (state: RootState) => selectExerciseHistory(state),
    (state: RootState, exerciseId: string) => selectExercisesById(state).get(exerciseId),
    (_state: RootState, _exerciseId: string, session: SessionStart) => session.id,
    (_state: RootState, _exerciseId: string, session: SessionStart) => session.startedAt,
  ],
  (history, exercise, id, startedAt): EarlierHistory => {
    if (!exercise) return { entries: [], bests: null };
    const entries = listEntriesBefore(history, exercise.id, { id, startedAt });
    return { entries, bests: summarizeExerciseBests(entries, exercise.measurementType) };
  },
);

/** Returns undefined if the session has no workout, or if that was deleted. */
export function selectSessionWorkout(
  state: RootState,
  { workoutId }: Pick<Session, 'workoutId'>,
): Workout | undefined {
  return workoutId === null ? undefined : selectRecordData(state, 'workout', workoutId);
}

import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { MuscleGroup, Session, WorkoutItem } from '../api/generated';
import type { ExercisesById } from './exercises';
import { getLiftedWeightKg, isWorkingSet, type LoggedExercise } from './sets';
import { roundToStoredPrecision } from './weight';

export interface SessionTotals {
  volumeKg: number;
  setCount: number;
  durationSec: number;
}

export interface WorkoutTotals {
  exerciseCount: number;
  setCount: number;
}

export interface MuscleGroupSetCount {
  muscleGroup: MuscleGroup;
  setCount: number;
}

/** Sums lifted weight × reps over working sets. An exercise missing from `exercisesById` adds 0. */
export function calculateVolumeKg(
  exercises: readonly LoggedExercise[],
  exercisesById: ExercisesById,
): number {
  let volumeKg = 0;
  for (const { exerciseId, sets } of exercises) {
    const exercise = exercisesById.get(exerciseId);
    if (!exercise) continue;
    for (const set of sets.filter(isWorkingSet)) {
      volumeKg += (getLiftedWeightKg(set, exercise.measurementType) ?? 0) * (set.reps ?? 0);
    }
  }
  return roundToStoredPrecision(volumeKg);
}

export function countWorkingSets(exercises: readonly LoggedExercise[]): number {
  return exercises.reduce((total, { sets }) => total + sets.filter(isWorkingSet).length, 0);
}

export function calculateSessionTotals(
  session: Pick<Session, 'startedAt' | 'endedAt'> & { exercises: readonly LoggedExercise[] },
  exercisesById: ExercisesById,
): SessionTotals {
  return {
    volumeKg: calculateVolumeKg(session.exercises, exercisesById),
    setCount: countWorkingSets(session.exercises),
    durationSec: Math.max(0, differenceInSeconds(session.endedAt, session.startedAt)),
  };
}

/** Counts working sets by primary muscle group, in descending order of count. */
export function countSetsByMuscleGroup(
  exercises: readonly LoggedExercise[],
  exercisesById: ExercisesById,
): MuscleGroupSetCount[] {
  const setCounts = new Map<MuscleGroup, number>();
  for (const { exerciseId, sets } of exercises) {
    const muscleGroup = exercisesById.get(exerciseId)?.muscleGroup;
    const setCount = sets.filter(isWorkingSet).length;
    if (muscleGroup && setCount > 0) {
      setCounts.set(muscleGroup, (setCounts.get(muscleGroup) ?? 0) + setCount);
    }
  }
  return Array.from(setCounts, ([muscleGroup, setCount]) => ({ muscleGroup, setCount })).sort(
    (first, second) => second.setCount - first.setCount,
  );
}

export function calculateWorkoutTotals(
  items: readonly Pick<WorkoutItem, 'targetSets'>[],
): WorkoutTotals {
  return {
    exerciseCount: items.length,
    setCount: items.reduce((total, item) => total + item.targetSets, 0),
  };
}

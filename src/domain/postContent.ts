// The server builds the card of a synced post. These functions build the same card on the device,
// for the preview and for a post that is still queued.
import type {
  BodyEntry,
  PersonalBestPreview,
  Session,
  SessionContent,
  SessionExercisePreview,
  TimelineContent,
  TimelineParts,
  Workout,
  WorkoutContent,
} from '../api/generated';
import type { ExercisesById } from './exercises';
import { getTrainedMuscles } from './muscles';
import { compareBySignificance } from './personalBests';
import { findBestSet, getProgressMetric } from './progressMetric';
import { isWorkingSet, type LoggedExercise } from './sets';
import { calculateSessionTotals, calculateWorkoutTotals } from './totals';

const PREVIEW_EXERCISE_COUNT = 2;

export function buildWorkoutContent(
  { title, items }: Workout,
  exercisesById: ExercisesById,
): WorkoutContent {
  const muscles = getTrainedMuscles(items, exercisesById);
  const previews = items.flatMap(({ exerciseId, targetSets, targetReps, targetDurationSec }) => {
    const exercise = exercisesById.get(exerciseId);
    return exercise ? { name: exercise.name, targetSets, targetReps, targetDurationSec } : [];
  });
  return {
    ...calculateWorkoutTotals(items),
    title,
    muscleGroups: muscles.primary,
    secondaryMuscles: muscles.secondary,
    exercises: previews.slice(0, PREVIEW_EXERCISE_COUNT),
  };
}

/** Leaves out exercises that have no working set. */
export function buildSessionContent(
  session: Session,
  title: string,
  exercisesById: ExercisesById,
): SessionContent {
  const trainedExercises = session.exercises.filter(({ sets }) => sets.some(isWorkingSet));
  const muscles = getTrainedMuscles(trainedExercises, exercisesById);
  const previews = trainedExercises.flatMap(
    (exercise) => buildExercisePreview(exercise, exercisesById) ?? [],
  );
  return {
    ...calculateSessionTotals(session, exercisesById),
    title,
    muscleGroups: muscles.primary,
    secondaryMuscles: muscles.secondary,
    exerciseCount: previews.length,
    exercises: previews.slice(0, PREVIEW_EXERCISE_COUNT),
    personalBest: buildPersonalBestPreview(session, exercisesById),
  };
}

export function buildTimelineContent(entry: BodyEntry, parts: TimelineParts): TimelineContent {
  return {
    date: entry.date,
    enteredUnit: entry.enteredUnit,
    weightKg: parts.weight ? entry.weightKg : null,
    note: parts.note ? entry.note : null,
  };
}

function buildExercisePreview(
  { exerciseId, sets }: LoggedExercise,
  exercisesById: ExercisesById,
): SessionExercisePreview | null {
  const exercise = exercisesById.get(exerciseId);
  if (!exercise) return null;

  const { name, measurementType } = exercise;
  const workingSets = sets.filter(isWorkingSet);
  const metric = getProgressMetric([{ sets: workingSets }], measurementType);
  const best = findBestSet(workingSets, metric);
  return best && { name, measurementType, setCount: workingSets.length, bestSet: best.set };
}

function buildPersonalBestPreview(
  { personalBests }: Session,
  exercisesById: ExercisesById,
): PersonalBestPreview | null {
  const [personalBest] = [...personalBests].sort(compareBySignificance);
  const exercise = personalBest && exercisesById.get(personalBest.exerciseId);
  return exercise ? { ...personalBest, exerciseName: exercise.name } : null;
}

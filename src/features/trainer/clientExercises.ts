import type { ExerciseSummary } from '../../api/generated';
import type { ExercisesById } from '../../domain/exercises';

/** Omits the media of each exercise, because the image cache would persist it on this device. */
export function indexClientExercises(exercises: readonly ExerciseSummary[]): ExercisesById {
  return new Map(exercises.map((exercise) => [exercise.id, { ...exercise, mediaIds: [] }]));
}

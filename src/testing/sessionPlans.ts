import type {
  PlannedExercise,
  PlannedSet,
  SessionPlan,
} from '../features/sessions/draft/sessionPlan';
import { buildSetLog, getCatalogueId } from './recordBuilders';

/** Each set defaults to 100 kg × 5. */
export function buildPlannedExercise(
  exerciseName: string,
  sets: Partial<PlannedSet>[] = [{}, {}, {}],
  overrides: Partial<PlannedExercise> = {},
): PlannedExercise {
  return { exerciseId: getCatalogueId(exerciseName), sets: sets.map(buildSetLog), ...overrides };
}

export function buildSessionPlan(
  exercises: PlannedExercise[] = [buildPlannedExercise('Bench Press')],
): SessionPlan {
  return { title: 'Heavy Push', workoutId: null, exercises };
}

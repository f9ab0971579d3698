import type { ExerciseSummary, MeasurementType, Workout, WorkoutItem } from '../../api/generated';
import { TEXT_LIMITS } from '../../domain/limits';
import { createRecordBase } from '../../sync/localRecord';

type ItemTargets = Pick<WorkoutItem, 'targetSets' | 'targetReps' | 'targetDurationSec'>;

const REPS_TARGETS: ItemTargets = { targetSets: 3, targetReps: 10, targetDurationSec: null };

const DEFAULT_TARGETS: Record<MeasurementType, ItemTargets> = {
  weight_reps: REPS_TARGETS,
  bodyweight_reps: REPS_TARGETS,
  assisted_reps: REPS_TARGETS,
  duration: { targetSets: 3, targetReps: null, targetDurationSec: 60 },
  distance_duration: { targetSets: 1, targetReps: null, targetDurationSec: 1200 },
};

const DUPLICATE_SUFFIX = ' copy';

/** Returns a private, unscheduled workout with no source. */
export function createWorkout(
  id: string,
  ownerId: string,
  creationTime: Date,
  content: Pick<Workout, 'title' | 'items'> & Partial<Pick<Workout, 'description'>>,
): Workout {
  return {
    ...createRecordBase(id, creationTime),
    ownerId,
    title: content.title,
    description: content.description ?? null,
    items: assignPositions(content.items),
    visibility: 'private',
    visibilityLocked: false,
    scheduledWeekdays: [],
    sourceWorkoutId: null,
    sourcePostId: null,
    sourceAuthorHandle: null,
    assignedById: null,
    assignedByName: null,
  };
}

/** Returns an item with the default targets of `exercise`. `assignPositions` sets its position. */
export function createWorkoutItem(id: string, exercise: ExerciseSummary): WorkoutItem {
  return {
    ...DEFAULT_TARGETS[exercise.measurementType],
    id,
    exerciseId: exercise.id,
    position: 0,
    targetWeightKg: null,
    enteredUnit: 'kg',
    restSec: null,
    note: null,
    supersetGroup: null,
  };
}

/** Keeps the targets of `item` that apply to `exercise`. A weight is specific to one exercise. */
export function replaceItemExercise(item: WorkoutItem, exercise: ExerciseSummary): WorkoutItem {
  const { targetReps, targetDurationSec } = DEFAULT_TARGETS[exercise.measurementType];
  return {
    ...item,
    exerciseId: exercise.id,
    targetReps: targetReps === null ? null : (item.targetReps ?? targetReps),
    targetDurationSec:
      targetDurationSec === null ? null : (item.targetDurationSec ?? targetDurationSec),
    targetWeightKg: null,
  };
}

export function assignPositions(items: readonly WorkoutItem[]): WorkoutItem[] {
  return items.map((item, position) => ({ ...item, position }));
}

/** Appends a suffix to `title`, truncating `title` so that the result is within the limit. */
export function createDuplicateTitle(title: string): string {
  const maxLength = TEXT_LIMITS.title.max - DUPLICATE_SUFFIX.length;
  return Array.from(title).slice(0, maxLength).join('').trimEnd() + DUPLICATE_SUFFIX;
}

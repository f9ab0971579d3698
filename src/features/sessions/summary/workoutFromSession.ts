import type { Session, SessionExercise, Workout, WorkoutItem } from '../../../api/generated';
import { isWorkingSet } from '../../../domain/sets';
import { normalizeSupersets } from '../../../domain/supersets';
import { assignPositions } from '../../workouts/workoutRecords';
import { findHeaviestDoneSet } from '../draft/sessionDraft';

export interface WorkoutChanges {
  addedExerciseIds: string[];
  removedExerciseIds: string[];
  hasTargetWeights: boolean;
}

/** Returns the item of each exercise. The nth occurrence of an exercise matches its nth item. */
function matchItems(
  exercises: readonly SessionExercise[],
  items: readonly WorkoutItem[],
): (WorkoutItem | undefined)[] {
  return exercises.map((exercise) => {
    const isSameExercise = (other: { exerciseId: string }): boolean =>
      other.exerciseId === exercise.exerciseId;
    return items.filter(isSameExercise)[exercises.filter(isSameExercise).indexOf(exercise)];
  });
}

function serializeStructure(entries: readonly (WorkoutItem | SessionExercise)[]): string {
  return normalizeSupersets(entries)
    .map(({ exerciseId, supersetGroup }) => `${exerciseId}:${supersetGroup}`)
    .join();
}

/** Returns null if `session` has the exercises, order and supersets of `workout`. */
export function findWorkoutChanges(session: Session, workout: Workout): WorkoutChanges | null {
  if (serializeStructure(session.exercises) === serializeStructure(workout.items)) return null;
  const matchedItems = matchItems(session.exercises, workout.items);
  return {
    addedExerciseIds: session.exercises
      .filter((_, index) => matchedItems[index] === undefined)
      .map(({ exerciseId }) => exerciseId),
    removedExerciseIds: workout.items
      .filter((item) => !matchedItems.includes(item))
      .map(({ exerciseId }) => exerciseId),
    hasTargetWeights: matchedItems.some((item) => item && item.targetWeightKg !== null),
  };
}

function createItem(id: string, { exerciseId, sets, restSec }: SessionExercise): WorkoutItem {
  const workingSets = sets.filter(isWorkingSet);
  const firstSet = workingSets[0] ?? sets[0];
  return {
    id,
    exerciseId,
    position: 0,
    targetSets: Math.max(1, workingSets.length),
    targetReps: firstSet?.reps ?? null,
    targetDurationSec: firstSet?.durationSec ?? null,
    targetWeightKg: null,
    enteredUnit: firstSet?.enteredUnit ?? 'kg',
    restSec,
    // A session's notes are private, and a workout can be shared.
    note: null,
    supersetGroup: null,
  };
}

/** The target weight of an edited workout can override history in prefill, so it must be current. */
function updateTargetWeight(item: WorkoutItem, { sets }: SessionExercise): WorkoutItem {
  const heaviestSet = findHeaviestDoneSet(sets.filter(isWorkingSet));
  if (item.targetWeightKg === null || !heaviestSet) return item;
  return { ...item, targetWeightKg: heaviestSet.weightKg, enteredUnit: heaviestSet.enteredUnit };
}

/** Returns an item per exercise. Those in `existingItems` keep their sets, reps, rest and note. */
export function buildWorkoutItems(
  session: Session,
  existingItems: readonly WorkoutItem[],
  generateId: () => string,
): WorkoutItem[] {
  const matchedItems = matchItems(session.exercises, existingItems);
  const items = session.exercises.map((exercise, index) => ({
    ...updateTargetWeight(matchedItems[index] ?? createItem(generateId(), exercise), exercise),
    supersetGroup: exercise.supersetGroup,
  }));
  return assignPositions(normalizeSupersets(items));
}

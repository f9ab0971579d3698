import type { SetLog, WeightUnit, Workout, WorkoutItem } from '../../../api/generated';
import type { ExerciseHistory, ExerciseHistoryEntry } from '../../../domain/exerciseHistory';
import { LIMITS } from '../../../domain/limits';
import { isWorkingSet } from '../../../domain/sets';
import { areWeightsEqual } from '../../../domain/weight';
import type { PlannedExercise, PlannedSet, SessionPlan } from './sessionPlan';

/** Prefers the same workout, so that a heavy day and a light day keep their own numbers. */
export function findPreviousEntry(
  entries: readonly ExerciseHistoryEntry[],
  workoutId: string | null,
): ExerciseHistoryEntry | undefined {
  const sameWorkoutEntry =
    workoutId === null ? undefined : entries.find(({ session }) => session.workoutId === workoutId);
  return sameWorkoutEntry ?? entries[0];
}

/** Returns the done sets of one occurrence of an exercise in a session, or else of its last. */
function listOccurrenceSets(
  entry: ExerciseHistoryEntry | undefined,
  exerciseId: string,
  occurrenceIndex: number,
): SetLog[] {
  const occurrences = (entry?.session.exercises ?? [])
    .filter((exercise) => exercise.exerciseId === exerciseId)
    .map(({ sets }) => sets.filter((set) => set.done))
    .filter((sets) => sets.length > 0);
  return occurrences[occurrenceIndex] ?? occurrences.at(-1) ?? [];
}

function createBlankSet(enteredUnit: WeightUnit): PlannedSet {
  return {
    setType: 'normal',
    weightKg: null,
    enteredUnit,
    reps: null,
    durationSec: null,
    distanceMeters: null,
  };
}

function createTargetSet(item: WorkoutItem): PlannedSet {
  return {
    ...createBlankSet(item.enteredUnit),
    weightKg: item.targetWeightKg,
    reps: item.targetReps,
    durationSec: item.targetDurationSec,
  };
}

/** Returns `item.targetSets` sets. Those beyond `previousSets` repeat its last normal set. */
function planWorkingSets(item: WorkoutItem, previousSets: readonly SetLog[]): PlannedSet[] {
  const lastSet = previousSets.filter((set) => set.setType !== 'drop').at(-1);
  const extraSet: PlannedSet = { ...(lastSet ?? createTargetSet(item)), setType: 'normal' };
  return Array.from({ length: item.targetSets }, (_, index) => previousSets[index] ?? extraSet);
}

/**
 * Returns true if the target weight of `item` takes precedence over `entries`, its exercise's history.
 * `updatedAt` also changes when a workout is renamed, scheduled or shared, so an edit does not
 * restore a target that was already lifted in `workout`, unless a trainer prescribes it.
 */
function hasNewTargetWeight(
  workout: Workout,
  { targetWeightKg }: WorkoutItem,
  entries: readonly ExerciseHistoryEntry[],
): boolean {
  if (targetWeightKg === null) return false;

  const workoutEntries = entries.filter(({ session }) => session.workoutId === workout.id);
  const [latestEntry] = workoutEntries;
  if (latestEntry === undefined) return true;
  if (workout.updatedAt <= latestEntry.session.endedAt) return false;
  if (workout.assignedById !== null) return true;

  return !workoutEntries
    .flatMap(({ sets }) => sets.filter(isWorkingSet))
    .some((set) => areWeightsEqual(set.weightKg ?? 0, targetWeightKg));
}

/**
 * Prefills each item with its previous sets, warm-ups included. The targets apply instead if there
 * is no history, or if the target weight is new.
 */
export function planWorkoutSession(workout: Workout, history: ExerciseHistory): SessionPlan {
  const exercises = workout.items.map((item): PlannedExercise => {
    const { id, exerciseId, restSec, supersetGroup } = item;
    const entries = history.get(exerciseId) ?? [];
    const entry = findPreviousEntry(entries, workout.id);
    const occurrences = workout.items.filter((other) => other.exerciseId === exerciseId);
    const previousSets = listOccurrenceSets(entry, exerciseId, occurrences.indexOf(item));

    const workingSets = planWorkingSets(
      item,
      hasNewTargetWeight(workout, item, entries) ? [] : previousSets.filter(isWorkingSet),
    );
    const warmupSets = previousSets
      .filter((set) => set.setType === 'warmup')
      .slice(0, LIMITS.setsPerExercise.max - item.targetSets);
    const sets = [...warmupSets, ...workingSets];
    return { exerciseId, restSec, supersetGroup, workoutItemId: id, sets };
  });
  return { title: workout.title, workoutId: workout.id, exercises };
}

/** Prefills an exercise that joins a session with its previous sets, or else with blank ones. */
export function planAddedExercise(
  exerciseId: string,
  entries: readonly ExerciseHistoryEntry[],
  unit: WeightUnit,
  blankSetCount: number,
): PlannedExercise {
  const previousSets = listOccurrenceSets(entries[0], exerciseId, 0);
  if (previousSets.length > 0) return { exerciseId, sets: previousSets };
  return { exerciseId, sets: Array.from({ length: blankSetCount }, () => createBlankSet(unit)) };
}

import type {
  ExerciseSummary,
  MeasurementType,
  PersonalBest,
  PersonalBestKind,
  SetLog,
} from '../api/generated';
import { findMostRepsAtWeight, summarizeExerciseBests, type ExerciseBests } from './exerciseBests';
import {
  groupDoneSetsByExercise,
  listEntriesBefore,
  type ExerciseHistory,
  type SessionStart,
} from './exerciseHistory';
import type { ExercisesById } from './exercises';
import { getMetricValue, getProgressMetric, isImprovement } from './progressMetric';
import { getLiftedWeightKg, isWorkingSet, type LoggedExercise } from './sets';
import { areWeightsEqual } from './weight';

type Improvement = Pick<PersonalBest, 'kind' | 'value' | 'previousValue'>;

const KIND_ORDER: readonly PersonalBestKind[] = [
  'estimated_max',
  'reps',
  'assistance',
  'duration',
  'distance',
  'weight',
  'reps_at_weight',
];

function findMetricImprovement(
  set: SetLog,
  measurementType: MeasurementType,
  { metric, metricBest }: ExerciseBests,
): Improvement | null {
  const value = getMetricValue(set, metric);
  if (value === null || metricBest === null) return null;
  // The first set with an estimate or a distance changes the metric that the graph plots.
  if (getProgressMetric([{ sets: [metricBest.set, set] }], measurementType) !== metric) return null;
  if (!isImprovement(value - metricBest.value, metric)) return null;
  return { kind: metric, value, previousValue: metricBest.value };
}

function findWeightImprovement(
  set: SetLog,
  measurementType: MeasurementType,
  { heaviestWeightKg }: ExerciseBests,
): Improvement | null {
  const weightKg = getLiftedWeightKg(set, measurementType);
  if (weightKg === null || heaviestWeightKg === null || set.reps === null) return null;
  if (weightKg < heaviestWeightKg || areWeightsEqual(weightKg, heaviestWeightKg)) return null;
  return { kind: 'weight', value: weightKg, previousValue: heaviestWeightKg };
}

function findRepsAtWeightImprovement(set: SetLog, bests: ExerciseBests): Improvement | null {
  const previousReps = findMostRepsAtWeight(bests, set.weightKg ?? 0);
  if (set.reps === null || previousReps === null || set.reps <= previousReps) return null;
  return { kind: 'reps_at_weight', value: set.reps, previousValue: previousReps };
}

/**
 * Lists the ways in which `set` beats `bests`, most significant first, in constant time. `bests` is
 * null in the first session of an exercise, which has no personal bests.
 */
function detectSetPersonalBests(
  set: SetLog,
  exercise: Pick<ExerciseSummary, 'id' | 'measurementType'>,
  bests: ExerciseBests | null,
): PersonalBest[] {
  if (bests === null || !isWorkingSet(set)) return [];

  const metricImprovement = findMetricImprovement(set, exercise.measurementType, bests);
  const improvements = [
    metricImprovement,
    findWeightImprovement(set, exercise.measurementType, bests),
    // The most reps at any weight implies the most reps at this weight.
    metricImprovement?.kind === 'reps' ? null : findRepsAtWeightImprovement(set, bests),
  ];
  return improvements
    .filter((improvement) => improvement !== null)
    .map((improvement) => ({
      ...improvement,
      exerciseId: exercise.id,
      setLogId: set.id,
      weightKg: set.weightKg,
      enteredUnit: set.enteredUnit,
      reps: set.reps,
    }));
}

function isSameCategory(first: PersonalBest, second: PersonalBest): boolean {
  if (first.kind !== second.kind) return false;
  return (
    first.kind !== 'reps_at_weight' || areWeightsEqual(first.weightKg ?? 0, second.weightKg ?? 0)
  );
}

export function compareBySignificance(first: PersonalBest, second: PersonalBest): number {
  if (first.kind !== second.kind) {
    return KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind);
  }
  return first.kind === 'assistance' ? first.value - second.value : second.value - first.value;
}

function selectBestPerCategory(candidates: readonly PersonalBest[]): PersonalBest[] {
  const selected: PersonalBest[] = [];
  for (const candidate of [...candidates].sort(compareBySignificance)) {
    if (!selected.some((other) => isSameCategory(other, candidate))) selected.push(candidate);
  }
  return selected;
}

/** Lists the personal bests among `sets`: at most one per kind (`reps_at_weight`: per weight). */
export function detectExercisePersonalBests(
  sets: readonly SetLog[],
  exercise: Pick<ExerciseSummary, 'id' | 'measurementType'>,
  bests: ExerciseBests | null,
): PersonalBest[] {
  return selectBestPerCategory(sets.flatMap((set) => detectSetPersonalBests(set, exercise, bests)));
}

/**
 * Lists the personal bests among `exercises`, against the bests that `getEarlierBests` returns.
 * Each exercise has at most one per kind (`reps_at_weight`: per weight), most significant first.
 */
export function detectLoggedPersonalBests(
  exercises: readonly LoggedExercise[],
  exercisesById: ExercisesById,
  getEarlierBests: (exercise: ExerciseSummary) => ExerciseBests | null,
): PersonalBest[] {
  return [...groupDoneSetsByExercise(exercises)].flatMap(([exerciseId, sets]) => {
    const exercise = exercisesById.get(exerciseId);
    return exercise ? detectExercisePersonalBests(sets, exercise, getEarlierBests(exercise)) : [];
  });
}

/** Lists the personal bests of `session` against the sessions of `history` that started before it. */
export function detectSessionPersonalBests(
  session: SessionStart & { exercises: readonly LoggedExercise[] },
  history: ExerciseHistory,
  exercisesById: ExercisesById,
): PersonalBest[] {
  return detectLoggedPersonalBests(session.exercises, exercisesById, ({ id, measurementType }) =>
    summarizeExerciseBests(listEntriesBefore(history, id, session), measurementType),
  );
}

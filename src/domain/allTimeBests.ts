import type { MeasurementType, ProgressMetric, Session, SetLog } from '../api/generated';
import type { ExerciseHistoryEntry } from './exerciseHistory';
import { getMetricValue, getProgressMetric, isImprovement } from './progressMetric';
import { getLiftedWeightKg, isWorkingSet } from './sets';
import { areWeightsEqual } from './weight';

export interface SessionSet {
  session: Session;
  set: SetLog;
}

/** The working sets that hold the personal bests of one exercise. A tie goes to the earliest. */
export interface AllTimeBests {
  metric: ProgressMetric;
  metricBest: (SessionSet & { value: number }) | null;
  /** Null if no set has a lifted weight. */
  heaviest: SessionSet | null;
  /** The sets that no other set matches in both load and reps, in descending order of load. */
  repBests: SessionSet[];
}

function listWorkingSetsOldestFirst(entries: readonly ExerciseHistoryEntry[]): SessionSet[] {
  return [...entries]
    .reverse()
    .flatMap(({ session, sets }) => sets.filter(isWorkingSet).map((set) => ({ session, set })));
}

function findMetricBest(
  candidates: readonly SessionSet[],
  metric: ProgressMetric,
): AllTimeBests['metricBest'] {
  let best: AllTimeBests['metricBest'] = null;
  for (const { session, set } of candidates) {
    const value = getMetricValue(set, metric);
    if (value !== null && (best === null || isImprovement(value - best.value, metric))) {
      best = { session, set, value };
    }
  }
  return best;
}

/** Less assistance is a greater load. */
function hasGreaterLoad(set: SetLog, other: SetLog, measurementType: MeasurementType): boolean {
  const weightKg = set.weightKg ?? 0;
  const otherKg = other.weightKg ?? 0;
  const isGreater = measurementType === 'assisted_reps' ? weightKg < otherKg : weightKg > otherKg;
  return isGreater && !areWeightsEqual(weightKg, otherKg);
}

function listRepBests(
  candidates: readonly SessionSet[],
  measurementType: MeasurementType,
): SessionSet[] {
  const bestByReps = new Map<number, SessionSet>();
  for (const candidate of candidates) {
    const { reps } = candidate.set;
    if (reps === null) continue;
    const best = bestByReps.get(reps);
    if (!best || hasGreaterLoad(candidate.set, best.set, measurementType)) {
      bestByReps.set(reps, candidate);
    }
  }

  const repBests: SessionSet[] = [];
  const mostRepsFirst = [...bestByReps].sort(([firstReps], [secondReps]) => secondReps - firstReps);
  for (const [, candidate] of mostRepsFirst) {
    const [heaviest] = repBests;
    if (!heaviest || hasGreaterLoad(candidate.set, heaviest.set, measurementType)) {
      repBests.unshift(candidate);
    }
  }
  return repBests;
}

/** `entries` is the whole history of one exercise, newest first. */
export function findAllTimeBests(
  entries: readonly ExerciseHistoryEntry[],
  measurementType: MeasurementType,
): AllTimeBests {
  const candidates = listWorkingSetsOldestFirst(entries);
  const metric = getProgressMetric(entries, measurementType);
  const repBests = listRepBests(candidates, measurementType);
  return {
    metric,
    metricBest: findMetricBest(candidates, metric),
    heaviest:
      repBests.find(({ set }) => (getLiftedWeightKg(set, measurementType) ?? 0) > 0) ?? null,
    repBests,
  };
}

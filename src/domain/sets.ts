import type { MeasurementType, SetLog } from '../api/generated';

/** The measured values of a set. */
export type SetValues = Pick<
  SetLog,
  'weightKg' | 'enteredUnit' | 'reps' | 'durationSec' | 'distanceMeters'
>;

/** The fields shared by an exercise of a saved session, the active session and a session post. */
export interface LoggedExercise {
  exerciseId: string;
  sets: readonly SetLog[];
}

/** Returns true if `set` counts toward volume, set count and personal bests. */
export function isWorkingSet(set: Pick<SetLog, 'done' | 'setType'>): boolean {
  return set.done && set.setType !== 'warmup';
}

export function isMeasuredInReps(measurementType: MeasurementType): boolean {
  return measurementType !== 'duration' && measurementType !== 'distance_duration';
}

/** Returns the external load, or null if `measurementType` has none. Assistance is not a load. */
export function getLiftedWeightKg(set: SetValues, measurementType: MeasurementType): number | null {
  const hasLoad = measurementType === 'weight_reps' || measurementType === 'bodyweight_reps';
  return hasLoad ? (set.weightKg ?? 0) : null;
}

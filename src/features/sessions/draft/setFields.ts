import type { MeasurementType, WeightUnit } from '../../../api/generated';
import { getDisplayDistance, getDistanceUnit, parseDistanceInput } from '../../../domain/distance';
import { formatDuration, parseDurationInput } from '../../../domain/duration';
import type { ExercisesById } from '../../../domain/exercises';
import type { ParseResult } from '../../../domain/inputParsing';
import { parseRepsInput } from '../../../domain/reps';
import { isMeasuredInReps, type LoggedExercise, type SetValues } from '../../../domain/sets';
import { getDisplayWeight, parsePrefilledWeightInput } from '../../../domain/weight';

export const SET_FIELDS = ['weight', 'reps', 'distance', 'duration'] as const;

export type SetField = (typeof SET_FIELDS)[number];

export interface SetColumn {
  field: SetField;
  label: string;
}

export interface SetError {
  field: SetField;
  message: string;
}

export interface InvalidInput extends SetError {
  text: string;
}

const REPS_COLUMN: SetColumn = { field: 'reps', label: 'Reps' };
const DURATION_COLUMN: SetColumn = { field: 'duration', label: 'Time' };

export const SET_COLUMNS: Record<MeasurementType, readonly SetColumn[]> = {
  weight_reps: [{ field: 'weight', label: 'Weight' }, REPS_COLUMN],
  bodyweight_reps: [{ field: 'weight', label: 'Added weight' }, REPS_COLUMN],
  assisted_reps: [{ field: 'weight', label: 'Assistance' }, REPS_COLUMN],
  duration: [DURATION_COLUMN],
  distance_duration: [{ field: 'distance', label: 'Distance' }, DURATION_COLUMN],
};

/** For an exercise that this device has not pulled yet, the type is inferred from its sets. */
export function getMeasurementType(
  { exerciseId, sets }: LoggedExercise,
  exercisesById: ExercisesById,
): MeasurementType {
  const exercise = exercisesById.get(exerciseId);
  if (exercise) return exercise.measurementType;
  if (sets.some((set) => set.distanceMeters !== null)) return 'distance_duration';
  return sets.some((set) => set.durationSec !== null) ? 'duration' : 'weight_reps';
}

export function getFieldUnit(field: SetField, unit: WeightUnit): string {
  return { weight: unit, reps: 'reps', distance: getDistanceUnit(unit), duration: '' }[field];
}

/** Returns the value of `field` as input text, which is empty if there is no value. */
export function formatFieldValue(set: SetValues, field: SetField, unit: WeightUnit): string {
  const { weightKg, enteredUnit, reps, distanceMeters, durationSec } = set;
  switch (field) {
    case 'weight':
      return weightKg === null ? '' : String(getDisplayWeight(weightKg, enteredUnit, unit));
    case 'reps':
      return reps === null ? '' : String(reps);
    case 'distance':
      return distanceMeters === null ? '' : String(getDisplayDistance(distanceMeters, unit));
    case 'duration':
      return durationSec === null ? '' : formatDuration(durationSec);
  }
}

/** Parses `text` to the changes that it makes to `set`. */
export function parseFieldText(
  set: SetValues,
  field: SetField,
  text: string,
  unit: WeightUnit,
): ParseResult<Partial<SetValues>> {
  switch (field) {
    case 'weight':
      return parsePrefilledWeightInput(text, unit, set);
    case 'reps':
      return assignResult('reps', parseRepsInput(text));
    case 'distance':
      return assignResult('distanceMeters', parseDistanceInput(text, unit));
    case 'duration':
      return assignResult('durationSec', parseDurationInput(text));
  }
}

function assignResult(
  key: 'reps' | 'distanceMeters' | 'durationSec',
  result: ParseResult<number | null>,
): ParseResult<Partial<SetValues>> {
  return result.ok ? { ok: true, value: { [key]: result.value } } : result;
}

/** Returns the reason why `set` cannot be logged, or null. A weight is always optional. */
export function findSetError(
  set: SetValues & { invalidInputs: readonly InvalidInput[] },
  measurementType: MeasurementType,
): SetError | null {
  const [invalidInput] = set.invalidInputs;
  if (invalidInput) return invalidInput;

  if (isMeasuredInReps(measurementType)) {
    return set.reps === null ? { field: 'reps', message: 'Enter the reps for this set.' } : null;
  }
  if (set.durationSec !== null || set.distanceMeters !== null) return null;
  return measurementType === 'duration'
    ? { field: 'duration', message: 'Enter the time for this set.' }
    : { field: 'distance', message: 'Enter a distance or a time for this set.' };
}

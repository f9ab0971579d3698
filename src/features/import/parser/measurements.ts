import type { WeightUnit } from '../../../api/generated';
import { getDistanceUnit, METERS_PER_UNIT } from '../../../domain/distance';
import { isWithinLimit, LIMITS } from '../../../domain/limits';
import { roundToDecimals, roundToHalf } from '../../../domain/numbers';
import type { SetValues } from '../../../domain/sets';
import { convertToKg, type StoredWeight } from '../../../domain/weight';
import { ImportRowError } from './errors';
import type { RowReader } from './RowReader';

/** The column keys that every format uses for the values of a set. */
export type MeasurementColumn =
  'weight' | 'weightUnit' | 'reps' | 'distance' | 'distanceUnit' | 'duration' | 'rpe';

const WEIGHT_UNITS = new Map<string, WeightUnit>([
  ['kg', 'kg'],
  ['kgs', 'kg'],
  ['lb', 'lb'],
  ['lbs', 'lb'],
]);

const METERS_BY_UNIT_NAME = new Map([
  ['m', 1],
  ['meters', 1],
  ['cm', 0.01],
  ['km', METERS_PER_UNIT.km],
  ['mi', METERS_PER_UNIT.mi],
  ['mi.', METERS_PER_UNIT.mi],
  ['miles', METERS_PER_UNIT.mi],
  ['yd', 0.9144],
  ['ft', 0.3048],
  ['in', 0.0254],
]);

/** Returns the unit in the row's unit cell, or else the unit in the header of `column`. */
function readUnit<Unit>(
  row: RowReader<MeasurementColumn>,
  column: 'weight' | 'distance',
  units: ReadonlyMap<string, Unit>,
): Unit | undefined {
  if (row.readText(`${column}Unit`) !== '') {
    return row.readEnum(`${column}Unit`, units);
  }
  return units.get(row.getHeaderWords(column).at(-1) ?? '');
}

export function readWeight(row: RowReader<MeasurementColumn>): StoredWeight {
  const weight = row.readNumber('weight');
  const enteredUnit = readUnit(row, 'weight', WEIGHT_UNITS) ?? row.resolveFallbackUnit(weight);
  const weightKg = weight === null ? null : convertToKg(weight, enteredUnit);
  if (weightKg !== null && !isWithinLimit(weightKg, LIMITS.weightKg)) {
    throw new ImportRowError(row.describeCell('weight', 'isn’t between 0 and 1,000 kg (2,204 lb)'));
  }
  return { weightKg, enteredUnit };
}

function readDistanceMeters(row: RowReader<MeasurementColumn>): number | null {
  const distance = row.readNumber('distance');
  if (!distance) {
    return null;
  }
  const metersPerUnit =
    readUnit(row, 'distance', METERS_BY_UNIT_NAME) ??
    METERS_PER_UNIT[getDistanceUnit(row.resolveFallbackUnit(distance))];
  const distanceMeters = roundToDecimals(distance * metersPerUnit, 2);
  if (distanceMeters <= 0 || distanceMeters > LIMITS.distanceMeters.max) {
    throw new ImportRowError(row.describeCell('distance', 'isn’t between 0 and 1,000 km (621 mi)'));
  }
  return distanceMeters;
}

function readSetDurationSec(row: RowReader<MeasurementColumn>): number | null {
  const durationSec = row.readDurationSec('duration') || null;
  if (durationSec !== null && !isWithinLimit(durationSec, LIMITS.durationSec)) {
    throw new ImportRowError(row.describeCell('duration', 'is longer than 24 hours'));
  }
  return durationSec;
}

function readRpe(row: RowReader<MeasurementColumn>): number | null {
  const rpe = row.readNumber('rpe') || null;
  if (rpe !== null && !(isWithinLimit(rpe, LIMITS.rpe) && rpe === roundToHalf(rpe))) {
    throw new ImportRowError(row.describeCell('rpe', 'isn’t from 1 to 10 in steps of 0.5'));
  }
  return rpe;
}

/** Reads the values of a set. A 0 in any column but the weight means that it is unused. */
export function readMeasurements(
  row: RowReader<MeasurementColumn>,
): SetValues & { rpe: number | null } {
  const { weightKg, enteredUnit } = readWeight(row);
  return {
    weightKg,
    enteredUnit,
    reps: row.readNumber('reps') === 0 ? null : row.readInteger('reps', LIMITS.reps),
    durationSec: readSetDurationSec(row),
    distanceMeters: readDistanceMeters(row),
    rpe: row.readOptional(() => readRpe(row)),
  };
}

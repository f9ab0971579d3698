import type { WeightUnit } from '../api/generated';
import { parseDecimal, type ParseResult } from './inputParsing';
import { isWithinLimit, LIMITS } from './limits';
import { formatCount, roundToDecimals, roundToHalf } from './numbers';

const KG_PER_LB = 0.45359237;
const STORED_DECIMAL_PLACES = 4;
const ENTERED_DECIMAL_PLACES = 2;

/** Weights that differ by this much or less are equal. */
export const WEIGHT_TOLERANCE_KG = 0.01;

export interface StoredWeight {
  weightKg: number | null;
  enteredUnit: WeightUnit;
}

export function roundToStoredPrecision(weightKg: number): number {
  return roundToDecimals(weightKg, STORED_DECIMAL_PLACES);
}

/** Converts `weight` in `unit` to the stored form: kg, to 4 decimal places. */
export function convertToKg(weight: number, unit: WeightUnit): number {
  return roundToStoredPrecision(unit === 'kg' ? weight : weight * KG_PER_LB);
}

/** Converts `weightKg` to `unit` without rounding. */
export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return unit === 'kg' ? weightKg : weightKg / KG_PER_LB;
}

export function areWeightsEqual(firstKg: number, secondKg: number): boolean {
  return roundToStoredPrecision(Math.abs(firstKg - secondKg)) <= WEIGHT_TOLERANCE_KG;
}

/** Returns the number to show in `unit`: as entered, or rounded to 0.5 if it is converted. */
export function getDisplayWeight(
  weightKg: number,
  enteredUnit: WeightUnit,
  unit: WeightUnit,
): number {
  const weight = convertFromKg(weightKg, unit);
  return enteredUnit === unit
    ? roundToDecimals(weight, ENTERED_DECIMAL_PLACES)
    : roundToHalf(weight);
}

export function formatWeight(weightKg: number, enteredUnit: WeightUnit, unit: WeightUnit): string {
  return `${getDisplayWeight(weightKg, enteredUnit, unit)} ${unit}`;
}

/** Returns the number to show for a calculated weight: to 0.1 in kg and to 0.5 in lb. */
export function getDisplayEstimate(estimateKg: number, unit: WeightUnit): number {
  const estimate = convertFromKg(estimateKg, unit);
  return unit === 'kg' ? roundToDecimals(estimate, 1) : roundToHalf(estimate);
}

export function formatEstimate(estimateKg: number, unit: WeightUnit): string {
  return `${getDisplayEstimate(estimateKg, unit)} ${unit}`;
}

export function formatVolume(volumeKg: number, unit: WeightUnit): string {
  return `${formatCount(convertFromKg(volumeKg, unit))} ${unit}`;
}

/** Parses a weight typed in `unit` to kg. Blank `text` parses to null. */
export function parseWeightInput(text: string, unit: WeightUnit): ParseResult<number | null> {
  if (text.trim() === '') return { ok: true, value: null };

  const weight = parseDecimal(text);
  if (weight === null || !isWithinLimit(convertToKg(weight, unit), LIMITS.weightKg)) {
    const maxWeight = formatCount(Math.floor(convertFromKg(LIMITS.weightKg.max, unit)));
    return {
      ok: false,
      message: `Enter a weight between ${LIMITS.weightKg.min} and ${maxWeight} ${unit}.`,
    };
  }

  // Counting typed digits keeps "1,000" from being accepted as 1.
  const [, fractionDigits = ''] = text.trim().split(/[.,]/);
  if (fractionDigits.length > ENTERED_DECIMAL_PLACES) {
    return { ok: false, message: `Use at most ${ENTERED_DECIMAL_PLACES} decimal places.` };
  }
  return { ok: true, value: convertToKg(weight, unit) };
}

/**
 * Parses a field that was prefilled from `stored`. If `text` is unchanged, the stored value is
 * kept, so that the rounding of a converted weight is never saved.
 */
export function parsePrefilledWeightInput(
  text: string,
  unit: WeightUnit,
  stored: StoredWeight,
): ParseResult<StoredWeight> {
  const { weightKg, enteredUnit } = stored;
  if (weightKg !== null && parseDecimal(text) === getDisplayWeight(weightKg, enteredUnit, unit)) {
    return { ok: true, value: { weightKg, enteredUnit } };
  }
  const result = parseWeightInput(text, unit);
  return result.ok ? { ok: true, value: { weightKg: result.value, enteredUnit: unit } } : result;
}

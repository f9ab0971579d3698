import type { WeightUnit } from '../api/generated';
import { LIMITS } from './limits';
import { convertFromKg, convertToKg, WEIGHT_TOLERANCE_KG } from './weight';

const WEIGHT_INCREMENTS: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };

/**
 * Multiplies `weightKg` by `ratio` and rounds down to 2.5 kg or 5 lb, by `unit`. Returns the result
 * in kg, or null if it is 0.
 */
export function scaleWeight(weightKg: number, ratio: number, unit: WeightUnit): number | null {
  const increment = WEIGHT_INCREMENTS[unit];
  // Without the tolerance, 155 lb, stored as 154.99996 lb, would be rounded down to 150.
  const scaledKg = Math.min(weightKg * ratio + WEIGHT_TOLERANCE_KG, LIMITS.weightKg.max);
  const roundedWeight = Math.floor(convertFromKg(scaledKg, unit) / increment) * increment;
  return roundedWeight > 0 ? convertToKg(roundedWeight, unit) : null;
}

import type { Equipment, WeightUnit } from '../../src/api/generated';
import { convertFromKg, convertToKg } from '../../src/domain/weight';

function getWeightIncrement(equipment: Equipment, unit: WeightUnit): number {
  if (unit === 'lb') {
    return 5;
  }
  return equipment === 'dumbbell' ? 2 : 2.5;
}

/** Returns the nearest weight, in kg, that `equipment` offers in a gym that uses `unit`. */
export function roundToAvailableWeight(
  weightKg: number,
  equipment: Equipment,
  unit: WeightUnit,
): number {
  const increment = getWeightIncrement(equipment, unit);
  const incrementCount = Math.max(1, Math.round(convertFromKg(weightKg, unit) / increment));
  return convertToKg(incrementCount * increment, unit);
}

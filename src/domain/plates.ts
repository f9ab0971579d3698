import type { WeightUnit } from '../api/generated';
import { roundToDecimals } from './numbers';

/** Weights are in the unit of the calculation. */
export interface PlateLoad {
  /** Heaviest first. */
  platesPerSide: number[];
  /** The bar with its plates. It is less than the target if the plates cannot make that up. */
  totalWeight: number;
}

/** The first bar of each unit is the default. */
export const BAR_WEIGHTS = { kg: [20, 15, 10], lb: [45, 35, 25] } as const;

/** Heaviest first. */
export const PLATE_WEIGHTS: Record<WeightUnit, readonly number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5],
};

/** Returns the heaviest load that does not exceed `targetWeight`, or else the empty bar. */
export function calculatePlateLoad(
  targetWeight: number,
  barWeight: number,
  unit: WeightUnit,
): PlateLoad {
  const platesPerSide: number[] = [];
  let totalWeight = barWeight;
  for (const plateWeight of PLATE_WEIGHTS[unit]) {
    while (totalWeight + 2 * plateWeight <= roundToDecimals(targetWeight, 2)) {
      platesPerSide.push(plateWeight);
      totalWeight += 2 * plateWeight;
    }
  }
  return { platesPerSide, totalWeight };
}

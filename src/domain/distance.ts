import type { WeightUnit } from '../api/generated';
import { parseDecimal, type ParseResult } from './inputParsing';
import { isWithinLimit, LIMITS } from './limits';
import { formatCount, roundToDecimals } from './numbers';

type DistanceUnit = 'km' | 'mi';

export const METERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };

/** The distance unit follows the user's weight unit. */
export function getDistanceUnit(unit: WeightUnit): DistanceUnit {
  return unit === 'kg' ? 'km' : 'mi';
}

/** Returns the distance in km or mi to 3 decimal places, so that a short carry is not shown as 0. */
export function getDisplayDistance(distanceMeters: number, unit: WeightUnit): number {
  return roundToDecimals(distanceMeters / METERS_PER_UNIT[getDistanceUnit(unit)], 3);
}

export function formatDistance(distanceMeters: number, unit: WeightUnit): string {
  return `${getDisplayDistance(distanceMeters, unit)} ${getDistanceUnit(unit)}`;
}

/** Parses a distance typed in km or mi to meters. Blank `text` parses to null. */
export function parseDistanceInput(text: string, unit: WeightUnit): ParseResult<number | null> {
  if (text.trim() === '') return { ok: true, value: null };

  const distanceUnit = getDistanceUnit(unit);
  const metersPerUnit = METERS_PER_UNIT[distanceUnit];
  const distance = parseDecimal(text);
  if (distance === null || !isWithinLimit(distance * metersPerUnit, LIMITS.distanceMeters)) {
    const maxDistance = formatCount(Math.floor(LIMITS.distanceMeters.max / metersPerUnit));
    return {
      ok: false,
      message: `Enter a distance between 0.001 and ${maxDistance} ${distanceUnit}.`,
    };
  }
  return { ok: true, value: roundToDecimals(distance * metersPerUnit, 2) };
}

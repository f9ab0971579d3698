import type { MeasurementType, WeightUnit } from '../api/generated';
import { formatDistance } from './distance';
import { formatDuration } from './duration';
import { isMeasuredInReps, type SetValues } from './sets';
import { formatWeight } from './weight';

const MISSING_VALUE = '–';
const WEIGHT_PREFIXES: Partial<Record<MeasurementType, string>> = {
  bodyweight_reps: '+',
  assisted_reps: '−',
};

/** Consecutive sets with the same displayed weight. */
interface SetGroup {
  weightText: string | null;
  repCounts: (number | null)[];
}

function formatSetWeight(
  set: SetValues,
  measurementType: MeasurementType,
  unit: WeightUnit,
): string | null {
  if (set.weightKg === null || set.weightKg === 0) return null;
  const prefix = WEIGHT_PREFIXES[measurementType] ?? '';
  return prefix + formatWeight(set.weightKg, set.enteredUnit, unit);
}

function formatSetGroup({ weightText, repCounts }: SetGroup): string {
  const repsText = repCounts.map((reps) => reps ?? MISSING_VALUE).join(', ');
  if (weightText !== null) return `${weightText} × ${repsText}`;
  return repsText === '1' ? '1 rep' : `${repsText} reps`;
}

function formatTimedSet({ distanceMeters, durationSec }: SetValues, unit: WeightUnit): string {
  const parts: string[] = [];
  if (distanceMeters !== null) parts.push(formatDistance(distanceMeters, unit));
  if (durationSec !== null) parts.push(formatDuration(durationSec));
  return parts.join(' in ') || MISSING_VALUE;
}

/** Formats `sets` on one line: "95 kg × 5, 5 · 100 kg × 3", "12, 10 reps" or "1:00, 0:45". */
export function formatSetList(
  sets: readonly SetValues[],
  measurementType: MeasurementType,
  unit: WeightUnit,
): string {
  if (!isMeasuredInReps(measurementType)) {
    return sets.map((set) => formatTimedSet(set, unit)).join(', ');
  }

  const groups: SetGroup[] = [];
  for (const set of sets) {
    const weightText = formatSetWeight(set, measurementType, unit);
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.weightText === weightText) {
      lastGroup.repCounts.push(set.reps);
    } else {
      groups.push({ weightText, repCounts: [set.reps] });
    }
  }
  return groups.map(formatSetGroup).join(' · ');
}

/** Formats `set`: "100 kg × 5", "12 reps", "+10 kg × 5", "−25 kg × 8", "1:30" or "5 km in 25:00". */
export function formatSet(
  set: SetValues,
  measurementType: MeasurementType,
  unit: WeightUnit,
): string {
  return formatSetList([set], measurementType, unit);
}

import type { PersonalBest, WeightUnit } from '../api/generated';
import { formatMetricValue, METRIC_LABELS } from './metricText';
import { formatDifference } from './numbers';
import { formatReps } from './reps';
import { formatWeight } from './weight';

export interface PersonalBestText {
  /** "Est. max from 100 kg × 5" */
  label: string;
  /** "116.7 kg" */
  value: string;
  /** "+2.9 kg" */
  gain: string;
}

function formatLabel(
  { kind, weightKg, enteredUnit, reps }: PersonalBest,
  unit: WeightUnit,
): string {
  const weightText = formatWeight(weightKg ?? 0, enteredUnit, unit);
  switch (kind) {
    case 'estimated_max':
      return `Est. max from ${weightText} × ${reps}`;
    case 'weight':
      return 'Heaviest weight';
    case 'reps_at_weight':
      return weightKg ? `Most reps at ${weightText}` : 'Most reps at body weight';
    default:
      return METRIC_LABELS[kind];
  }
}

export function formatPersonalBestValue(
  value: number,
  { kind, enteredUnit }: Pick<PersonalBest, 'kind' | 'enteredUnit'>,
  unit: WeightUnit,
): string {
  if (kind === 'weight') return formatWeight(value, enteredUnit, unit);
  if (kind === 'reps_at_weight') return formatReps(value);
  return formatMetricValue(value, kind, unit, enteredUnit);
}

export function formatPersonalBest(personalBest: PersonalBest, unit: WeightUnit): PersonalBestText {
  const gain = personalBest.value - personalBest.previousValue;
  return {
    label: formatLabel(personalBest, unit),
    value: formatPersonalBestValue(personalBest.value, personalBest, unit),
    gain: formatDifference(gain, (magnitude) =>
      formatPersonalBestValue(magnitude, personalBest, unit),
    ),
  };
}

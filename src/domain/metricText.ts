import type { GraphRange, ProgressMetric, WeightUnit } from '../api/generated';
import { formatDistance } from './distance';
import { formatDuration } from './duration';
import { formatDifference } from './numbers';
import { formatReps } from './reps';
import { formatEstimate, formatWeight } from './weight';

export const METRIC_LABELS: Record<ProgressMetric, string> = {
  estimated_max: 'Best estimated max',
  reps: 'Most reps',
  assistance: 'Least assistance',
  duration: 'Longest time',
  distance: 'Longest distance',
};

export const GRAPH_RANGE_LABELS: Record<GraphRange, string> = {
  one_month: '1 month',
  three_months: '3 months',
  one_year: '1 year',
  all_time: 'All time',
};

/**
 * Formats `value`, given in kg, reps, seconds or meters. Assistance is formatted as a logged weight
 * if its `enteredUnit` is known, and otherwise as a calculated one.
 */
export function formatMetricValue(
  value: number,
  metric: ProgressMetric,
  unit: WeightUnit,
  enteredUnit?: WeightUnit,
): string {
  switch (metric) {
    case 'estimated_max':
      return formatEstimate(value, unit);
    case 'reps':
      return formatReps(value);
    case 'assistance':
      return enteredUnit ? formatWeight(value, enteredUnit, unit) : formatEstimate(value, unit);
    case 'duration':
      return formatDuration(value);
    case 'distance':
      return formatDistance(value, unit);
  }
}

/** Formats `gain` with its sign: "+11.7 kg", "−10 kg", "+2 reps" or "+0:15". */
export function formatMetricGain(gain: number, metric: ProgressMetric, unit: WeightUnit): string {
  return formatDifference(gain, (magnitude) => formatMetricValue(magnitude, metric, unit));
}

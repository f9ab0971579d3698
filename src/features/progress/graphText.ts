import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';

import type { GraphRange, ProgressMetric, WeightUnit } from '../../api/generated';
import { getSessionDate, parseCalendarDate } from '../../domain/dates';
import {
  formatMetricGain,
  formatMetricValue,
  GRAPH_RANGE_LABELS,
  METRIC_LABELS,
} from '../../domain/metricText';
import { formatQuantity } from '../../domain/numbers';
import type { ProgressGraph } from '../../domain/progressGraph';
import type { BestSet } from '../../domain/progressMetric';

const MAX_MONTHS_WITHOUT_YEAR = 3;

export function formatBestValue(best: BestSet, metric: ProgressMetric, unit: WeightUnit): string {
  return formatMetricValue(best.value, metric, unit, best.set.enteredUnit);
}

/** Formats the gain of `graph` as "+11.7 kg since 8 Oct". Null with fewer than 2 points. */
export function formatTrend(graph: ProgressGraph, unit: WeightUnit, today: Date): string | null {
  const [first] = graph.points;
  if (first === undefined || graph.gain === null) return null;
  const date = parseCalendarDate(getSessionDate(first.session));
  const isDistant = differenceInMonths(today, date) > MAX_MONTHS_WITHOUT_YEAR;
  const dateText = format(date, isDistant ? 'MMM yyyy' : 'd MMM');
  return `${formatMetricGain(graph.gain, graph.metric, unit)} since ${dateText}`;
}

/** Formats the text alternative of `graph` for screen readers. */
export function formatGraphSummary(
  { metric, points }: ProgressGraph,
  range: GraphRange,
  unit: WeightUnit,
): string {
  const endValues = points
    .filter((_point, index) => index === 0 || index === points.length - 1)
    .map((point) => formatBestValue(point, metric, unit));
  const sessionCount = formatQuantity(points.length, 'session');
  return `${METRIC_LABELS[metric]}, ${GRAPH_RANGE_LABELS[range]}, ${sessionCount}: ${endValues.join(' to ')}`;
}

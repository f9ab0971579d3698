import { format } from 'date-fns/format';

import type { ExerciseSummary, GraphRange, GraphSummary, WeightUnit } from '../../api/generated';
import {
  calculatePlot,
  selectVisiblePoints,
  type Position,
} from '../../components/charts/chartGeometry';
import { getSessionDate, parseCalendarDate } from '../../domain/dates';
import type { ExerciseHistoryEntry } from '../../domain/exerciseHistory';
import { formatMetricGain, GRAPH_RANGE_LABELS, METRIC_LABELS } from '../../domain/metricText';
import { buildProgressGraph, type SessionBest } from '../../domain/progressGraph';
import { isImprovement } from '../../domain/progressMetric';
import { createChartPoints, getValueAxis } from '../progress/graphAxes';
import { formatBestValue, formatGraphSummary } from '../progress/graphText';
import { PLOT_AREA } from './cardGeometry';

interface CardSource {
  exercise: Pick<ExerciseSummary, 'name' | 'measurementType'>;
  /** The whole history of the exercise, newest first. */
  entries: readonly ExerciseHistoryEntry[];
  range: GraphRange;
  account: { handle: string | null; unit: WeightUnit };
  today: Date;
}

export interface CardContent {
  title: string;
  subtitle: string;
  valueText: string;
  gainText: string;
  hasImproved: boolean;
  /** The date and value of the first point. Null if that is the only point. */
  startText: string | null;
  endText: string;
  authorText: string;
  /** The points of the line in design units, oldest first. */
  positions: Position[];
  /** The text alternative for screen readers. */
  description: string;
  /** The figures that a post stores beside the image. */
  summary: GraphSummary;
}

/** Returns null if `range` contains no point. */
export function buildCardContent({
  exercise,
  entries,
  range,
  account: { handle, unit },
  today,
}: CardSource): CardContent | null {
  const graph = buildProgressGraph(entries, exercise.measurementType, range, today);
  const { metric, points, gain } = graph;
  const [first, last] = [points.at(0), points.at(-1)];
  if (!first || !last) {
    return null;
  }
  const chartPoints = selectVisiblePoints(createChartPoints(points, getValueAxis(metric, unit)));
  return {
    title: exercise.name,
    subtitle: `${METRIC_LABELS[metric]} · ${GRAPH_RANGE_LABELS[range]}`,
    valueText: formatBestValue(last, metric, unit),
    gainText: gain === null ? '1 session' : formatMetricGain(gain, metric, unit),
    hasImproved: gain !== null && isImprovement(gain, metric),
    startText:
      first === last ? null : `${formatPointDate(first)} · ${formatBestValue(first, metric, unit)}`,
    endText: formatPointDate(last),
    authorText: handle === null ? '' : `@${handle}`,
    positions: calculatePlot(chartPoints, PLOT_AREA).points,
    description: `${exercise.name}. ${formatGraphSummary(graph, range, unit)}`,
    summary: { metric, range, latestValue: last.value, gain: gain ?? 0 },
  };
}

function formatPointDate({ session }: SessionBest): string {
  return format(parseCalendarDate(getSessionDate(session)), 'd MMM yyyy');
}

import { millisecondsInMinute, secondsInMinute } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';

import type { GraphRange, ProgressMetric, WeightUnit } from '../../api/generated';
import type { ChartPoint } from '../../components/charts/chartGeometry';
import type { TimeRange } from '../../components/charts/chartTicks';
import { getSessionDate, getUtcOffsetMinutes, toCalendarDate } from '../../domain/dates';
import { getDisplayDistance, getDistanceUnit } from '../../domain/distance';
import { formatDuration } from '../../domain/duration';
import type { ExerciseHistoryEntry } from '../../domain/exerciseHistory';
import { getRangeStart, type SessionBest } from '../../domain/progressGraph';
import { formatReps } from '../../domain/reps';
import { getDisplayEstimate, getDisplayWeight } from '../../domain/weight';

/** Values are plotted in the displayed unit, so that ticks fall on round numbers in that unit. */
interface ValueAxis {
  getValue: (best: SessionBest) => number;
  formatValue: (value: number) => string;
  formatTick?: (value: number) => string;
}

function formatMinutes(minutes: number): string {
  return formatDuration(minutes * secondsInMinute);
}

export function getValueAxis(metric: ProgressMetric, unit: WeightUnit): ValueAxis {
  switch (metric) {
    case 'estimated_max':
      return {
        getValue: ({ value }) => getDisplayEstimate(value, unit),
        formatValue: (value) => `${value} ${unit}`,
      };
    case 'assistance':
      return {
        getValue: ({ value, set }) => getDisplayWeight(value, set.enteredUnit, unit),
        formatValue: (value) => `${value} ${unit}`,
      };
    case 'reps':
      return { getValue: ({ value }) => value, formatValue: formatReps };
    case 'duration':
      return {
        getValue: ({ value }) => value / secondsInMinute,
        formatValue: formatMinutes,
        formatTick: formatMinutes,
      };
    case 'distance':
      return {
        getValue: ({ value }) => getDisplayDistance(value, unit),
        formatValue: (value) => `${value} ${getDistanceUnit(unit)}`,
      };
  }
}

/** The chart formats dates in the device's time zone, but a session is dated where it was logged. */
function getLocalTimestamp({ timestampMs, session }: SessionBest): number {
  const offsetMinutes = session.utcOffsetMinutes - getUtcOffsetMinutes(new Date(timestampMs));
  return timestampMs + offsetMinutes * millisecondsInMinute;
}

export function createChartPoints(bests: readonly SessionBest[], axis: ValueAxis): ChartPoint[] {
  return bests.map((best) => ({ timestamp: getLocalTimestamp(best), value: axis.getValue(best) }));
}

/** Returns the bounds of the time axis, or undefined to fit it to `points`. */
export function getTimeRange(
  range: GraphRange,
  points: readonly ChartPoint[],
  today: Date,
): TimeRange | undefined {
  if (range === 'all_time') return undefined;
  return {
    start: getRangeStart(range, today).getTime(),
    // A session logged further east can be dated tomorrow.
    end: Math.max(endOfDay(today).getTime(), points.at(-1)?.timestamp ?? 0),
  };
}

/** Returns the shortest range from 3 months up that contains the two newest of `entries`. */
export function getDefaultRange(entries: readonly ExerciseHistoryEntry[], today: Date): GraphRange {
  const dates = entries.slice(0, 2).map(({ session }) => getSessionDate(session));
  const range = (['three_months', 'one_year'] as const).find((candidate) =>
    dates.every((date) => date >= toCalendarDate(getRangeStart(candidate, today))),
  );
  return range ?? 'all_time';
}

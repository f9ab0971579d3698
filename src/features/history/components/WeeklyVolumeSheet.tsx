import { subWeeks } from 'date-fns/subWeeks';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Session } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatCalendarDate } from '../../../domain/dates';
import { formatQuantity } from '../../../domain/numbers';
import { getWeekPeriod, hasSessionBefore } from '../../../domain/periods';
import { calculateWeekTotals, listWeeklyTotals } from '../../../domain/weeklyTotals';
import { formatVolume } from '../../../domain/weight';
import { spacing } from '../../../theme';
import type { HistoryViewProps } from '../historyViewProps';
import { MuscleBreakdown } from './MuscleBreakdown';
import { PeriodNavigator } from './PeriodNavigator';
import { WeeklyVolumeChart } from './WeeklyVolumeChart';

const WEEKS_PER_PAGE = 12;

export interface WeeklyVolumeProps extends Pick<
  HistoryViewProps,
  'exercisesById' | 'unit' | 'today'
> {
  /** Newest first. */
  sessions: readonly Session[];
  /** For a history that loads in pages: requests every session from `date` on. */
  onRequireDate?: (date: Date) => void;
}

interface WeeklyVolumeSheetProps extends WeeklyVolumeProps {
  onClose: () => void;
}

function formatWeekTitle(weekOffset: number, today: Date): string {
  if (weekOffset === 0) return 'This week';
  if (weekOffset === 1) return 'Last week';
  const { firstDate } = getWeekPeriod(subWeeks(today, weekOffset));
  return `Week of ${formatCalendarDate(firstDate, today)}`;
}

export function WeeklyVolumeSheet({
  sessions,
  exercisesById,
  unit,
  today,
  onRequireDate,
  onClose,
}: WeeklyVolumeSheetProps): ReactElement {
  // Offsets count weeks back from the current one.
  const [weekOffset, setWeekOffset] = useState(0);
  const lastBarOffset = weekOffset - (weekOffset % WEEKS_PER_PAGE);
  const firstBarOffset = lastBarOffset + WEEKS_PER_PAGE - 1;

  const weeks = useMemo(
    () => listWeeklyTotals(sessions, exercisesById, subWeeks(today, lastBarOffset), WEEKS_PER_PAGE),
    [sessions, exercisesById, today, lastBarOffset],
  );
  const week = useMemo(
    () => calculateWeekTotals(sessions, exercisesById, subWeeks(today, weekOffset)),
    [sessions, exercisesById, today, weekOffset],
  );

  function selectWeek(nextOffset: number): void {
    setWeekOffset(nextOffset);
    onRequireDate?.(subWeeks(today, nextOffset + WEEKS_PER_PAGE));
  }

  return (
    // A full-height sheet keeps the controls still while the number of muscle groups changes.
    <BottomSheet title="Weekly volume" isScrollable={false} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <PeriodNavigator
          periodName="week"
          title={formatWeekTitle(weekOffset, today)}
          detail={`${formatQuantity(week.sessionCount, 'session')} · ${formatQuantity(week.setCount, 'set')}`}
          hasPrevious={hasSessionBefore(sessions, week.period)}
          hasNext={weekOffset > 0}
          onStep={(step) => selectWeek(weekOffset - step)}
        />
        <AppText variant="largeTitle">{formatVolume(week.volumeKg, unit)}</AppText>
        <WeeklyVolumeChart
          weeks={weeks}
          unit={unit}
          selectedIndex={firstBarOffset - weekOffset}
          onSelectIndex={(index) => selectWeek(firstBarOffset - index)}
        />
        <SectionHeader title="Sets per muscle group" />
        <MuscleBreakdown exercises={week.exercises} exercisesById={exercisesById} />
        {week.setCount === 0 && <AppText tone="secondary">No sets logged in this week.</AppText>}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});

import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import type { Session } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { PagedList, type NextPageProps } from '../../../components/PagedList';
import { SectionHeader } from '../../../components/SectionHeader';
import {
  formatRelativeDay,
  getSessionDate,
  parseCalendarDate,
  type CalendarDate,
} from '../../../domain/dates';
import { filterSessionsByPeriod } from '../../../domain/periods';
import { spacing } from '../../../theme';
import { isFirstOfMonth, listSessionsUntilMonth } from '../historyRows';
import type { HistoryViewProps } from '../historyViewProps';
import { MonthCalendar } from './MonthCalendar';
import { SessionCard, type SessionCardProps } from './SessionCard';
import { WeeklyVolumeCard } from './WeeklyVolumeCard';
import type { WeeklyVolumeProps } from './WeeklyVolumeSheet';

/** The header fills most of the first screen. */
const INITIAL_ROW_COUNT = 4;

interface SessionHistoryListProps
  extends HistoryViewProps, Omit<SessionCardProps, 'session'>, WeeklyVolumeProps {
  nextPageProps?: NextPageProps;
}

function formatMonthTitle(session: Session, today: Date): string {
  const date = parseCalendarDate(getSessionDate(session));
  return format(date, isSameYear(date, today) ? 'MMMM' : 'MMMM yyyy');
}

/** Weekly volume, a calendar, and the sessions of the selected day or up to the displayed month. */
export function SessionHistoryList({
  sessions,
  isRefreshing,
  onRefresh,
  onRequireDate,
  nextPageProps,
  ...cardProps
}: SessionHistoryListProps): ReactElement {
  const { exercisesById, unit, today } = cardProps;
  const [selectedMonth, setSelectedMonth] = useState<Date | null>(null);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const month = selectedMonth ?? today;
  const listedSessions = useMemo(
    () =>
      selectedDate === null
        ? listSessionsUntilMonth(sessions, month, today)
        : filterSessionsByPeriod(sessions, { firstDate: selectedDate, lastDate: selectedDate }),
    [sessions, selectedDate, month, today],
  );

  function changeMonth(nextMonth: Date): void {
    setSelectedMonth(nextMonth);
    setSelectedDate(null);
    onRequireDate?.(startOfMonth(subMonths(nextMonth, 1)));
  }

  function renderSession({ item: session, index }: ListRenderItemInfo<Session>): ReactElement {
    return (
      <View style={styles.section}>
        {selectedDate === null && isFirstOfMonth(session, listedSessions[index - 1]) && (
          <SectionHeader title={formatMonthTitle(session, today)} />
        )}
        <SessionCard session={session} {...cardProps} />
      </View>
    );
  }

  return (
    <PagedList
      {...(selectedDate === null && nextPageProps)}
      data={listedSessions}
      renderItem={renderSession}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={
        <View style={styles.section}>
          <WeeklyVolumeCard
            sessions={sessions}
            exercisesById={exercisesById}
            unit={unit}
            today={today}
            onRequireDate={onRequireDate}
          />
          <MonthCalendar
            sessions={sessions}
            month={month}
            today={today}
            selectedDate={selectedDate}
            onChangeMonth={changeMonth}
            onSelectDate={setSelectedDate}
          />
          {selectedDate !== null && (
            <SectionHeader
              title={formatRelativeDay(selectedDate, today)}
              action={{ label: 'Show all', onPress: () => setSelectedDate(null) }}
            />
          )}
        </View>
      }
      emptyState={<AppText tone="secondary">No sessions in this period.</AppText>}
      isRefreshing={isRefreshing}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});

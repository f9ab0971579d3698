import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useWeekRowOverflow } from '../../../components/useWeekRowOverflow';
import { getSessionDate, toCalendarDate, type CalendarDate } from '../../../domain/dates';
import { formatQuantity } from '../../../domain/numbers';
import { filterSessionsByPeriod, getMonthPeriod, hasSessionBefore } from '../../../domain/periods';
import { spacing } from '../../../theme';
import { CalendarDay } from './CalendarDay';
import { PeriodNavigator } from './PeriodNavigator';

/** The border and padding of the card. */
const CARD_INSET = 1 + spacing.xs;

interface MonthCalendarProps {
  /** Newest first. */
  sessions: readonly Session[];
  /** Any day of the displayed month. */
  month: Date;
  today: Date;
  selectedDate: CalendarDate | null;
  onChangeMonth: (month: Date) => void;
  onSelectDate: (date: CalendarDate | null) => void;
}

function listDaysOfWeek(date: Date): Date[] {
  return eachDayOfInterval({ start: startOfISOWeek(date), end: endOfISOWeek(date) });
}

export function MonthCalendar({
  sessions,
  month,
  today,
  selectedDate,
  onChangeMonth,
  onSelectDate,
}: MonthCalendarProps): ReactElement {
  const needsFullWidth = useWeekRowOverflow(CARD_INSET) > 0;
  const sessionDates = useMemo(
    () => filterSessionsByPeriod(sessions, getMonthPeriod(month)).map(getSessionDate),
    [sessions, month],
  );
  const weekStarts = eachWeekOfInterval(
    { start: startOfMonth(month), end: endOfMonth(month) },
    { weekStartsOn: 1 },
  );

  function renderDay(day: Date): ReactElement {
    const date = toCalendarDate(day);
    return (
      <View key={date} style={styles.column}>
        {isSameMonth(day, month) && (
          <CalendarDay
            day={day}
            sessionCount={sessionDates.filter((sessionDate) => sessionDate === date).length}
            isToday={isSameDay(day, today)}
            isSelected={date === selectedDate}
            onPress={() => onSelectDate(date === selectedDate ? null : date)}
          />
        )}
      </View>
    );
  }

  return (
    <Card padding="none" style={[styles.card, needsFullWidth && styles.fullWidth]}>
      <View style={styles.header}>
        <PeriodNavigator
          periodName="month"
          title={format(month, 'MMMM yyyy')}
          detail={formatQuantity(sessionDates.length, 'session')}
          hasPrevious={hasSessionBefore(sessions, getMonthPeriod(month))}
          hasNext={!isSameMonth(month, today)}
          onStep={(step) => onChangeMonth(addMonths(month, step))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listDaysOfWeek(month).map((day, index) => (
          <AppText
            key={index}
            variant="caption"
            tone="secondary"
            align="center"
            style={styles.column}
          >
            {format(day, 'EEEEE')}
          </AppText>
        ))}
      </View>
      {weekStarts.map((weekStart, index) => (
        <View key={index} style={styles.row}>
          {listDaysOfWeek(weekStart).map(renderDay)}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  fullWidth: {
    marginHorizontal: -spacing.screen,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  header: { paddingLeft: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, maxFontScales, radii, sizes, spacing, type Tone } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { useWeekRowOverflow } from './useWeekRowOverflow';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, index) => ({ name, weekday: index + 1 }),
);

type DayStatus = 'done' | 'missed' | 'planned' | 'rest';

const STATUS_TONES: Record<DayStatus, Tone> = {
  done: 'inverse',
  missed: 'streak',
  planned: 'accent',
  rest: 'secondary',
};

/** All values are ISO weekdays: 1 is Monday. */
interface WeekStripProps {
  doneWeekdays: readonly number[];
  plannedWeekdays?: readonly number[];
  missedWeekdays?: readonly number[];
  todayWeekday?: number;
}

interface WeekdaySelectorProps {
  /** The selected ISO weekdays. */
  value: readonly number[];
  /** Receives the new selection in ascending order. */
  onChange: (weekdays: number[]) => void;
}

interface DayMarkerProps {
  name: string;
  status: DayStatus;
  isToday?: boolean;
}

export function WeekStrip({
  doneWeekdays,
  plannedWeekdays = [],
  missedWeekdays = [],
  todayWeekday,
}: WeekStripProps): ReactElement {
  function getStatus(weekday: number): DayStatus {
    if (doneWeekdays.includes(weekday)) return 'done';
    if (missedWeekdays.includes(weekday)) return 'missed';
    return plannedWeekdays.includes(weekday) ? 'planned' : 'rest';
  }

  const days = WEEKDAYS.map(({ name, weekday }) => ({
    name,
    status: getStatus(weekday),
    isToday: weekday === todayWeekday,
  }));
  const summary = days
    .filter((day) => day.status !== 'rest')
    .map((day) => `${day.name} ${day.status}`)
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`This week: ${summary || 'no sessions'}`}
      style={styles.row}
    >
      {days.map((day) => (
        <View key={day.name} style={styles.cell}>
          <DayMarker {...day} />
        </View>
      ))}
    </View>
  );
}

export function WeekdaySelector({ value, onChange }: WeekdaySelectorProps): ReactElement {
  // The targets extend into the screen margin by at least their padding, which aligns the markers.
  const overflow = Math.max(useWeekRowOverflow(), spacing.xs);

  function toggleWeekday(weekday: number): void {
    const weekdays = value.includes(weekday)
      ? value.filter((selected) => selected !== weekday)
      : [...value, weekday];
    onChange(weekdays.sort((first, second) => first - second));
  }

  return (
    <View
      role="group"
      aria-label="Days of the week"
      style={[styles.selector, { marginHorizontal: -overflow }]}
    >
      {WEEKDAYS.map(({ name, weekday }) => (
        <AppPressable
          key={name}
          role="checkbox"
          aria-label={name}
          aria-checked={value.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
          style={styles.target}
        >
          <DayMarker name={name} status={value.includes(weekday) ? 'done' : 'rest'} />
        </AppPressable>
      ))}
    </View>
  );
}

function DayMarker({ name, status, isToday = false }: DayMarkerProps): ReactElement {
  return (
    <View style={[styles.marker, styles[status], isToday && styles.today]}>
      <AppText
        variant="captionStrong"
        tone={isToday && status === 'rest' ? 'primary' : STATUS_TONES[status]}
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {name.charAt(0)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -3 },
  cell: { flex: 1, paddingHorizontal: 3 },
  selector: { flexDirection: 'row' },
  target: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  marker: {
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  done: { backgroundColor: colors.primary },
  missed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.streak,
    backgroundColor: colors.card,
  },
  planned: { backgroundColor: colors.accentMuted },
  rest: { backgroundColor: colors.card },
  today: { borderWidth: 1, borderStyle: 'solid', borderColor: colors.primary },
});

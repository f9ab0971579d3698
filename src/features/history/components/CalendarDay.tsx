import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { formatQuantity } from '../../../domain/numbers';
import { colors, maxFontScales, radii, sizes } from '../../../theme';

const MARKER_SIZE = 34;

interface CalendarDayProps {
  day: Date;
  sessionCount: number;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** Only a day with a session can be pressed. */
export function CalendarDay({
  day,
  sessionCount,
  isToday,
  isSelected,
  onPress,
}: CalendarDayProps): ReactElement {
  if (sessionCount === 0) {
    return (
      <View aria-hidden style={styles.cell}>
        <View style={[styles.marker, isToday && styles.today]}>
          <AppText
            variant="label"
            tone={isToday ? 'primary' : 'secondary'}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {day.getDate()}
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <AppPressable
      role="checkbox"
      aria-label={`${format(day, 'd MMMM')}, ${formatQuantity(sessionCount, 'session')}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.marker, isSelected ? styles.selected : styles.trained]}>
        <AppText variant="labelStrong" tone="inverse" maxFontSizeMultiplier={maxFontScales.compact}>
          {day.getDate()}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  cell: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { borderWidth: 1, borderColor: colors.primary },
  trained: { backgroundColor: colors.primary },
  selected: { backgroundColor: colors.accent },
});

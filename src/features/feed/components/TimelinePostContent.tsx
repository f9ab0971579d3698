import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TimelineContent, WeightUnit } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { formatCalendarDate } from '../../../domain/dates';
import { formatWeight } from '../../../domain/weight';
import { useServices } from '../../../services/ServicesContext';

interface TimelinePostContentProps {
  content: TimelineContent;
  unit: WeightUnit;
  maxLineCount: number | undefined;
}

export function TimelinePostContent({
  content,
  unit,
  maxLineCount,
}: TimelinePostContentProps): ReactElement {
  const { date, weightKg, enteredUnit, note } = content;
  const { getCurrentTime } = useServices();
  return (
    <View>
      <AppText variant="labelStrong">
        Check-in · {formatCalendarDate(date, getCurrentTime())}
      </AppText>
      {weightKg !== null && (
        <AppText variant="largeTitle">{formatWeight(weightKg, enteredUnit, unit)}</AppText>
      )}
      {note ? (
        <AppText variant="label" tone="secondary" numberOfLines={maxLineCount}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

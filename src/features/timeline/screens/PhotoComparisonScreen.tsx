import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { WeightUnit } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StatRow } from '../../../components/StatRow';
import { formatCalendarDate } from '../../../domain/dates';
import type { RootScreenProps } from '../../../navigation/types';
import { useToday } from '../../../services/useToday';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectWeightUnit } from '../../account/accountSlice';
import { EntryPhoto } from '../components/EntryPhoto';
import { PhotoSelector } from '../components/PhotoSelector';
import { formatDaysBetween, formatEntryWeight, formatWeightChange } from '../entryText';
import { usePhotoPair } from '../hooks/usePhotoPair';
import { selectPhotoEntries, type PhotoEntry } from '../selectors';

const TITLE = 'Compare photos';

interface PhotoColumnProps {
  entry: PhotoEntry;
  unit: WeightUnit;
  today: Date;
}

export function PhotoComparisonScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoComparison'>): ReactElement {
  const entries = useAppSelector(selectPhotoEntries);
  const unit = useAppSelector(selectWeightUnit);
  const today = useToday();
  const pair = usePhotoPair(entries, route.params.entryId);

  if (pair === null) {
    return (
      <Screen>
        <ScreenHeader title={TITLE} />
        <EmptyState
          illustration="timeline"
          title="Nothing to compare yet"
          message="Add photos to two entries to see them side by side."
          action={{ label: 'Add entry', onPress: () => navigation.navigate('BodyEntryEditor', {}) }}
        />
      </Screen>
    );
  }
  const { left, right, selectLeft, selectRight } = pair;
  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.comparison}>
          <View style={styles.columns}>
            <PhotoColumn entry={left} unit={unit} today={today} />
            <PhotoColumn entry={right} unit={unit} today={today} />
          </View>
          <StatRow
            stats={[
              { label: 'Weight change', value: formatWeightChange(left, right, unit) ?? '–' },
              { label: 'Time between', value: formatDaysBetween(left, right) },
            ]}
          />
        </View>
        <PhotoSelector
          label="Left photo"
          initialEnd="oldest"
          entries={entries}
          selectedId={left.id}
          today={today}
          onSelect={selectLeft}
        />
        <PhotoSelector
          label="Right photo"
          initialEnd="newest"
          entries={entries}
          selectedId={right.id}
          today={today}
          onSelect={selectRight}
        />
      </ScrollView>
    </Screen>
  );
}

function PhotoColumn({ entry, unit, today }: PhotoColumnProps): ReactElement {
  const dateText = formatCalendarDate(entry.date, today);
  return (
    <View style={styles.column}>
      <EntryPhoto mediaId={entry.photoMediaId} dateText={dateText} style={styles.photo} />
      <View accessible>
        <AppText variant="heading" align="center">
          {formatEntryWeight(entry, unit) ?? '–'}
        </AppText>
        <AppText variant="label" tone="secondary" align="center">
          {dateText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.xl },
  comparison: { gap: spacing.lg, paddingHorizontal: spacing.screen },
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
  photo: { aspectRatio: 3 / 5 },
});

import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BodyEntry, WeightUnit } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { IconLabel } from '../../../components/IconLabel';
import { formatCalendarDate } from '../../../domain/dates';
import { useAppSelector } from '../../../store/hooks';
import { colors, radii, sizes, spacing } from '../../../theme';
import { RecordSyncLabel } from '../../syncStatus/components/RecordSyncLabel';
import { formatEntryWeight } from '../entryText';
import { useEntryMenu } from '../hooks/useEntryMenu';
import { selectIsEntryShared, selectIsPhotoShared } from '../selectors';
import { EntryPhoto, THUMBNAIL_SIZE } from './EntryPhoto';

interface EntryCardProps {
  entry: BodyEntry;
  unit: WeightUnit;
  today: Date;
}

export const EntryCard = memo(function EntryCard({
  entry,
  unit,
  today,
}: EntryCardProps): ReactElement {
  const navigation = useNavigation();
  const showEntryMenu = useEntryMenu(entry, today);
  const dateText = formatCalendarDate(entry.date, today);

  return (
    <Card role="listitem" padding="compact" style={styles.card}>
      {entry.photoMediaId === null ? (
        <View style={styles.weightIcon}>
          <Icon name="scale-outline" tone="secondary" size={sizes.iconSmall} />
        </View>
      ) : (
        <EntryPhoto mediaId={entry.photoMediaId} dateText={dateText} style={THUMBNAIL_SIZE} />
      )}
      <View style={styles.content}>
        <AppPressable
          accessibilityHint="Edits the entry"
          onPress={() => navigation.navigate('BodyEntryEditor', { entryId: entry.id })}
          style={styles.text}
        >
          <AppText variant="bodyStrong">{formatEntryWeight(entry, unit) ?? 'Photo'}</AppText>
          <AppText variant="label" tone="secondary" numberOfLines={2}>
            {entry.note ? `${dateText} · ${entry.note}` : dateText}
          </AppText>
          <SharingLabel entry={entry} />
        </AppPressable>
        <RecordSyncLabel kind="body_entry" id={entry.id} />
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${dateText}`}
        variant="plain"
        onPress={showEntryMenu}
      />
    </Card>
  );
});

function SharingLabel({ entry }: { entry: BodyEntry }): ReactElement | null {
  const isShared = useAppSelector((state) => selectIsEntryShared(state, entry.id));
  const isPhotoShared = useAppSelector((state) => selectIsPhotoShared(state, entry.id));
  if (entry.photoMediaId === null) {
    return isShared ? <IconLabel icon="people" label="Shared" tone="accent" /> : null;
  }
  if (!isShared) {
    return <IconLabel icon="lock-closed" label="Photo private" />;
  }
  const label = isPhotoShared ? 'Photo shared' : 'Shared without the photo';
  return <IconLabel icon="people" label={label} tone="accent" />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  weightIcon: {
    width: THUMBNAIL_SIZE.width,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.card,
  },
  content: { flex: 1, alignSelf: 'stretch', marginLeft: spacing.md },
  text: { flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'center', gap: 2 },
});

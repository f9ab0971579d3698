import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { formatCalendarDate } from '../../../domain/dates';
import { colors, maxFontScales, radii, spacing } from '../../../theme';
import { MediaImage } from '../../media/components/MediaImage';
import { formatShortDate } from '../entryText';
import type { PhotoEntry } from '../selectors';
import { THUMBNAIL_SIZE } from './EntryPhoto';

const OUTLINE_WIDTH = 2;

interface PhotoSelectorProps {
  label: string;
  entries: readonly PhotoEntry[];
  selectedId: string;
  today: Date;
  onSelect: (entryId: string) => void;
}

/** A horizontal list of thumbnails that selects one photo. It includes the screen margin. */
export function PhotoSelector({
  label,
  entries,
  selectedId,
  today,
  onSelect,
}: PhotoSelectorProps): ReactElement {
  function renderOption({ id, date, photoMediaId }: PhotoEntry): ReactElement {
    const isSelected = id === selectedId;
    return (
      <AppPressable
        role="radio"
        aria-label={`${label}: ${formatCalendarDate(date, today)}`}
        aria-checked={isSelected}
        onPress={() => onSelect(id)}
        style={styles.option}
      >
        <View style={[styles.outline, isSelected && styles.selected]}>
          <MediaImage mediaId={photoMediaId} style={styles.thumbnail} />
        </View>
        <AppText
          variant="caption"
          tone={isSelected ? 'primary' : 'secondary'}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {formatShortDate(date, today)}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.field}>
      <AppText aria-hidden variant="labelStrong" tone="secondary" style={styles.label}>
        {label}
      </AppText>
      <FlatList
        horizontal
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderOption(item)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.screen },
  options: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  option: { alignItems: 'center', gap: spacing.xs },
  outline: {
    padding: OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.thumbnail + 2 * OUTLINE_WIDTH,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
});

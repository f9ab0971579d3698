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
  /** Newest first. */
  entries: readonly PhotoEntry[];
  /** The end of the list that is visible before scrolling. */
  initialEnd: 'oldest' | 'newest';
  selectedId: string;
  today: Date;
  onSelect: (entryId: string) => void;
}

/** Selects one photo from a row of thumbnails, oldest at the left. Includes the screen margin. */
export function PhotoSelector({
  label,
  entries,
  initialEnd,
  selectedId,
  today,
  onSelect,
}: PhotoSelectorProps): ReactElement {
  const isInverted = initialEnd === 'newest';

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
        inverted={isInverted}
        data={isInverted ? entries : [...entries].reverse()}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderOption(item)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.options, isInverted && styles.invertedOptions]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.screen },
  options: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  // Aligns a list that is narrower than the screen to the left.
  invertedOptions: { flexGrow: 1, justifyContent: 'flex-end' },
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

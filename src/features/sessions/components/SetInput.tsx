import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { WeightUnit } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import { maskDurationText } from '../../../domain/duration';
import { colors, maxFontScales, radii, sizes, spacing } from '../../../theme';
import type { PersonalBestMark } from '../draft/personalBestMark';
import type { DraftSet } from '../draft/sessionDraft';
import { formatFieldValue, getFieldUnit, type SetField } from '../draft/setFields';
import { columnStyles } from './SetColumnHeadings';

const MAX_TEXT_LENGTH = 8;
const MAX_TEXT_LENGTH_WITH_UNIT = 6;
const UNIT_CHARACTER_WIDTH = 8;

const MARK_FILLS = { accent: colors.accentMuted, gain: colors.gainMuted } as const;

interface TypedInput {
  text: string;
  /** `text` expires when this changes, because a completion on the watch replaces the values. */
  completedAt: string | null;
}

interface SetInputProps {
  set: DraftSet;
  field: SetField;
  unit: WeightUnit;
  label: string;
  isInvalid: boolean;
  mark: PersonalBestMark | null;
  /** Called on every keystroke, so that the draft never lags behind the visible text. */
  onChangeText: (text: string) => void;
}

export function SetInput({
  set,
  field,
  unit,
  label,
  isInvalid,
  mark,
  onChangeText,
}: SetInputProps): ReactElement {
  const hasNarrowColumns = useIsNarrowLayout();
  const [isFocused, setIsFocused] = useState(false);
  // Keeps text such as "42," as typed, where the draft holds only the number.
  const [typedInput, setTypedInput] = useState<TypedInput | null>(null);
  const typedText = typedInput?.completedAt === set.completedAt ? typedInput.text : null;

  const invalidText = set.invalidInputs.find((input) => input.field === field)?.text;
  const text = typedText ?? invalidText ?? formatFieldValue(set, field, unit);
  const placeholder = field === 'duration' ? '0:00' : '–';
  const isPrefilled = !set.done && !set.editedFields.includes(field);
  const hasRoomForUnit = text.length <= MAX_TEXT_LENGTH_WITH_UNIT && !hasNarrowColumns;
  const unitText = hasRoomForUnit ? getFieldUnit(field, unit) : '';
  const unitWidth = unitText === '' ? 0 : spacing.xs + unitText.length * UNIT_CHARACTER_WIDTH;

  function handleChangeText(rawText: string): void {
    const changedText = field === 'duration' ? maskDurationText(rawText) : rawText;
    setTypedInput({ text: changedText, completedAt: set.completedAt });
    onChangeText(changedText);
  }

  return (
    <View
      style={[
        columnStyles[field],
        styles.box,
        set.done && styles.done,
        mark && { borderColor: colors[mark.hue], backgroundColor: MARK_FILLS[mark.hue] },
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {/* The input fills the box. An invisible copy of its text positions the unit after it. */}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.unitLayer]}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.invisible}>
          {text || placeholder}
        </AppText>
        <AppText
          variant="label"
          tone="secondary"
          allowFontScaling={false}
          numberOfLines={1}
          // `unitWidth` is an estimate, so a wider font gets room that does not move the text.
          style={[styles.unit, { width: 2 * unitWidth, marginRight: -unitWidth }]}
        >
          {unitText}
        </AppText>
      </View>
      <AppTextInput
        aria-label={label}
        variant="bodyStrong"
        value={text}
        placeholder={placeholder}
        inputMode="decimal"
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={maxFontScales.compact}
        selectTextOnFocus
        // On Android a centred single-line input scrolls horizontally, which blocks the list's scroll.
        multiline={Platform.OS === 'android'}
        // On iOS a key hint would add a second toolbar above the decimal pad.
        enterKeyHint={Platform.select({ android: 'next' })}
        submitBehavior="submit"
        onSubmitEditing={() => KeyboardController.setFocusTo('next')}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          setTypedInput(null);
        }}
        style={[styles.input, { paddingRight: unitWidth }, isPrefilled && styles.prefilled]}
      />
      {mark && (
        <View style={[styles.mark, { backgroundColor: colors[mark.hue] }]}>
          <AppText variant="captionStrong" tone="inverse" allowFontScaling={false}>
            {mark.text}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.borderStrong },
  done: { borderColor: colors.border, backgroundColor: colors.card },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.destructive },
  unitLayer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  invisible: { opacity: 0 },
  unit: { paddingLeft: spacing.xs, paddingTop: 2 },
  input: { height: sizes.input - 2, textAlign: 'center', textAlignVertical: 'center' },
  prefilled: { color: colors.textSecondary },
  mark: {
    position: 'absolute',
    top: -spacing.xs - 1,
    right: -spacing.xs,
    paddingHorizontal: spacing.sm - 2,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, maxFontScales, radii, sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface SegmentedControlProps<Value> {
  /** The name of the group for screen readers, such as "Visibility". */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isNarrow ? styles.contentWidth : styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="labelStrong"
                tone={isSelected ? 'primary' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScales.compact}
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  target: { minWidth: sizes.touchTarget, paddingVertical: spacing.xs },
  equalWidth: { flex: 1 },
  // Each segment gets the width of its label and an equal share of the rest.
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  segment: {
    minHeight: sizes.controlSmall,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.controlSelected },
});

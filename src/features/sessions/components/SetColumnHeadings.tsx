import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { MeasurementType, WeightUnit } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import { maxFontScales, sizes, spacing } from '../../../theme';
import { getFieldUnit, SET_COLUMNS, type SetColumn } from '../draft/setFields';

interface SetColumnHeadingsProps {
  measurementType: MeasurementType;
  unit: WeightUnit;
}

interface HeadingProps {
  label: string;
  style: StyleProp<ViewStyle>;
}

export function SetColumnHeadings({ measurementType, unit }: SetColumnHeadingsProps): ReactElement {
  const hasNarrowColumns = useIsNarrowLayout();

  function formatHeading({ field, label }: SetColumn): string {
    const showsUnit = hasNarrowColumns && (field === 'weight' || field === 'distance');
    return showsUnit ? `${label} (${getFieldUnit(field, unit)})` : label;
  }

  return (
    <View aria-hidden style={columnStyles.row}>
      <Heading label="Set" style={columnStyles.marker} />
      {SET_COLUMNS[measurementType].map((column) => (
        <Heading
          key={column.field}
          label={formatHeading(column)}
          style={columnStyles[column.field]}
        />
      ))}
      {measurementType === 'weight_reps' && (
        <View style={columnStyles.estimate}>
          <Heading label="Est. max" style={styles.estimateHeading} />
        </View>
      )}
      <View style={columnStyles.checkbox} />
    </View>
  );
}

function Heading({ label, style }: HeadingProps): ReactElement {
  return (
    <View style={style}>
      <AppText
        variant="caption"
        tone="secondary"
        align="center"
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider than its column, which is too narrow for the label with large text.
  estimateHeading: { marginHorizontal: -spacing.lg },
});

/** The column widths that the headings and the set rows share. */
export const columnStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  marker: { width: sizes.touchTarget, marginRight: -spacing.xs - 2 },
  weight: { flex: 10 },
  distance: { flex: 10 },
  reps: { flex: 8.5 },
  duration: { flex: 8.5 },
  estimate: { flex: 6.5 },
  checkbox: { width: sizes.input },
});

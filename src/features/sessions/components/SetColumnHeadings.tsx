import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { MeasurementType } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { maxFontScales, sizes, spacing } from '../../../theme';
import { SET_COLUMNS } from '../draft/setFields';

interface SetColumnHeadingsProps {
  measurementType: MeasurementType;
}

interface HeadingProps {
  label: string;
  style: StyleProp<ViewStyle>;
}

export function SetColumnHeadings({ measurementType }: SetColumnHeadingsProps): ReactElement {
  return (
    <View aria-hidden style={columnStyles.row}>
      <Heading label="Set" style={columnStyles.marker} />
      {SET_COLUMNS[measurementType].map(({ field, label }) => (
        <Heading key={field} label={label} style={columnStyles[field]} />
      ))}
      {measurementType === 'weight_reps' && (
        <Heading label="Est. max" style={columnStyles.estimate} />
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

/** The column widths that the headings and the set rows share. */
export const columnStyles = StyleSheet.create({
  // The marker's touch target extends into the screen margin.
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2, marginLeft: -spacing.md },
  marker: { width: sizes.touchTarget, marginRight: -spacing.xs - 2 },
  weight: { flex: 10 },
  distance: { flex: 10 },
  reps: { flex: 8.5 },
  duration: { flex: 8.5 },
  estimate: { flex: 6.5 },
  checkbox: { width: sizes.input },
});

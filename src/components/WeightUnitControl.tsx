import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeightUnit } from '../api/generated';
import { SegmentedControl } from './SegmentedControl';

const UNIT_OPTIONS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;

interface WeightUnitControlProps {
  value: WeightUnit;
  onChange: (unit: WeightUnit) => void;
}

export function WeightUnitControl(props: WeightUnitControlProps): ReactElement {
  return (
    <View style={styles.control}>
      <SegmentedControl label="Weight unit" options={UNIT_OPTIONS} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { width: 112 },
});

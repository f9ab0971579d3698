import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeightUnit } from '../../../api/generated';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SettingsRow } from '../../../components/SettingsRow';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectWeightUnit } from '../../account/accountSlice';
import { updatePreferences } from '../../account/accountThunks';

const UNIT_OPTIONS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;

export function WeightUnitRow(): ReactElement {
  const dispatch = useAppDispatch();
  const currentUnit = useAppSelector(selectWeightUnit);
  const [changeUnit] = useAsyncAction((unit: WeightUnit) => dispatch(updatePreferences({ unit })));

  return (
    <SettingsRow
      icon="barbell-outline"
      label="Weight unit"
      trailing={
        <View style={styles.control}>
          <SegmentedControl
            label="Weight unit"
            options={UNIT_OPTIONS}
            value={currentUnit}
            onChange={changeUnit}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { width: 112 },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeightUnit } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TextField } from '../../../components/TextField';
import { BAR_WEIGHTS, calculatePlateLoad, type PlateLoad } from '../../../domain/plates';
import type { SetValues } from '../../../domain/sets';
import { getDisplayWeight, parseWeightInput } from '../../../domain/weight';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectWeightUnit } from '../../account/accountSlice';
import { formatFieldValue } from '../draft/setFields';
import { BarbellDiagram } from './BarbellDiagram';

interface PlateCalculatorSheetProps {
  /** Supplies the initial weight. The calculator does not change it. */
  set: SetValues;
  onClose: () => void;
}

function describeLoad({ totalWeight }: PlateLoad, targetWeight: number, unit: WeightUnit): string {
  if (totalWeight > targetWeight) return `The bar alone weighs ${totalWeight} ${unit}.`;
  if (totalWeight < targetWeight) return `The closest you can load is ${totalWeight} ${unit}.`;
  return `${totalWeight} ${unit} with the bar`;
}

export function PlateCalculatorSheet({ set, onClose }: PlateCalculatorSheetProps): ReactElement {
  const unit = useAppSelector(selectWeightUnit);
  const [weightText, setWeightText] = useState(formatFieldValue(set, 'weight', unit));
  const [barWeight, setBarWeight] = useState<number>(BAR_WEIGHTS[unit][0]);

  const parsedWeight = parseWeightInput(weightText, unit);
  const weightKg = parsedWeight.ok ? parsedWeight.value : null;
  const targetWeight = weightKg === null ? barWeight : getDisplayWeight(weightKg, unit, unit);
  const load = calculatePlateLoad(targetWeight, barWeight, unit);

  return (
    <BottomSheet title="Plate calculator" onClose={onClose}>
      <Card accessible aria-live="polite" style={styles.result}>
        <BarbellDiagram plates={load.platesPerSide} unit={unit} />
        <View>
          <AppText variant="heading" align="center">
            {load.platesPerSide.length > 0
              ? `Each side: ${load.platesPerSide.join(' + ')}`
              : 'Empty bar'}
          </AppText>
          <AppText
            variant="label"
            tone={load.totalWeight === targetWeight ? 'secondary' : 'streak'}
            align="center"
          >
            {describeLoad(load, targetWeight, unit)}
          </AppText>
        </View>
      </Card>
      <SegmentedControl
        label="Bar"
        options={BAR_WEIGHTS[unit].map((value) => ({ value, label: `${value} ${unit} bar` }))}
        value={barWeight}
        onChange={setBarWeight}
      />
      <TextField
        label="Total weight"
        suffix={unit}
        inputMode="decimal"
        selectTextOnFocus
        value={weightText}
        error={parsedWeight.ok ? undefined : parsedWeight.message}
        onChangeText={setWeightText}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.md },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeightUnit } from '../../src/api/generated';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { IconButton } from '../../src/components/IconButton';
import { isWithinLimit, LIMITS, type Limit } from '../../src/domain/limits';
import { roundToDecimals } from '../../src/domain/numbers';
import { convertFromKg, convertToKg, getDisplayWeight } from '../../src/domain/weight';
import type { SnapshotSet, WatchSet } from '../../src/features/watch/protocol';
import { DEFAULT_REPS } from './FakeWatch';

const WEIGHT_STEPS: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };

interface FakeWatchSetEntryProps {
  prefill: SnapshotSet;
  unit: WeightUnit;
  onLogSet: (changes: Partial<WatchSet>) => void;
}

interface ValueStepperProps {
  name: string;
  unitText: string;
  value: number;
  step: number;
  limit: Limit;
  onChange: (value: number) => void;
}

export function FakeWatchSetEntry({
  prefill,
  unit,
  onLogSet,
}: FakeWatchSetEntryProps): ReactElement {
  const prefilledWeight = getDisplayWeight(prefill.weightKg ?? 0, prefill.enteredUnit, unit);
  const [weight, setWeight] = useState(prefilledWeight);
  const [reps, setReps] = useState(prefill.reps ?? DEFAULT_REPS);

  function logSet(): void {
    const enteredWeight = { weightKg: convertToKg(weight, unit), enteredUnit: unit };
    onLogSet(weight === prefilledWeight ? { reps } : { reps, ...enteredWeight });
  }

  return (
    <>
      <ValueStepper
        name="weight"
        unitText={unit}
        value={weight}
        step={WEIGHT_STEPS[unit]}
        limit={{ min: 0, max: convertFromKg(LIMITS.weightKg.max, unit) }}
        onChange={setWeight}
      />
      <ValueStepper
        name="reps"
        unitText="reps"
        value={reps}
        step={1}
        limit={LIMITS.reps}
        onChange={setReps}
      />
      <Button label="Log set" icon="checkmark" size="medium" onPress={logSet} />
    </>
  );
}

function ValueStepper({
  name,
  unitText,
  value,
  step,
  limit,
  onChange,
}: ValueStepperProps): ReactElement {
  const lowerValue = roundToDecimals(value - step, 2);
  const higherValue = roundToDecimals(value + step, 2);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${name}`}
        isDisabled={!isWithinLimit(lowerValue, limit)}
        onPress={() => onChange(lowerValue)}
      />
      <AppText variant="title" numberOfLines={1}>
        {value}
        <AppText variant="caption" tone="secondary">{` ${unitText}`}</AppText>
      </AppText>
      <IconButton
        icon="add"
        label={`Increase ${name}`}
        isDisabled={!isWithinLimit(higherValue, limit)}
        onPress={() => onChange(higherValue)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

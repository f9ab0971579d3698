import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Stepper } from '../../../components/Stepper';
import { formatDuration } from '../../../domain/duration';
import { LIMITS } from '../../../domain/limits';
import { useAppSelector } from '../../../store/hooks';
import { selectAccount } from '../../account/accountSlice';

interface ExerciseRestSheetProps {
  exerciseName: string;
  /** Null means the account's default. */
  restSec: number | null;
  onChange: (restSec: number) => void;
  onClose: () => void;
}

export function ExerciseRestSheet({
  exerciseName,
  restSec,
  onChange,
  onClose,
}: ExerciseRestSheetProps): ReactElement {
  const { defaultRestSec } = useAppSelector(selectAccount);
  return (
    <BottomSheet title={exerciseName} onClose={onClose}>
      <Stepper
        {...LIMITS.restSec}
        step={15}
        formatValue={formatDuration}
        label="Rest"
        value={restSec ?? defaultRestSec}
        onChange={onChange}
      />
      <AppText variant="label" tone="secondary">
        Applies from your next set, in this session only.
      </AppText>
    </BottomSheet>
  );
}

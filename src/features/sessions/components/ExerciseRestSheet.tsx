import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { RestField } from '../../workouts/components/builder/RestField';

interface ExerciseRestSheetProps {
  exerciseName: string;
  /** Null means the account's default. */
  restSec: number | null;
  onChange: (restSec: number | null) => void;
  onClose: () => void;
}

export function ExerciseRestSheet({
  exerciseName,
  restSec,
  onChange,
  onClose,
}: ExerciseRestSheetProps): ReactElement {
  return (
    <BottomSheet title={exerciseName} onClose={onClose}>
      <RestField value={restSec} onChange={onChange} />
      <AppText variant="label" tone="secondary">
        This applies to this session only.
      </AppText>
    </BottomSheet>
  );
}

import { type ReactElement, useState } from 'react';

import { BottomSheet } from '../../../components/BottomSheet';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Stepper } from '../../../components/Stepper';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { formatDuration } from '../../../domain/duration';
import { LIMITS } from '../../../domain/limits';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAccount } from '../../account/accountSlice';
import { updatePreferences } from '../../account/accountThunks';

const REST_STEP_SEC = 15;

function formatRest(restSec: number): string {
  return restSec === 0 ? 'Off' : formatDuration(restSec);
}

export function DefaultRestRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { defaultRestSec } = useAppSelector(selectAccount);
  const [isEditing, setIsEditing] = useState(false);
  const [changeRest] = useAsyncAction((restSec: number) =>
    dispatch(updatePreferences({ defaultRestSec: restSec })),
  );

  return (
    <>
      <SettingsRow
        icon="timer-outline"
        label="Rest timer"
        value={formatRest(defaultRestSec)}
        onPress={() => setIsEditing(true)}
      />
      <BottomSheet title="Rest timer" isVisible={isEditing} onClose={() => setIsEditing(false)}>
        <SettingsCard footer="The timer starts when you tick a set. An exercise with its own rest time uses that instead.">
          <Stepper
            label="Default rest"
            value={defaultRestSec}
            {...LIMITS.restSec}
            step={REST_STEP_SEC}
            formatValue={formatRest}
            onChange={changeRest}
          />
        </SettingsCard>
      </BottomSheet>
    </>
  );
}

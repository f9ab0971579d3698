import type { ReactElement } from 'react';

import { SettingsCard } from '../../../../components/SettingsCard';
import { Stepper } from '../../../../components/Stepper';
import { SwitchRow } from '../../../../components/SwitchRow';
import { LIMITS } from '../../../../domain/limits';
import { useAppSelector } from '../../../../store/hooks';
import { selectAccount } from '../../../account/accountSlice';
import { formatRest } from '../../itemDisplay';

const REST_STEP_SEC = 15;

interface RestFieldProps {
  /** Null uses the default rest from Settings. */
  value: number | null;
  onChange: (restSec: number | null) => void;
}

export function RestField({ value, onChange }: RestFieldProps): ReactElement {
  const { defaultRestSec } = useAppSelector(selectAccount);
  return (
    <SettingsCard>
      <Stepper
        label="Rest"
        value={value ?? defaultRestSec}
        {...LIMITS.restSec}
        step={REST_STEP_SEC}
        formatValue={formatRest}
        onChange={onChange}
      />
      <SwitchRow
        label="Use default rest"
        value={value === null}
        onChange={(usesDefault) => onChange(usesDefault ? null : defaultRestSec)}
      />
    </SettingsCard>
  );
}

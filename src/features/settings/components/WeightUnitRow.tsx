import type { ReactElement } from 'react';

import type { WeightUnit } from '../../../api/generated';
import { SettingsRow } from '../../../components/SettingsRow';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { WeightUnitControl } from '../../../components/WeightUnitControl';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectWeightUnit } from '../../account/accountSlice';
import { updatePreferences } from '../../account/accountThunks';

export function WeightUnitRow(): ReactElement {
  const dispatch = useAppDispatch();
  const currentUnit = useAppSelector(selectWeightUnit);
  const [changeUnit] = useAsyncAction((unit: WeightUnit) => dispatch(updatePreferences({ unit })));

  return (
    <SettingsRow
      icon="barbell-outline"
      label="Weight unit"
      trailing={<WeightUnitControl value={currentUnit} onChange={changeUnit} />}
    />
  );
}

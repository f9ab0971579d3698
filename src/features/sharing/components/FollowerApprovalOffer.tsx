import { useState, type ReactElement } from 'react';

import { SettingsCard } from '../../../components/SettingsCard';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { selectAccount } from '../../account/accountSlice';
import { updateAccount } from '../../account/accountThunks';

function selectHasPostedToFollowers(state: RootState): boolean {
  return Object.values(state.records.post).some(({ data }) => data.visibility === 'followers');
}

/** Offers "Approve followers" until the user has turned it on or posted to followers. */
export function FollowerApprovalOffer(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { approvesFollowers } = useAppSelector(selectAccount);
  const hasPostedToFollowers = useAppSelector(selectHasPostedToFollowers);
  // Decided once, so that the switch does not disappear when it is turned on.
  const [isOffered] = useState(!approvesFollowers && !hasPostedToFollowers);
  const [saveApproval, isSaving] = useAsyncAction((value: boolean) =>
    dispatch(updateAccount({ approvesFollowers: value })),
  );

  if (!isOffered) {
    return null;
  }
  return (
    <SettingsCard>
      <SwitchRow
        label="Approve followers"
        description="With this off, anyone can follow you and see what you share."
        value={approvesFollowers}
        isDisabled={isSaving}
        onChange={saveApproval}
      />
    </SettingsCard>
  );
}

import { useState, type ReactElement } from 'react';

import { SettingsCard } from '../../../components/SettingsCard';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { selectAccount } from '../../account/accountSlice';
import { FollowerApprovalSwitch } from '../../profile/components/FollowerApprovalSwitch';

function selectHasSharedWithFollowers({ records }: RootState): boolean {
  return [...Object.values(records.post), ...Object.values(records.workout)].some(
    ({ data }) => data.visibility === 'followers',
  );
}

/** Offers "Approve followers" until the user has turned it on or shared something with followers. */
export function FollowerApprovalOffer(): ReactElement | null {
  const { approvesFollowers } = useAppSelector(selectAccount);
  const hasSharedWithFollowers = useAppSelector(selectHasSharedWithFollowers);
  // Decided once, so that the switch does not disappear when it is turned on.
  const [isOffered] = useState(!approvesFollowers && !hasSharedWithFollowers);

  if (!isOffered) {
    return null;
  }
  return (
    <SettingsCard>
      <FollowerApprovalSwitch />
    </SettingsCard>
  );
}

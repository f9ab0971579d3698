import type { ReactElement } from 'react';

import { useConfirmation } from '../../../components/OverlayProvider';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAccount } from '../../account/accountSlice';
import { updateAccount } from '../../account/accountThunks';
import { useLazyGetActivityCountsQuery } from '../../activity/activityEndpoints';

export function FollowerApprovalSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { approvesFollowers } = useAppSelector(selectAccount);
  const [fetchCounts] = useLazyGetActivityCountsQuery();

  /** Turning approval off accepts every pending request. */
  async function confirmPendingRequests(): Promise<boolean> {
    const { followRequestCount } = await fetchCounts().unwrap();
    if (followRequestCount === 0) {
      return true;
    }
    return requestConfirmation({
      title: 'Accept all requests?',
      message: 'With Approve followers off, everyone who is waiting becomes your follower.',
      confirmLabel: 'Turn off and accept',
    });
  }

  const [saveApproval, isSaving] = useAsyncAction(async (value: boolean) => {
    if (value || (await confirmPendingRequests())) {
      await dispatch(updateAccount({ approvesFollowers: value }));
    }
  });

  return (
    <SwitchRow
      icon="shield-checkmark-outline"
      label="Approve followers"
      description={
        approvesFollowers
          ? 'Only people you accept can follow you from now on.'
          : 'With this off, anyone can follow you and see what you share.'
      }
      value={approvesFollowers}
      isDisabled={isSaving}
      onChange={saveApproval}
    />
  );
}

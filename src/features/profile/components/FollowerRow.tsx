import type { ReactElement } from 'react';

import type { UserSummary } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { useConfirmation } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAccount } from '../../account/accountSlice';
import { removeFollower } from '../followThunks';
import { UserRow } from './UserRow';

interface FollowerRowProps {
  user: UserSummary;
}

/** One of the viewer's own followers. */
export function FollowerRow({ user }: FollowerRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { approvesFollowers } = useAppSelector(selectAccount);
  const [sendRemoval, isRemoving] = useAsyncAction(() => dispatch(removeFollower(user.id)));

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove @${user.handle}?`,
      message: approvesFollowers
        ? 'They won’t be told. To follow you again, they’ll need your approval.'
        : 'They won’t be told. They can follow you again unless you turn on Approve followers in Settings.',
      confirmLabel: 'Remove follower',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRemoval();
    }
  }

  return (
    <UserRow user={user}>
      <Button
        label="Remove"
        aria-label={`Remove ${user.displayName}`}
        variant="secondary"
        size="small"
        isLoading={isRemoving}
        onPress={confirmRemoval}
      />
    </UserRow>
  );
}

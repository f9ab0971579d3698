import type { ReactElement } from 'react';

import { useConfirmation } from '../../../components/OverlayProvider';
import { SettingsRow } from '../../../components/SettingsRow';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { formatQuantity } from '../../../domain/numbers';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAccount } from '../../account/accountSlice';
import { prepareSignOut, signOut } from '../../auth/signOutThunks';

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { handle } = useAppSelector(selectAccount);

  const [confirmSignOut, isSyncing] = useAsyncAction(async () => {
    const unsentCount = await dispatch(prepareSignOut());
    const message =
      unsentCount === 0
        ? 'Everything is synced, so your training will be here when you sign in again.'
        : `${formatQuantity(unsentCount, 'change')} couldn’t be synced, and will stay on this phone until @${handle} signs in here again.`;
    if (await requestConfirmation({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) {
      dispatch(signOut());
    }
  });

  return (
    <SettingsRow
      icon="log-out-outline"
      label="Sign out"
      description={isSyncing ? 'Syncing first…' : `Signed in as @${handle}`}
      onPress={confirmSignOut}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { FormScrollView } from '../../../components/FormScrollView';
import { useConfirmation } from '../../../components/OverlayProvider';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenIntroduction } from '../../../components/ScreenIntroduction';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../sync/syncSlice';
import { selectAccount } from '../../account/accountSlice';
import { deleteAccount } from '../deleteAccount';

export function DeleteAccountScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { handle } = useAppSelector(selectAccount);
  const isOnline = useAppSelector(selectIsOnline);
  const [startDeletion, isDeleting] = useAsyncAction(() => dispatch(deleteAccount()));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: `@${handle} and all its training history will be gone for good. This can’t be undone.`,
      confirmLabel: 'Delete forever',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) {
      await startDeletion();
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      <FormScrollView>
        <ConnectionBanner detail="Connect to delete your account." />
        <ScreenIntroduction title="Before you go">
          Deleting @{handle} can’t be undone. Export your data first if you want to keep it.
        </ScreenIntroduction>
        <DeletionEffects />
      </FormScrollView>
      <ScreenFooter>
        <Button
          label="Export my data first"
          icon="share-outline"
          isDisabled={isDeleting}
          onPress={() => navigation.navigate('Export')}
        />
        <Button
          label="Delete my account"
          variant="destructive"
          isDisabled={!isOnline}
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      </ScreenFooter>
    </Screen>
  );
}

function DeletionEffects(): ReactElement {
  return (
    <SettingsCard footer="If your sign-in has a verified email address, we’ll send you a confirmation.">
      <SettingsRow
        icon="eye-off-outline"
        label="Right away"
        description="Your profile and posts are hidden, trainer links end, you’re signed out everywhere, and Knurl’s data on this phone is cleared."
      />
      <SettingsRow
        icon="trash-outline"
        label="Within 30 days"
        description="Your sessions, workouts, body entries, photos, videos, posts and comments are erased. You can’t sign in until then."
      />
      <SettingsRow
        icon="people-outline"
        label="What others keep"
        description="Workouts they saved from you or that you assigned, and their own history."
      />
    </SettingsCard>
  );
}

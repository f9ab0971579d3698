import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { FormScrollView } from '../../../components/FormScrollView';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../sync/syncSlice';
import { ProfileFields } from '../../account/components/ProfileFields';
import { useProfileForm } from '../../account/hooks/useProfileForm';

export function EditProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const { form, saveProfile, isSaving } = useProfileForm(closeScreen);
  const { isDirty } = useFormState({ control: form.control });
  const markAsSaved = useDiscardConfirmation(isDirty);

  function closeScreen(): void {
    markAsSaved();
    // The user may have left the screen while the request was in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Edit profile" leading="close" />
      <FormScrollView>
        {!isOnline && <OfflineBanner message="You’re offline. Connect to save your profile." />}
        <ProfileFields form={form} />
      </FormScrollView>
      <ScreenFooter>
        <Button label="Save" isLoading={isSaving} onPress={saveProfile} />
      </ScreenFooter>
    </Screen>
  );
}

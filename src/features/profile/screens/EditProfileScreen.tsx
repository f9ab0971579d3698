import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { FormScrollView } from '../../../components/FormScrollView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { useAppSelector } from '../../../store/hooks';
import { ProfileFields } from '../../account/components/ProfileFields';
import { useProfileForm } from '../../account/hooks/useProfileForm';
import { selectIsPickingMedia } from '../../media/queue/uploadsSlice';

export function EditProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const isPickingMedia = useAppSelector(selectIsPickingMedia);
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
      <ScreenHeader
        title="Edit profile"
        leading="close"
        actions={
          <Button
            label="Save"
            size="medium"
            isLoading={isSaving}
            isDisabled={isPickingMedia}
            onPress={saveProfile}
          />
        }
      />
      <FormScrollView>
        <ConnectionBanner detail="Connect to save your profile." />
        <ProfileFields form={form} />
      </FormScrollView>
    </Screen>
  );
}

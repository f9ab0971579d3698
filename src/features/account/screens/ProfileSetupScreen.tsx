import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { FormScrollView } from '../../../components/FormScrollView';
import { KnurlMark } from '../../../components/KnurlMark';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenIntroduction } from '../../../components/ScreenIntroduction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { signOut } from '../../auth/signOutThunks';
import { selectIsPickingMedia } from '../../media/queue/uploadsSlice';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { form, saveProfile, isSaving } = useProfileForm();
  const isPickingMedia = useAppSelector(selectIsPickingMedia);

  return (
    <Screen glow="accent">
      <FormScrollView>
        <View style={styles.header}>
          <KnurlMark size={36} />
          <Button
            label="Sign out"
            variant="secondary"
            size="small"
            onPress={() => dispatch(signOut())}
          />
        </View>
        <ScreenIntroduction title="Set up your profile">
          This is how other lifters find you. Your training stays private until you share it.
        </ScreenIntroduction>
        <ProfileFields form={form} />
      </FormScrollView>
      <ScreenFooter>
        <Button
          label="Save"
          isDisabled={isPickingMedia}
          isLoading={isSaving}
          onPress={saveProfile}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
  },
});

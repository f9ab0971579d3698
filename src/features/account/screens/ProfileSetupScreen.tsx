import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormScrollView } from '../../../components/FormScrollView';
import { KnurlMark } from '../../../components/KnurlMark';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { signOut } from '../../auth/signOutThunks';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { form, saveProfile, isSaving } = useProfileForm();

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
        <View style={styles.introduction}>
          <AppText role="heading" variant="largeTitle">
            Set up your profile
          </AppText>
          <AppText tone="secondary">
            This is how other lifters find you. Your training stays private until you share it.
          </AppText>
        </View>
        <ProfileFields form={form} />
      </FormScrollView>
      <ScreenFooter>
        <Button label="Save" isLoading={isSaving} onPress={saveProfile} />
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
  introduction: { gap: spacing.xs, marginBottom: spacing.sm },
});

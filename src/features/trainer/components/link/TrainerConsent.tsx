import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrainerProfile } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { FieldMessage } from '../../../../components/FieldMessage';
import { FormScrollView } from '../../../../components/FormScrollView';
import { ScreenFooter } from '../../../../components/ScreenFooter';
import { useAsyncAction } from '../../../../components/useAsyncAction';
import { spacing } from '../../../../theme';
import { ProfileHeader } from '../../../profile/components/ProfileHeader';
import { getInviteErrorMessage } from '../../inviteCode';
import { useJoinTrainerMutation } from '../../linkEndpoints';
import { TrainerAccessList } from './TrainerAccessList';

interface TrainerConsentProps {
  code: string;
  /** The trainer who issued `code`. */
  trainer: TrainerProfile;
  onJoined: () => void;
  onDecline: () => void;
}

export function TrainerConsent({
  code,
  trainer,
  onJoined,
  onDecline,
}: TrainerConsentProps): ReactElement {
  const [joinTrainer, { error }] = useJoinTrainerMutation();
  const [acceptInvite, isJoining] = useAsyncAction(async () => {
    const result = await joinTrainer(code);
    if (result.data) onJoined();
  });

  return (
    <>
      <FormScrollView>
        <ProfileHeader user={trainer.user} trainerBio={trainer.bio} />
        <TrainerAccessList />
      </FormScrollView>
      <ScreenFooter>
        {error ? (
          <FieldMessage error={getInviteErrorMessage(error)} />
        ) : (
          <AppText variant="caption" tone="secondary" align="center">
            Either of you can end the link at any time.
          </AppText>
        )}
        <View style={styles.actions}>
          <Button label="Not now" variant="secondary" onPress={onDecline} style={styles.action} />
          <Button
            label="Accept and join"
            isLoading={isJoining}
            onPress={acceptInvite}
            style={styles.action}
          />
        </View>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});

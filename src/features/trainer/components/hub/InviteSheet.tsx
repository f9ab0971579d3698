import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TrainerInvite } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { useServices } from '../../../../services/ServicesContext';
import { spacing } from '../../../../theme';
import { useInviteActions } from '../../hooks/useInviteActions';
import { formatInviteLifetime } from '../../inviteCode';
import { InviteCodeText } from './InviteCodeText';

interface InviteSheetProps {
  invite: TrainerInvite;
  onClose: () => void;
}

export function InviteSheet({ invite, onClose }: InviteSheetProps): ReactElement {
  const { getCurrentTime } = useServices();
  const { shareInvite } = useInviteActions(invite);
  return (
    <BottomSheet
      title="Invite a client"
      onClose={onClose}
      footer={<Button label="Share invite" icon="share-outline" onPress={shareInvite} />}
    >
      <Card variant="dashed" style={styles.card}>
        <InviteCodeText code={invite.code} variant="largeTitle" />
        <AppText variant="label" tone="secondary" align="center">
          For one client · expires in {formatInviteLifetime(invite, getCurrentTime())}
        </AppText>
      </Card>
      <AppText variant="label" tone="secondary">
        Your client opens the link, or enters the code in Settings under Join a trainer. They appear
        in your hub as soon as they accept.
      </AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
});

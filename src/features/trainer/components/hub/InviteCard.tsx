import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrainerInvite } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { IconButton } from '../../../../components/IconButton';
import { useServices } from '../../../../services/ServicesContext';
import { spacing } from '../../../../theme';
import { useInviteActions } from '../../hooks/useInviteActions';
import { formatInviteCode, formatInviteLifetime } from '../../inviteCode';
import { InviteCodeText } from './InviteCodeText';

interface InviteCardProps {
  invite: TrainerInvite;
}

export function InviteCard({ invite }: InviteCardProps): ReactElement {
  const { getCurrentTime } = useServices();
  const { shareInvite, revokeInvite } = useInviteActions(invite);
  const codeText = formatInviteCode(invite.code);
  return (
    <Card variant="dashed" style={styles.card}>
      <View style={styles.text}>
        <InviteCodeText code={invite.code} variant="title" />
        <AppText variant="caption" tone="secondary">
          Invite code · expires in {formatInviteLifetime(invite, getCurrentTime())}
        </AppText>
      </View>
      <IconButton
        icon="trash-outline"
        variant="plain"
        label={`Revoke ${codeText}`}
        onPress={revokeInvite}
      />
      <IconButton icon="share-outline" label={`Share ${codeText}`} onPress={shareInvite} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  text: { flex: 1 },
});

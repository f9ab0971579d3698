import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { WeekStrip } from '../../../../components/WeekStrip';
import { sizes, spacing } from '../../../../theme';
import { UserAvatar } from '../../../media/components/UserAvatar';
import { formatLastSession, type ClientStatus } from '../../clientStatus';
import { ClientStatusLabels } from '../ClientStatusLabels';

interface ClientCardProps {
  status: ClientStatus;
}

export const ClientCard = memo(function ClientCard({ status }: ClientCardProps): ReactElement {
  const navigation = useNavigation();
  const { user } = status.summary;
  return (
    <Card
      onPress={() => navigation.navigate('ClientDetail', { clientId: user.id })}
      style={styles.card}
    >
      <View style={styles.identity}>
        <UserAvatar user={user} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{user.displayName}</AppText>
          <AppText variant="caption" tone="secondary">
            {formatLastSession(status)}
          </AppText>
          <ClientStatusLabels status={status} />
        </View>
        <Icon name="chevron-forward" tone="secondary" size={sizes.iconSmall} />
      </View>
      <WeekStrip {...status.week} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});

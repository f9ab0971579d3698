import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClientSummary } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { SettingsCard } from '../../../../components/SettingsCard';
import { SettingsRow } from '../../../../components/SettingsRow';
import { WeekStrip } from '../../../../components/WeekStrip';
import { formatQuantity } from '../../../../domain/numbers';
import { useServices } from '../../../../services/ServicesContext';
import { spacing } from '../../../../theme';
import { UserAvatar } from '../../../media/components/UserAvatar';
import { formatLastSession, getClientStatus, type ClientStatus } from '../../clientStatus';
import { ClientStatusLabels } from '../ClientStatusLabels';

interface ClientWeekCardProps {
  summary: ClientSummary;
  onOpenSession: (sessionId: string) => void;
}

function formatWeekTitle({ week, targetDayCount }: ClientStatus): string {
  if (targetDayCount === 0) return 'Nothing planned this week';
  return `${week.doneWeekdays.length} of ${formatQuantity(targetDayCount, 'day')} this week`;
}

export function ClientWeekCard({ summary, onOpenSession }: ClientWeekCardProps): ReactElement {
  const { getCurrentTime } = useServices();
  const status = getClientStatus(summary, getCurrentTime());
  const [lastSession] = summary.recentSessions;
  return (
    <SettingsCard>
      <View style={styles.week}>
        <View style={styles.summary}>
          <UserAvatar user={summary.user} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{formatWeekTitle(status)}</AppText>
            <ClientStatusLabels status={status} />
          </View>
        </View>
        <WeekStrip {...status.week} />
      </View>
      {lastSession && (
        <SettingsRow
          label="Last session"
          description={formatLastSession(status)}
          onPress={() => onOpenSession(lastSession.id)}
        />
      )}
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.md, paddingVertical: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});

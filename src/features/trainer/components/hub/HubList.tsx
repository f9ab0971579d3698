import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrainerHub, TrainerInvite } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { EmptyState } from '../../../../components/EmptyState';
import { PagedList } from '../../../../components/PagedList';
import { StatRow, type Stat } from '../../../../components/StatRow';
import { useServices } from '../../../../services/ServicesContext';
import { spacing } from '../../../../theme';
import { createCountStat } from '../../../profile/profileStats';
import { listClientStatuses, type ClientStatus } from '../../clientStatus';
import type { RefreshProps } from '../../hooks/useQueryRefresh';
import { ClientCard } from './ClientCard';
import { InviteCard } from './InviteCard';

interface HubListProps extends RefreshProps {
  hub: TrainerHub;
  onInvite: () => void;
}

export function HubList({ hub, onInvite, ...refreshProps }: HubListProps): ReactElement {
  const { getCurrentTime } = useServices();
  const currentMinuteMs = startOfMinute(getCurrentTime()).getTime();
  const statuses = useMemo(
    () => listClientStatuses(hub.clients, new Date(currentMinuteMs)),
    [hub.clients, currentMinuteMs],
  );

  return (
    <PagedList<ClientStatus | TrainerInvite>
      {...refreshProps}
      data={[...statuses, ...hub.invites]}
      keyExtractor={(row) => ('code' in row ? `invite:${row.id}` : row.summary.user.id)}
      renderItem={({ item }) =>
        'code' in item ? <InviteCard invite={item} /> : <ClientCard status={item} />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText role="heading" variant="largeTitle">
            Trainer hub
          </AppText>
          {statuses.length > 0 && <StatRow stats={createHubStats(statuses)} />}
          {statuses.length === 0 && hub.invites.length > 0 && (
            <AppText tone="secondary">
              No clients yet. Each one appears here when they accept an invite.
            </AppText>
          )}
        </View>
      }
      emptyState={
        <EmptyState
          illustration="people"
          title="No clients yet"
          message="Send an invite code. Once it’s accepted, you see that client’s week here."
          action={{ label: 'Create invite code', onPress: onInvite }}
        />
      }
    />
  );
}

function createHubStats(statuses: readonly ClientStatus[]): Stat[] {
  function sumCounts(getCount: (status: ClientStatus) => number): number {
    return statuses.reduce((sum, status) => sum + getCount(status), 0);
  }

  const doneDayCount = sumCounts((status) => status.week.doneWeekdays.length);
  const targetDayCount = sumCounts((status) => status.targetDayCount);
  const personalBestCount = sumCounts((status) => status.personalBestExerciseNames.length);
  return [
    createCountStat(statuses.length, 'Client', 'Clients'),
    { label: 'Done this week', value: `${doneDayCount} of ${targetDayCount}` },
    createCountStat(personalBestCount, 'New record', 'New records'),
  ];
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});

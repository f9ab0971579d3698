import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { ClientSummary } from '../../../api/generated';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { IconButton } from '../../../components/IconButton';
import { useActionMenu } from '../../../components/OverlayProvider';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenToolbar } from '../../../components/ScreenToolbar';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { DetailSkeleton } from '../../../components/Skeleton';
import type { RootScreenProps } from '../../../navigation/types';
import { useGetClientQuery } from '../clientEndpoints';
import { ClientBodyWeights } from '../components/client/ClientBodyWeights';
import { ClientGraphs } from '../components/client/ClientGraphs';
import { ClientPlan } from '../components/client/ClientPlan';
import { ClientSessions } from '../components/client/ClientSessions';
import { QueryFallback } from '../components/QueryFallback';
import { useEndLink } from '../hooks/useEndLink';
import { useQueryRefresh } from '../hooks/useQueryRefresh';

const SECTIONS = [
  { value: 'plan', label: 'Plan' },
  { value: 'history', label: 'History' },
  { value: 'graphs', label: 'Graphs' },
  { value: 'bodyWeight', label: 'Weight' },
] as const;

type Section = (typeof SECTIONS)[number]['value'];

interface ClientMenuButtonProps {
  summary: ClientSummary;
}

export function ClientDetailScreen({ route }: RootScreenProps<'ClientDetail'>): ReactElement {
  const { clientId } = route.params;
  const query = useGetClientQuery({ clientId });
  const refreshProps = useQueryRefresh(query);
  const [section, setSection] = useState<Section>('plan');
  const client = query.currentData;

  if (!client) {
    return (
      <Screen>
        <ScreenHeader />
        <QueryFallback query={query} subject="this client" skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={client.summary.user.displayName}
        actions={<ClientMenuButton summary={client.summary} />}
      />
      <ConnectionBanner isPinned hasFailedRequest={query.isError} />
      <ScreenToolbar>
        <SegmentedControl
          label="Section"
          options={SECTIONS}
          value={section}
          onChange={setSection}
        />
      </ScreenToolbar>
      {section === 'plan' && <ClientPlan client={client} {...refreshProps} />}
      {section === 'history' && <ClientSessions clientId={clientId} />}
      {section === 'graphs' && <ClientGraphs clientId={clientId} />}
      {section === 'bodyWeight' && <ClientBodyWeights clientId={clientId} />}
    </Screen>
  );
}

function ClientMenuButton({ summary: { linkId, user } }: ClientMenuButtonProps): ReactElement {
  const navigation = useNavigation();
  const showActionMenu = useActionMenu();
  const [endLink] = useEndLink('trainer');

  function showOptions(): void {
    showActionMenu({
      title: user.displayName,
      actions: [
        {
          label: 'View profile',
          icon: 'person-outline',
          onPress: () => navigation.navigate('UserProfile', { userId: user.id }),
        },
        {
          label: 'End link',
          icon: 'unlink-outline',
          isDestructive: true,
          onPress: () => endLink(linkId, user),
        },
      ],
    });
  }

  return <IconButton icon="ellipsis-horizontal" label="Client options" onPress={showOptions} />;
}

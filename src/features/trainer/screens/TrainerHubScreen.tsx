import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { hasErrorCode } from '../../../api/ApiError';
import type { TrainerInvite } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/OverlayProvider';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { DetailSkeleton } from '../../../components/Skeleton';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppSelector } from '../../../store/hooks';
import { selectAccount } from '../../account/accountSlice';
import { HubList } from '../components/hub/HubList';
import { InviteSheet } from '../components/hub/InviteSheet';
import { TrainerIntroduction } from '../components/hub/TrainerIntroduction';
import { QueryFallback } from '../components/QueryFallback';
import { useQueryRefresh } from '../hooks/useQueryRefresh';
import { useCreateInviteMutation, useGetTrainerHubQuery } from '../linkEndpoints';

export function TrainerHubScreen(): ReactElement {
  const { isTrainer } = useAppSelector(selectAccount);
  return isTrainer ? <TrainerHub /> : <TrainerIntroduction />;
}

function TrainerHub(): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const query = useGetTrainerHubQuery();
  const refreshProps = useQueryRefresh(query);
  const [createInvite] = useCreateInviteMutation();
  const [newInvite, setNewInvite] = useState<TrainerInvite | null>(null);
  const hub = query.currentData;

  const [inviteClient, isInviting] = useAsyncAction(async () => {
    try {
      setNewInvite(await createInvite().unwrap());
    } catch (error) {
      if (!hasErrorCode(error, 'validation_failed')) throw error;
      showToast({
        message: 'You have too many open invite codes. Revoke one first.',
        tone: 'error',
      });
    }
  });

  return (
    <Screen>
      <ScreenHeader
        actions={
          <>
            <IconButton
              icon="settings-outline"
              label="Trainer settings"
              onPress={() => navigation.navigate('TrainerMode')}
            />
            <Button
              label="Invite"
              aria-label="Invite client"
              icon="add"
              size="medium"
              isLoading={isInviting}
              onPress={inviteClient}
            />
          </>
        }
      />
      {hub ? (
        <>
          <ConnectionBanner isPinned hasFailedRequest={query.isError} />
          <HubList hub={hub} onInvite={inviteClient} {...refreshProps} />
        </>
      ) : (
        <QueryFallback query={query} subject="your clients" skeleton={<DetailSkeleton />} />
      )}
      {hub && hub.clients.length > 0 && (
        <ScreenFooter>
          <Button
            label="Assign workout"
            icon="barbell-outline"
            variant="secondary"
            onPress={() => navigation.navigate('AssignWorkout', {})}
          />
        </ScreenFooter>
      )}
      {newInvite && <InviteSheet invite={newInvite} onClose={() => setNewInvite(null)} />}
    </Screen>
  );
}

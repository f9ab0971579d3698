import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Session } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { DetailSkeleton } from '../../../components/Skeleton';
import { detectSessionPersonalBests } from '../../../domain/personalBests';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectRecordData } from '../../../sync/selectors';
import { selectExerciseHistory } from '../../exercises/historySelectors';
import { RecordSyncLabel } from '../../syncStatus/components/RecordSyncLabel';
import { HistoryGuard } from '../components/HistoryGuard';
import { SessionContent } from '../components/SessionContent';
import { useOwnHistoryProps } from '../hooks/useOwnHistoryProps';
import { useSessionDeletion } from '../hooks/useSessionDeletion';

interface SessionProps {
  session: Session;
}

export function SessionDetailScreen({
  route,
  navigation,
}: RootScreenProps<'SessionDetail'>): ReactElement {
  const { sessionId } = route.params;
  const session = useAppSelector((state) => selectRecordData(state, 'session', sessionId));
  return (
    <Screen glow="accent">
      <ScreenHeader actions={session && <HeaderActions session={session} />} />
      <HistoryGuard skeleton={<DetailSkeleton />}>
        {session ? (
          <OwnSession session={session} />
        ) : (
          <EmptyState
            illustration="history"
            title="Session not found"
            message="It may have been deleted on this or another device."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        )}
      </HistoryGuard>
    </Screen>
  );
}

function HeaderActions({ session }: SessionProps): ReactElement {
  const navigation = useNavigation();
  const deleteSession = useSessionDeletion(session);
  return (
    <>
      <IconButton icon="trash-outline" label="Delete session" onPress={deleteSession} />
      <IconButton
        icon="share-outline"
        label="Share session"
        onPress={() => navigation.navigate('ShareSession', { sessionId: session.id })}
      />
    </>
  );
}

function OwnSession({ session }: SessionProps): ReactElement {
  const navigation = useNavigation();
  const viewProps = useOwnHistoryProps();
  const history = useAppSelector(selectExerciseHistory);
  const personalBests = useMemo(
    () => detectSessionPersonalBests(session, history, viewProps.exercisesById),
    [session, history, viewProps.exercisesById],
  );
  const openExercise = useCallback(
    (exerciseId: string) => navigation.navigate('ExerciseProgress', { exerciseId }),
    [navigation],
  );

  return (
    <>
      <SessionContent
        {...viewProps}
        session={session}
        personalBests={personalBests}
        onOpenExercise={openExercise}
      >
        <RecordSyncLabel kind="session" id={session.id} />
      </SessionContent>
      <ScreenFooter direction="row">
        <Button
          label="Edit"
          icon="create-outline"
          variant="secondary"
          onPress={() => navigation.navigate('SessionEditor', { sessionId: session.id })}
          style={styles.action}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});

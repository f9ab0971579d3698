import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Session } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { DetailSkeleton } from '../../../components/Skeleton';
import { listFirstTimeExerciseIds } from '../../../domain/firstTimeExercises';
import { detectSessionPersonalBests } from '../../../domain/personalBests';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectRecordData } from '../../../sync/selectors';
import { selectExerciseHistory } from '../../exercises/historySelectors';
import { useStartSession } from '../../sessions/hooks/useStartSession';
import { MissingSessionScreen } from '../../sessions/screens/MissingSessionScreen';
import { RecordSyncLabel } from '../../syncStatus/components/RecordSyncLabel';
import { FeedbackList } from '../../trainer/components/feedback/FeedbackList';
import { HistoryGuard } from '../components/HistoryGuard';
import { SessionContent } from '../components/SessionContent';
import { useOwnHistoryProps } from '../hooks/useOwnHistoryProps';
import { useSessionDeletion } from '../hooks/useSessionDeletion';

interface SessionProps {
  session: Session;
}

export function SessionDetailScreen({ route }: RootScreenProps<'SessionDetail'>): ReactElement {
  const { sessionId } = route.params;
  const session = useAppSelector((state) => selectRecordData(state, 'session', sessionId));
  if (!session) {
    return <MissingSessionScreen />;
  }
  return (
    <Screen glow="accent">
      <ScreenHeader actions={<HeaderActions session={session} />} />
      <HistoryGuard skeleton={<DetailSkeleton />}>
        <OwnSession session={session} />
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
  const { repeatSession } = useStartSession();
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
        firstTimeExerciseIds={listFirstTimeExerciseIds(session, history)}
        onOpenExercise={openExercise}
      >
        <RecordSyncLabel kind="session" id={session.id} />
        <FeedbackList sessionId={session.id} />
      </SessionContent>
      <ScreenFooter direction="row">
        <Button
          label="Edit"
          icon="create-outline"
          variant="secondary"
          onPress={() => navigation.navigate('SessionEditor', { sessionId: session.id })}
          style={styles.action}
        />
        <Button
          label="Repeat"
          icon="repeat"
          onPress={() => repeatSession(session)}
          style={styles.action}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});

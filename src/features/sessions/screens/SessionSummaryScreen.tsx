import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Session } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { SectionHeader } from '../../../components/SectionHeader';
import { calculateSessionTotals } from '../../../domain/totals';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectRecordData, selectSessions } from '../../../sync/selectors';
import { spacing } from '../../../theme';
import { selectWeightUnit } from '../../account/accountSlice';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { selectExerciseHistory } from '../../exercises/historySelectors';
import { MuscleBreakdown } from '../../history/components/MuscleBreakdown';
import { PersonalBestList } from '../../history/components/PersonalBestList';
import { SessionExerciseList } from '../../history/components/SessionExerciseList';
import { SessionStats } from '../../history/components/SessionStats';
import { RecordSyncLabel } from '../../syncStatus/components/RecordSyncLabel';
import { calculateAchievements } from '../summary/achievements';
import { SummaryHeadline } from '../summary/SummaryHeadline';
import { WorkoutOffer } from '../summary/WorkoutOffer';
import { MissingSessionScreen } from './MissingSessionScreen';

interface SessionSummaryProps {
  session: Session;
}

export function SessionSummaryScreen({ route }: RootScreenProps<'SessionSummary'>): ReactElement {
  const session = useAppSelector((state) =>
    selectRecordData(state, 'session', route.params.sessionId),
  );
  return session ? <SessionSummary session={session} /> : <MissingSessionScreen />;
}

function SessionSummary({ session }: SessionSummaryProps): ReactElement {
  const navigation = useNavigation();
  const unit = useAppSelector(selectWeightUnit);
  const exercisesById = useAppSelector(selectExercisesById);
  const sessions = useAppSelector(selectSessions);
  const history = useAppSelector(selectExerciseHistory);
  const achievements = useMemo(
    () => calculateAchievements(session, sessions, history, exercisesById),
    [session, sessions, history, exercisesById],
  );

  const { id: sessionId, exercises, personalBests } = session;
  const { firstTimeExerciseIds } = achievements;
  const hasBestsOrFirstTimes = personalBests.length > 0 || firstTimeExerciseIds.length > 0;

  return (
    <Screen glow={hasBestsOrFirstTimes ? 'accent' : 'streak'}>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <SummaryHeadline session={session} achievements={achievements} unit={unit} />
          <View style={styles.syncLabel}>
            <RecordSyncLabel kind="session" id={sessionId} />
          </View>
        </View>
        <SessionStats totals={calculateSessionTotals(session, exercisesById)} unit={unit} />
        <WorkoutOffer session={session} />
        {hasBestsOrFirstTimes && <SectionHeader title="Records" />}
        <PersonalBestList
          personalBests={personalBests}
          firstTimeExerciseIds={firstTimeExerciseIds}
          exercisesById={exercisesById}
          unit={unit}
        />
        <MuscleBreakdown exercises={exercises} exercisesById={exercisesById} />
        <SectionHeader
          title="Exercises"
          action={{
            label: 'Edit',
            icon: 'create-outline',
            onPress: () => navigation.navigate('SessionEditor', { sessionId }),
          }}
        />
        <SessionExerciseList
          exercises={exercises}
          exercisesById={exercisesById}
          personalBests={personalBests}
          unit={unit}
        />
      </ScrollView>
      <ScreenFooter direction="row">
        <Button
          label="Done"
          variant="secondary"
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs'))}
          style={styles.action}
        />
        <Button
          label="Share"
          onPress={() => navigation.navigate('ShareSession', { sessionId })}
          style={styles.action}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  syncLabel: { minHeight: spacing.sm, alignSelf: 'center' },
  action: { flexGrow: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PersonalBest, Session } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { PagedList } from '../../../components/PagedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { getTitleVariant } from '../../../components/titleVariant';
import { calculateSessionTotals } from '../../../domain/totals';
import { spacing } from '../../../theme';
import { formatSessionStart } from '../historyText';
import type { HistoryViewProps } from '../historyViewProps';
import { MuscleBreakdown } from './MuscleBreakdown';
import { PersonalBestList } from './PersonalBestList';
import { SessionExerciseCard } from './SessionExerciseCard';
import { SessionStats } from './SessionStats';

interface SessionContentProps extends Omit<HistoryViewProps, 'onOpenSession'> {
  session: Session;
  personalBests: readonly PersonalBest[];
  firstTimeExerciseIds?: readonly string[];
  onOpenExercise?: (exerciseId: string) => void;
  /** Content below the title, such as a sync label. */
  children?: ReactNode;
}

/** A whole session as one scrolling list. */
export function SessionContent({
  session,
  personalBests,
  firstTimeExerciseIds = [],
  exercisesById,
  unit,
  today,
  onOpenExercise,
  isRefreshing,
  onRefresh,
  children,
}: SessionContentProps): ReactElement {
  const header = (
    <View style={styles.header}>
      <View>
        <AppText role="heading" variant={getTitleVariant(session.title, 'largeTitle')}>
          {session.title}
        </AppText>
        <AppText variant="label" tone="secondary">
          {formatSessionStart(session, today)}
        </AppText>
        {children}
      </View>
      {session.note ? <AppText>{session.note}</AppText> : null}
      <SessionStats totals={calculateSessionTotals(session, exercisesById)} unit={unit} />
      <MuscleBreakdown exercises={session.exercises} exercisesById={exercisesById} />
      {personalBests.length + firstTimeExerciseIds.length > 0 && <SectionHeader title="Records" />}
      <PersonalBestList
        personalBests={personalBests}
        firstTimeExerciseIds={firstTimeExerciseIds}
        exercisesById={exercisesById}
        unit={unit}
      />
      <SectionHeader title="Exercises" />
    </View>
  );

  return (
    <PagedList
      data={session.exercises}
      renderItem={({ item }) => (
        <SessionExerciseCard
          sessionExercise={item}
          exercise={exercisesById.get(item.exerciseId)}
          unit={unit}
          personalBests={personalBests}
          onOpenExercise={onOpenExercise}
        />
      )}
      ListHeaderComponent={header}
      emptyState={null}
      isRefreshing={isRefreshing}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});

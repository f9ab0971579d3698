import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExerciseSummary } from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { findAllTimeBests } from '../../../domain/allTimeBests';
import type { ExerciseHistory } from '../../../domain/exerciseHistory';
import { formatQuantity } from '../../../domain/numbers';
import { spacing } from '../../../theme';
import type { HistoryViewProps } from '../../history/historyViewProps';
import { AllTimeBestList } from './AllTimeBestList';
import { ExerciseGraph, type RangeSelectionProps } from './ExerciseGraph';
import { ExerciseSessionRow } from './ExerciseSessionRow';

interface ExerciseProgressListProps
  extends Omit<HistoryViewProps, 'exercisesById'>, RangeSelectionProps {
  exercise: ExerciseSummary;
  history: ExerciseHistory;
  /** Content above the graph. */
  children?: ReactNode;
}

/** The graph, personal bests and sessions of one exercise as one scrolling list. */
export function ExerciseProgressList({
  exercise,
  history,
  unit,
  today,
  onOpenSession,
  isRefreshing,
  onRefresh,
  initialRange,
  onRangeChange,
  children,
}: ExerciseProgressListProps): ReactElement {
  const { id, measurementType } = exercise;
  const entries = useMemo(() => history.get(id) ?? [], [history, id]);
  const bests = useMemo(
    () => findAllTimeBests(entries, measurementType),
    [entries, measurementType],
  );
  const displayProps = { measurementType, unit, today };

  return (
    <PagedList
      data={entries}
      keyExtractor={({ session }) => session.id}
      renderItem={({ item, index }) => (
        <ExerciseSessionRow
          entry={item}
          metric={bests.metric}
          isFirstTime={index === entries.length - 1}
          onOpenSession={onOpenSession}
          {...displayProps}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {entries.length > 0 && (
            <>
              <ExerciseGraph
                entries={entries}
                initialRange={initialRange}
                onRangeChange={onRangeChange}
                {...displayProps}
              />
              <AllTimeBestList bests={bests} onOpenSession={onOpenSession} {...displayProps} />
              <SectionHeader title="Sessions" detail={formatQuantity(entries.length, 'session')} />
            </>
          )}
        </View>
      }
      emptyState={
        <EmptyState
          illustration="progress"
          title="No history"
          message={`The graph starts with the first logged set of ${exercise.name}.`}
        />
      }
      isRefreshing={isRefreshing}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
});

import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '../../../../components/EmptyState';
import { buildExerciseHistory } from '../../../../domain/exerciseHistory';
import { ExerciseProgressBrowser } from '../../../progress/components/ExerciseProgressBrowser';
import { ProgressSkeleton } from '../../../progress/components/ProgressSkeleton';
import { useGetClientProgressQuery } from '../../clientEndpoints';
import { useClientHistoryProps } from '../../hooks/useClientHistoryProps';
import { useQueryRefresh } from '../../hooks/useQueryRefresh';
import { QueryFallback } from '../QueryFallback';

const FALLBACK_PROPS = { subject: 'these graphs', skeleton: <ProgressSkeleton /> };

interface ClientGraphsProps {
  clientId: string;
}

/** Loads the latest sessions of each exercise for the picker, and all of the selected exercise. */
export function ClientGraphs({ clientId }: ClientGraphsProps): ReactElement {
  const [selectedExerciseId, setSelectedExerciseId] = useState<string | null>(null);
  const overviewQuery = useGetClientProgressQuery({ clientId });
  const overview = overviewQuery.currentData;
  const recentHistory = useMemo(() => buildExerciseHistory(overview?.sessions ?? []), [overview]);

  const [latestExerciseId] = recentHistory.keys();
  const hasSelection = selectedExerciseId !== null && recentHistory.has(selectedExerciseId);
  const exerciseId = hasSelection ? selectedExerciseId : latestExerciseId;
  const exerciseQuery = useGetClientProgressQuery(
    exerciseId ? { clientId, exerciseId } : skipToken,
  );
  const exerciseSessions = exerciseQuery.currentData?.sessions;
  const history = useMemo(
    () => new Map([...recentHistory, ...buildExerciseHistory(exerciseSessions ?? [])]),
    [recentHistory, exerciseSessions],
  );
  const viewProps = useClientHistoryProps(clientId, overview?.exercises);
  const refreshProps = useQueryRefresh(exerciseQuery);

  if (!overview) {
    return <QueryFallback query={overviewQuery} {...FALLBACK_PROPS} />;
  }
  if (exerciseId === undefined) {
    return (
      <EmptyState
        illustration="progress"
        title="No graphs yet"
        message="Each exercise gets a graph as soon as this client logs a set of it."
      />
    );
  }
  if (exerciseSessions === undefined) {
    return <QueryFallback query={exerciseQuery} {...FALLBACK_PROPS} />;
  }
  return (
    <ExerciseProgressBrowser
      {...viewProps}
      {...refreshProps}
      history={history}
      selectedExerciseId={exerciseId}
      onSelectExercise={setSelectedExerciseId}
    />
  );
}

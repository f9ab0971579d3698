import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import type { ExerciseSummary } from '../../../api/generated';
import { useToday } from '../../../services/useToday';
import { useAppSelector } from '../../../store/hooks';
import { selectWeightUnit } from '../../account/accountSlice';
import type { HistoryViewProps } from '../../history/historyViewProps';
import { indexClientExercises } from '../clientExercises';

/** Connects a history view to a client's exercises and sessions. Weights use the trainer's unit. */
export function useClientHistoryProps(
  clientId: string,
  exercises: readonly ExerciseSummary[] | undefined,
): HistoryViewProps {
  const navigation = useNavigation();
  return {
    unit: useAppSelector(selectWeightUnit),
    today: useToday(),
    exercisesById: useMemo(() => indexClientExercises(exercises ?? []), [exercises]),
    onOpenSession: useCallback(
      (sessionId: string) => navigation.navigate('ClientSession', { clientId, sessionId }),
      [navigation, clientId],
    ),
  };
}

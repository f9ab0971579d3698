import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useToday } from '../../../services/useToday';
import { useAppSelector } from '../../../store/hooks';
import { selectWeightUnit } from '../../account/accountSlice';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { useManualSync } from '../../syncStatus/hooks/useManualSync';
import type { HistoryViewProps } from '../historyViewProps';

/** Connects a history view to the signed-in user's store and to navigation. */
export function useOwnHistoryProps(): HistoryViewProps {
  const navigation = useNavigation();
  const exercisesById = useAppSelector(selectExercisesById);
  const unit = useAppSelector(selectWeightUnit);
  const today = useToday();
  const { startSync, isSyncing } = useManualSync();
  const onOpenSession = useCallback(
    (sessionId: string) => navigation.navigate('SessionDetail', { sessionId }),
    [navigation],
  );
  return {
    exercisesById,
    unit,
    today,
    onOpenSession,
    isRefreshing: isSyncing,
    onRefresh: startSync,
  };
}

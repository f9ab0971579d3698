import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ClientSummary, Workout } from '../../../api/generated';
import { useToast } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { useIdempotencyKey } from '../../../components/useIdempotencyKey';
import { formatQuantity } from '../../../domain/numbers';
import type { RootRoutes } from '../../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectRecordData } from '../../../sync/selectors';
import { assignWorkout, toAssignmentContent } from '../assignmentThunks';

interface AssignmentForm {
  workout: Workout | undefined;
  /** The workout's own weekdays, until the trainer changes them. */
  weekdays: number[];
  setWeekdays: (weekdays: number[]) => void;
  /** Excludes a selected user whose link has ended since. */
  clientIds: string[];
  setClientIds: (clientIds: string[]) => void;
  submitAssignment: () => void;
  isSubmitting: boolean;
}

export function useAssignmentForm(
  { clientId, workoutId = '' }: RootRoutes['AssignWorkout'],
  clients: readonly ClientSummary[],
): AssignmentForm {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { getKey } = useIdempotencyKey();
  const workout = useAppSelector((state) => selectRecordData(state, 'workout', workoutId));
  const [editedWeekdays, setWeekdays] = useState<number[] | null>(null);
  const [editedClientIds, setClientIds] = useState<string[] | null>(null);
  const markAsSaved = useDiscardConfirmation(editedWeekdays !== null || editedClientIds !== null);

  const weekdays = editedWeekdays ?? workout?.scheduledWeekdays ?? [];
  const clientIds = clients
    .map(({ user }) => user.id)
    .filter((id) => editedClientIds?.includes(id) ?? id === clientId);

  const [submitAssignment, isSubmitting] = useAsyncAction(async () => {
    if (workout === undefined) return;
    const content = toAssignmentContent({ ...workout, scheduledWeekdays: weekdays });
    await dispatch(assignWorkout({ idempotencyKey: getKey(content), clientIds, content }));
    showToast({
      message: `${workout.title} assigned to ${formatQuantity(clientIds.length, 'client')}`,
      tone: 'success',
    });
    markAsSaved();
    if (navigation.isFocused()) navigation.goBack();
  });

  return {
    workout,
    weekdays,
    setWeekdays,
    clientIds,
    setClientIds,
    submitAssignment,
    isSubmitting,
  };
}

import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import type { Workout } from '../../../api/generated';
import { useToast } from '../../../components/OverlayProvider';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectLocalRecord } from '../../../sync/selectors';
import { saveWorkoutCopy, selectWorkoutCopy, type CopySource } from '../workoutCopies';

interface WorkoutCopyOptions {
  source: CopySource;
  /** The copy that the server reported with the source. */
  savedCopyId: string | null;
}

interface WorkoutCopy {
  /** Optimistic: it is true while the request runs. */
  isSaved: boolean;
  /** Resolves to the new or existing copy. A failure shows a toast and resolves to null. */
  saveCopy: () => Promise<Workout | null>;
}

export function useWorkoutCopy({ source, savedCopyId }: WorkoutCopyOptions): WorkoutCopy {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { haptics } = useServices();
  const [isSaving, setIsSaving] = useState(false);
  const [createdCopyId, setCreatedCopyId] = useState<string | null>(null);
  const localCopy = useAppSelector((state) =>
    selectWorkoutCopy(state, source, createdCopyId ?? savedCopyId),
  );
  const isCopyAwaitingPull = useAppSelector(
    (state) => savedCopyId !== null && !selectLocalRecord(state, 'workout', savedCopyId),
  );

  async function saveCopy(): Promise<Workout | null> {
    if (localCopy) {
      return localCopy;
    }
    haptics.playSelection();
    setIsSaving(true);
    try {
      const copy = await dispatch(saveWorkoutCopy(source));
      setCreatedCopyId(copy.id);
      showToast({ message: 'Added to your Library', tone: 'success' });
      return copy;
    } catch (error) {
      showToast({ message: `Workout not saved. ${getErrorMessage(error)}`, tone: 'error' });
      return null;
    } finally {
      setIsSaving(false);
    }
  }

  return { isSaved: isSaving || isCopyAwaitingPull || localCopy !== undefined, saveCopy };
}

import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useToast } from '../../../components/OverlayProvider';
import type { RootRoutes } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { resolvePickerRequest } from './useExercisePicker';

interface ExerciseSelection {
  selectedIds: string[];
  toggleExercise: (exerciseId: string) => void;
  /** Resolves the picker request with `exerciseIds`, and closes the screen. */
  confirmSelection: (exerciseIds: string[]) => void;
}

export function useExerciseSelection({
  requestId,
  maxCount,
}: RootRoutes['ExercisePicker']): ExerciseSelection {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showToast = useToast();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  // Unmounting covers each way to cancel: the header button, Android back and the iOS swipe.
  useEffect(() => () => resolvePickerRequest(requestId, []), [requestId]);

  const confirmSelection = useCallback(
    (exerciseIds: string[]) => {
      // A second press during the transition would also close the screen below.
      if (navigation.isFocused()) {
        resolvePickerRequest(requestId, exerciseIds);
        navigation.goBack();
      }
    },
    [navigation, requestId],
  );

  const toggleExercise = useCallback(
    (exerciseId: string) => {
      haptics.playSelection();
      if (maxCount === 1) {
        confirmSelection([exerciseId]);
      } else if (selectedIds.includes(exerciseId)) {
        setSelectedIds(selectedIds.filter((id) => id !== exerciseId));
      } else if (selectedIds.length < maxCount) {
        setSelectedIds([...selectedIds, exerciseId]);
      } else {
        showToast({ message: `There’s only room for ${maxCount} more exercises.` });
      }
    },
    [confirmSelection, haptics, maxCount, selectedIds, showToast],
  );

  return { selectedIds, toggleExercise, confirmSelection };
}

import { useNavigation } from '@react-navigation/native';

import type { Workout } from '../../../api/generated';
import type { IconName } from '../../../components/Icon';
import { useConfirmation, useToast } from '../../../components/OverlayProvider';
import type { MenuAction } from '../../../components/overlays/OverlayContext';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { deleteRecord, saveRecord } from '../../../sync/editRecords';
import { createDuplicateTitle, createWorkout } from '../workoutRecords';

type WorkoutAction = MenuAction & { icon: IconName };

/** `share` and `duplicate` are null if the visibility is locked: a duplicate would lose the lock. */
interface WorkoutActions {
  edit: WorkoutAction;
  share: WorkoutAction | null;
  duplicate: WorkoutAction | null;
  remove: WorkoutAction;
}

/** Returns the actions on one of the user's own workouts. All of them work offline. */
export function useWorkoutActions(
  workout: Workout,
  onDeleteConfirmed?: () => void,
): WorkoutActions {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { generateId, getCurrentTime } = useServices();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const routeParams = { workoutId: workout.id };

  const [duplicateWorkout] = useAsyncAction(async () => {
    const data = createWorkout(generateId(), workout.ownerId, getCurrentTime(), {
      title: createDuplicateTitle(workout.title),
      description: workout.description,
      items: workout.items.map((item) => ({ ...item, id: generateId() })),
    });
    await dispatch(saveRecord({ kind: 'workout', data }));
    showToast({
      message: 'Copy added to your Library',
      tone: 'success',
      action: {
        label: 'Edit copy',
        onPress: () => navigation.navigate('WorkoutBuilder', { workoutId: data.id }),
      },
    });
  });

  const [deleteWorkout] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${workout.title}”?`,
      message: 'Its posts will be hidden. Sessions you logged and copies others saved are kept.',
      confirmLabel: 'Delete workout',
      isDestructive: true,
    });
    if (isConfirmed) {
      onDeleteConfirmed?.();
      await dispatch(deleteRecord('workout', workout.id));
      showToast({ message: 'Workout deleted' });
    }
  });

  const share: WorkoutAction = {
    label: 'Share',
    icon: 'share-outline',
    onPress: () => navigation.navigate('ShareWorkout', routeParams),
  };
  const duplicate: WorkoutAction = {
    label: 'Duplicate',
    icon: 'copy-outline',
    onPress: duplicateWorkout,
  };
  return {
    edit: {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => navigation.navigate('WorkoutBuilder', routeParams),
    },
    share: workout.visibilityLocked ? null : share,
    duplicate: workout.visibilityLocked ? null : duplicate,
    remove: { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteWorkout },
  };
}

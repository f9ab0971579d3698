import { useState } from 'react';

import type { Workout, WorkoutItem } from '../../../api/generated';
import type { RootRoutes } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectWorkouts } from '../../../sync/selectors';
import { selectUserId } from '../../account/accountSlice';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { createWorkout, createWorkoutItem } from '../workoutRecords';
import { WORKOUT_TEMPLATES } from '../workoutTemplates';

/**
 * Returns the workout as it was when the Builder opened, so that a pull cannot replace or close
 * the form. Without `workoutId` it is a new workout; with an unknown one it is undefined.
 */
export function useInitialWorkout({
  workoutId,
  templateId,
}: RootRoutes['WorkoutBuilder']): Workout | undefined {
  const { generateId, getCurrentTime } = useServices();
  const userId = useAppSelector(selectUserId);
  const exercisesById = useAppSelector(selectExercisesById);
  const workouts = useAppSelector(selectWorkouts);

  const [workout] = useState(() => {
    if (workoutId !== undefined) {
      return workouts.find(({ id }) => id === workoutId);
    }
    const template = WORKOUT_TEMPLATES.find(({ id }) => id === templateId);
    const items = (template?.items ?? []).flatMap((targets): WorkoutItem[] => {
      const exercise = exercisesById.get(targets.exerciseId);
      return exercise ? [{ ...createWorkoutItem(generateId(), exercise), ...targets }] : [];
    });
    const content = { title: template?.title ?? '', description: template?.description, items };
    return createWorkout(generateId(), userId, getCurrentTime(), content);
  });
  return workout;
}

import { useState, type ReactElement } from 'react';

import type { RootScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { saveRecord } from '../../../sync/editRecords';
import { selectUserId } from '../../account/accountSlice';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { WorkoutForm } from '../../workouts/components/builder/WorkoutForm';
import { createWorkout } from '../../workouts/workoutRecords';

/** Saves a private, unscheduled workout to the trainer's Library and selects it for assignment. */
export function AssignmentBuilderScreen({
  navigation,
}: RootScreenProps<'AssignmentBuilder'>): ReactElement {
  const dispatch = useAppDispatch();
  const { generateId, getCurrentTime } = useServices();
  const userId = useAppSelector(selectUserId);
  const exercisesById = useAppSelector(selectExercisesById);
  const [workout] = useState(() =>
    createWorkout(generateId(), userId, getCurrentTime(), { title: '', items: [] }),
  );

  return (
    <WorkoutForm
      heading="New workout"
      initialValues={workout}
      exercisesById={exercisesById}
      hasScheduleField={false}
      onSave={(values) =>
        dispatch(saveRecord({ kind: 'workout', data: { ...workout, ...values } }))
      }
      onSaved={() => navigation.popTo('AssignWorkout', { workoutId: workout.id }, { merge: true })}
    />
  );
}

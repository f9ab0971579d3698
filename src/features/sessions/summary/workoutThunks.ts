import type { Session, Workout } from '../../../api/generated';
import type { AppThunk } from '../../../store/types';
import { saveRecord, saveRecords } from '../../../sync/editRecords';
import { createWorkout } from '../../workouts/workoutRecords';
import { buildWorkoutItems } from './workoutFromSession';

/** Creates a private workout, and makes `session` its first session. */
export function saveSessionAsWorkout(session: Session): AppThunk {
  return (dispatch, _getState, { services: { generateId, getCurrentTime } }) => {
    const workout = createWorkout(generateId(), session.userId, getCurrentTime(), {
      title: session.title,
      items: buildWorkoutItems(session, [], generateId),
    });
    return dispatch(
      saveRecords([
        { kind: 'workout', data: workout },
        { kind: 'session', data: { ...session, workoutId: workout.id } },
      ]),
    );
  };
}

export function updateWorkoutFromSession(workout: Workout, session: Session): AppThunk {
  return (dispatch, _getState, { services }) => {
    const items = buildWorkoutItems(session, workout.items, services.generateId);
    return dispatch(saveRecord({ kind: 'workout', data: { ...workout, items } }));
  };
}

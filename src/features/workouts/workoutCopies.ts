import { baseApi } from '../../api/baseApi';
import type { Workout } from '../../api/generated';
import type { AppThunk, RootState } from '../../store/types';
import { storeServerRecords } from '../../sync/recordStorage';
import { selectRecordData, selectUnsentRecords, selectWorkouts } from '../../sync/selectors';
import { syncRecords } from '../../sync/syncRecords';

export type CopySource = { workoutId: string } | { postId: string };

/** Returns the user's workout that has `copyId` or that links to `source`. */
export function selectWorkoutCopy(
  state: RootState,
  source: CopySource,
  copyId: string | null,
): Workout | undefined {
  const workouts = selectWorkouts(state);
  return (
    workouts.find(({ id }) => id === copyId) ??
    workouts.find((workout) =>
      'workoutId' in source
        ? workout.sourceWorkoutId === source.workoutId
        : workout.sourcePostId === source.postId,
    )
  );
}

/** Has the server copy `source` to the user's library, and stores the copy. It is idempotent. */
export function saveWorkoutCopy(source: CopySource): AppThunk<Promise<Workout>> {
  return async (dispatch, getState, { callApi }) => {
    // Until its deletion is pushed, the server would return the user's previous copy.
    const hasUnsentDeletion = selectUnsentRecords(getState()).some(
      ({ kind, data }) => kind === 'workout' && data.deleted,
    );
    if (hasUnsentDeletion) {
      await dispatch(syncRecords());
    }

    const { workoutId, records } = await callApi((client) =>
      'workoutId' in source
        ? client.POST('/workouts/{id}/save', { params: { path: { id: source.workoutId } } })
        : client.POST('/posts/{id}/save', { params: { path: { id: source.postId } } }),
    );
    await dispatch(storeServerRecords(records));

    const copy = selectRecordData(getState(), 'workout', workoutId);
    if (copy === undefined) {
      throw new Error(`The saved workout ${workoutId} is absent from the local store`);
    }
    if (copy.sourceWorkoutId !== null) {
      dispatch(baseApi.util.invalidateTags([{ type: 'Workout', id: copy.sourceWorkoutId }]));
    }
    return copy;
  };
}

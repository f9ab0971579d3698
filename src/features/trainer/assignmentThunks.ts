import type { ApiCall } from '../../api/apiClient';
import type {
  Assignment,
  AssignmentContent,
  AssignmentEditStatus,
  NewAssignment,
} from '../../api/generated';
import type { AppThunk } from '../../store/types';
import { selectSyncState } from '../../sync/selectors';
import { allocateMutationId, getPushDeviceId } from '../../sync/syncDevice';
import { syncRecords } from '../../sync/syncRecords';
import { trainerApi } from './trainerApi';

/** Drops the fields of a workout that a trainer may not write. */
export function toAssignmentContent({
  title,
  description,
  scheduledWeekdays,
  items,
}: AssignmentContent): AssignmentContent {
  return { title, description, scheduledWeekdays, items };
}

export function assignWorkout(body: NewAssignment): AppThunk {
  return async (dispatch) => {
    await dispatch(syncPendingExercises(body.content));
    await dispatch(sendClientWrite((api) => api.POST('/trainer/assignments', { body })));
  };
}

/** `assignment` is the version that was current when editing began. */
export function editAssignment(
  assignment: Assignment,
  content: AssignmentContent,
): AppThunk<Promise<AssignmentEditStatus>> {
  return async (dispatch, _getState, { recordMutex, services }) => {
    await dispatch(syncPendingExercises(content));
    const mutationId = await recordMutex.runExclusive(() => dispatch(allocateMutationId()));
    const body = {
      mutationId,
      deviceId: await dispatch(getPushDeviceId(mutationId)),
      baseVersion: assignment.version,
      updatedAt: services.getCurrentTime().toISOString(),
      content,
    };
    const params = { path: { id: assignment.workout.id } };
    const result = await dispatch(
      sendClientWrite((api) => api.PUT('/trainer/assignments/{id}', { params, body })),
    );
    return result.status;
  };
}

/** An edit that the client made after `baseVersion` is kept for them as a conflict. */
export function withdrawAssignment(id: string, baseVersion: number): AppThunk<Promise<unknown>> {
  return sendClientWrite((api) =>
    api.DELETE('/trainer/assignments/{id}', { params: { path: { id }, query: { baseVersion } } }),
  );
}

/** The server can copy a custom exercise to a client only after it has received it. */
function syncPendingExercises({ items }: AssignmentContent): AppThunk {
  return async (dispatch, getState) => {
    const hasPendingExercise = items.some(
      ({ exerciseId }) => selectSyncState(getState(), 'exercise', exerciseId) === 'pending',
    );
    if (hasPendingExercise) {
      await dispatch(syncRecords());
    }
  };
}

/** Refetches after a failure too, because its cause can be a link that has ended. */
function sendClientWrite<Data>(call: ApiCall<Data>): AppThunk<Promise<Data>> {
  return async (dispatch, _getState, { callApi }) => {
    try {
      return await callApi(call);
    } finally {
      dispatch(trainerApi.util.invalidateTags(['TrainerHub', 'Client']));
    }
  };
}

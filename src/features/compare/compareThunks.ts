import type { Exercise, ExerciseSummary, PostDetail } from '../../api/generated';
import { findMatchingExercise } from '../../domain/exerciseMatching';
import type { AppThunk } from '../../store/types';
import { saveRecord } from '../../sync/editRecords';
import { loadHistory } from '../../sync/loadRecords';
import { createRecordBase } from '../../sync/localRecord';
import { syncRecords } from '../../sync/syncRecords';
import { selectIsAwaitingFirstPull } from '../../sync/syncSlice';
import { selectUserId, selectWeightUnit } from '../account/accountSlice';
import { selectExercisesById } from '../exercises/catalogueSlice';
import { selectExerciseHistory } from '../exercises/historySelectors';
import type { PlannedExercise } from '../sessions/draft/sessionPlan';
import { planScaledExercises } from './scaledPlan';

/** Plans a posted session for the viewer, who gets a copy of each exercise that has no match. */
export function prepareScaledExercises(detail: PostDetail): AppThunk<Promise<PlannedExercise[]>> {
  return async (dispatch, getState, { services }) => {
    await dispatch(loadHistory());
    if (selectIsAwaitingFirstPull(getState())) {
      await dispatch(syncRecords());
    }

    const matchingExercises = new Map<string, ExerciseSummary>();
    for (const exercise of detail.exercises) {
      const match = findMatchingExercise(exercise, selectExercisesById(getState()));
      matchingExercises.set(exercise.id, match ?? (await dispatch(copyExercise(exercise))));
    }
    return planScaledExercises(detail, {
      matchingExercises,
      history: selectExerciseHistory(getState()),
      unit: selectWeightUnit(getState()),
      now: services.getCurrentTime(),
    });
  };
}

/** A push can neither attach another user's media nor set `sourceExerciseId`. */
function copyExercise(source: ExerciseSummary): AppThunk<Promise<Exercise>> {
  return async (dispatch, getState, { services }) => {
    const copy: Exercise = {
      ...source,
      ...createRecordBase(services.generateId(), services.getCurrentTime()),
      ownerId: selectUserId(getState()),
      isCustom: true,
      archived: false,
      mediaIds: [],
      sourceExerciseId: null,
    };
    await dispatch(saveRecord({ kind: 'exercise', data: copy }));
    return copy;
  };
}

import { createSelector } from '@reduxjs/toolkit';

import { buildExerciseHistory } from '../../domain/exerciseHistory';
import { selectSessions } from '../../sync/selectors';

/** Incomplete until `selectHistoryStatus` is `loaded`. */
export const selectExerciseHistory = createSelector([selectSessions], buildExerciseHistory);

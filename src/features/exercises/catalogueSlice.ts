import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Catalogue, ExerciseSummary } from '../../api/generated';
import type { ExercisesById } from '../../domain/exercises';
import type { RootState } from '../../store/types';
import { selectCustomExercises } from '../../sync/selectors';

const initialState: Catalogue = { version: '', exercises: [] };

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    catalogueStored: (_state, action: PayloadAction<Catalogue>) => action.payload,
  },
});

export const { catalogueStored } = catalogueSlice.actions;

/** The most commonly trained exercises come first. */
export const selectCatalogueExercises = createSelector(
  [(state: RootState) => state.catalogue.exercises],
  (exercises): (ExerciseSummary & { aliases: string[] })[] =>
    exercises.map((exercise) => ({ ...exercise, isCustom: false, mediaIds: [] })),
);

/** The catalogue and the user's custom exercises, archived ones included. */
export const selectExercisesById = createSelector(
  [selectCatalogueExercises, selectCustomExercises],
  (catalogueExercises, customExercises): ExercisesById =>
    new Map([...catalogueExercises, ...customExercises].map((exercise) => [exercise.id, exercise])),
);

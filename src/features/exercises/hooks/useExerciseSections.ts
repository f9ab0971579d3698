import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import type { ExerciseSummary, MuscleGroup } from '../../../api/generated';
import { searchExercises } from '../../../domain/exerciseSearch';
import { useAppSelector } from '../../../store/hooks';
import { selectCustomExercises } from '../../../sync/selectors';
import { selectCatalogueExercises } from '../catalogueSlice';
import { selectExerciseHistory } from '../historySelectors';

const MAX_RECENT_COUNT = 15;

interface ExerciseSection {
  title: string;
  data: ExerciseSummary[];
}

/** Each exercise that is not archived, in exactly one section. */
const selectExerciseSections = createSelector(
  [selectCatalogueExercises, selectCustomExercises, selectExerciseHistory],
  (catalogueExercises, customExercises, history): ExerciseSection[] => {
    const exercises = [
      ...customExercises.filter(({ archived }) => !archived),
      ...catalogueExercises,
    ];
    // The history is built from the newest session first, so its keys are in order of recency.
    const recent = [...history.keys()]
      .flatMap((exerciseId) => exercises.find(({ id }) => id === exerciseId) ?? [])
      .slice(0, MAX_RECENT_COUNT);
    const others = exercises.filter((exercise) => !recent.includes(exercise));
    return [
      { title: 'Recently trained', data: recent },
      { title: 'Your exercises', data: others.filter(({ isCustom }) => isCustom) },
      {
        title: recent.length > 0 ? 'More exercises' : 'All exercises',
        data: others.filter(({ isCustom }) => !isCustom),
      },
    ];
  },
);

/** Returns the non-empty sections of the picker. A `query` merges them into one, ranked by match. */
export function useExerciseSections(
  query: string,
  muscleGroup: MuscleGroup | null,
): ExerciseSection[] {
  const allSections = useAppSelector(selectExerciseSections);

  return useMemo(() => {
    const exercises = allSections.flatMap(({ data }) => data);
    const sections =
      query.trim() === ''
        ? allSections
        : [{ title: 'Results', data: searchExercises(exercises, query) }];
    return sections
      .map(({ title, data }) => ({
        title,
        data: data.filter((exercise) => !muscleGroup || exercise.muscleGroup === muscleGroup),
      }))
      .filter(({ data }) => data.length > 0);
  }, [allSections, muscleGroup, query]);
}

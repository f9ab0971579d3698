import { createSelector } from '@reduxjs/toolkit';

import type { BodyEntry, Session } from '../../api/generated';
import { selectBodyEntries, selectSessions } from '../../sync/selectors';
import { selectUserId } from '../account/accountSlice';
import { selectCatalogueExercises, selectExercisesById } from '../exercises/catalogueSlice';
import { ExerciseMatcher } from './exerciseTargets';

/** The records of one import that Undo removes. Editing a record clears its `importId`. */
export interface PastImport {
  importId: string;
  importedAt: string;
  sessions: Session[];
  bodyEntries: BodyEntry[];
}

export const selectExerciseMatcher = createSelector(
  [selectUserId, selectCatalogueExercises, selectExercisesById],
  (userId, catalogue, exercisesById) => new ExerciseMatcher({ userId, catalogue, exercisesById }),
);

/** Newest first. */
export const selectPastImports = createSelector(
  [selectSessions, selectBodyEntries],
  (sessions, bodyEntries): PastImport[] => {
    const importTimesById = new Map<string, string>();
    for (const { importId, updatedAt } of [...sessions, ...bodyEntries]) {
      if (importId !== null) {
        importTimesById.set(importId, updatedAt);
      }
    }
    return Array.from(importTimesById, ([importId, importedAt]) => ({
      importId,
      importedAt,
      sessions: sessions.filter((session) => session.importId === importId),
      bodyEntries: bodyEntries.filter((entry) => entry.importId === importId),
    })).sort((first, second) => second.importedAt.localeCompare(first.importedAt));
  },
);

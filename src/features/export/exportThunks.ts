import { toCalendarDate } from '../../domain/dates';
import type { AppThunk, RootState } from '../../store/types';
import { loadCompleteHistory } from '../../sync/completeHistory';
import {
  selectBodyEntries,
  selectCustomExercises,
  selectSessions,
  selectWorkouts,
} from '../../sync/selectors';
import { selectAccount } from '../account/accountSlice';
import { selectExercisesById } from '../exercises/catalogueSlice';
import { formatSessionCsv } from './sessionCsv';

export type ExportFormat = 'csv' | 'json';

interface ExportDefinition {
  baseName: string;
  mimeType: string;
  formatContent(state: RootState, now: Date): string;
}

const JSON_FORMAT_VERSION = 1;

function formatCsvExport(state: RootState): string {
  return formatSessionCsv([...selectSessions(state)].reverse(), selectExercisesById(state));
}

function formatJsonExport(state: RootState, now: Date): string {
  const workouts = selectWorkouts(state);
  const sessions = selectSessions(state);
  const entries = [
    ...workouts.flatMap((workout) => workout.items),
    ...sessions.flatMap((session) => session.exercises),
  ];
  const usedExerciseIds = new Set(entries.map((entry) => entry.exerciseId));
  // The avatar URL is signed and expires.
  const { avatarUrl: _avatarUrl, ...account } = selectAccount(state);

  return JSON.stringify({
    formatVersion: JSON_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    account,
    catalogueExercises: state.catalogue.exercises.filter(({ id }) => usedExerciseIds.has(id)),
    customExercises: selectCustomExercises(state),
    workouts,
    sessions,
    bodyEntries: selectBodyEntries(state),
  });
}

const EXPORTS: Record<ExportFormat, ExportDefinition> = {
  csv: { baseName: 'knurl-sessions', mimeType: 'text/csv', formatContent: formatCsvExport },
  json: { baseName: 'knurl-data', mimeType: 'application/json', formatContent: formatJsonExport },
};

/** Writes the user's complete data, unsent records included, and opens the share sheet. */
export function shareExport(format: ExportFormat): AppThunk {
  return async (dispatch, getState, { services }) => {
    await dispatch(loadCompleteHistory());
    const { baseName, mimeType, formatContent } = EXPORTS[format];
    const now = services.getCurrentTime();
    const uri = await services.documents.writeTemporaryFile(
      `${baseName}-${toCalendarDate(now)}.${format}`,
      formatContent(getState(), now),
    );
    await services.sharing.shareFile({ uri, mimeType });
  };
}

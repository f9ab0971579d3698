import { createSelector } from '@reduxjs/toolkit';

import { formatQuantity } from '../../domain/numbers';
import type { RootState } from '../../store/types';
import { selectOpenConflicts, selectUnsentRecords } from '../../sync/selectors';
import { selectUnsentUploads } from '../media/queue/selectors';

/** The number of failed records, failed uploads and conflicts, which need a decision from the user. */
export const selectSyncProblemCount = createSelector(
  [selectUnsentRecords, selectUnsentUploads, selectOpenConflicts],
  (records, uploads, conflicts) =>
    records.filter(({ syncState }) => syncState === 'failed').length +
    uploads.filter(({ status }) => status === 'failed').length +
    conflicts.length,
);

export function selectSyncSummary(state: RootState): string {
  const problemCount = selectSyncProblemCount(state);
  if (problemCount > 0) {
    return `${formatQuantity(problemCount, 'change needs', 'changes need')} your attention`;
  }
  const pendingCount = selectUnsentRecords(state).length + selectUnsentUploads(state).length;
  return pendingCount > 0
    ? `${formatQuantity(pendingCount, 'change')} waiting to sync`
    : 'Everything is synced';
}

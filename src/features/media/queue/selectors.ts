import { createSelector } from '@reduxjs/toolkit';

import type { SyncRecord } from '../../../api/generated';
import type { MediaFilePath } from '../../../services/mediaFiles';
import type { RootState } from '../../../store/types';
import type { LocalRecord } from '../../../sync/localRecord';
import { selectOpenConflicts } from '../../../sync/selectors';
import { selectHasAllRecords } from '../../../sync/syncSlice';
import { selectAccount, selectUserId } from '../../account/accountSlice';
import type { Upload } from './upload';

/** Returns the ids of the media that `record` uses. */
export function listMediaIds(record: SyncRecord): string[] {
  if (record.data.deleted) {
    return [];
  }
  switch (record.kind) {
    case 'exercise':
      return record.data.mediaIds;
    case 'body_entry':
      return record.data.photoMediaId === null ? [] : [record.data.photoMediaId];
    case 'post':
      return record.data.mediaId === null ? [] : [record.data.mediaId];
    default:
      return [];
  }
}

export function selectFilePath(state: RootState, { fileName }: Upload): MediaFilePath {
  return { userId: selectUserId(state), fileName };
}

/** Oldest first. */
export const selectUploads = createSelector(
  [(state: RootState) => state.uploads.uploadsById],
  (uploadsById) =>
    Object.keys(uploadsById)
      .sort()
      .flatMap((id) => uploadsById[id] ?? []),
);

const selectRecordsWithMedia = createSelector(
  [
    (state: RootState) => state.records.exercise,
    (state: RootState) => state.records.body_entry,
    (state: RootState) => state.records.post,
  ],
  (...tables) =>
    tables
      .flatMap((table) => Object.values<LocalRecord>(table))
      .filter((record) => listMediaIds(record).length > 0),
);

export function selectRecordUsingMedia(state: RootState, mediaId: string): LocalRecord | undefined {
  return selectRecordsWithMedia(state).find((record) => listMediaIds(record).includes(mediaId));
}

/** The media that the server's copy of a record, of a conflict or of the account uses. */
export const selectAcknowledgedMediaIds = createSelector(
  [selectRecordsWithMedia, selectOpenConflicts, selectAccount],
  (records, conflicts, { avatarMediaId }): ReadonlySet<string> =>
    new Set([
      ...records.filter(({ syncState }) => syncState === 'synced').flatMap(listMediaIds),
      ...conflicts.flatMap(({ record }) => listMediaIds(record)),
      ...(avatarMediaId === null ? [] : [avatarMediaId]),
    ]),
);

/** The uploads that something saved uses, or may use through a record that is not in memory yet. */
export const selectUnsentUploads = createSelector(
  [selectUploads, selectRecordsWithMedia, selectAcknowledgedMediaIds, selectHasAllRecords],
  (uploads, records, acknowledgedIds, hasAllRecords) => {
    const usedIds = new Set([...acknowledgedIds, ...records.flatMap(listMediaIds)]);
    return uploads.filter(
      ({ id, status }) => usedIds.has(id) || (status !== 'draft' && !hasAllRecords),
    );
  },
);

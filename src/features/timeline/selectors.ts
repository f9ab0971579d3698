import { createSelector } from '@reduxjs/toolkit';

import type { BodyEntry, Post } from '../../api/generated';
import type { RootState } from '../../store/types';
import { selectBodyEntries, selectRecordData } from '../../sync/selectors';

export type PhotoEntry = BodyEntry & { photoMediaId: string };
type WeightEntry = BodyEntry & { weightKg: number };

/** Newest first. */
export const selectPhotoEntries = createSelector([selectBodyEntries], (entries) =>
  entries.filter((entry): entry is PhotoEntry => entry.photoMediaId !== null),
);

/** Newest first. */
export const selectWeightEntries = createSelector([selectBodyEntries], (entries) =>
  entries.filter((entry): entry is WeightEntry => entry.weightKg !== null),
);

/** Includes the posts that are hidden because the entry is not shared. */
export const selectEntryPosts = createSelector(
  [(state: RootState) => state.records.post, (_state: RootState, entryId: string) => entryId],
  (table, entryId): Post[] =>
    Object.values(table)
      .map(({ data }) => data)
      .filter(({ refId, deleted }) => refId === entryId && !deleted),
);

/** Returns false once the entry's posts are deleted, whatever its `shared` field says. */
export function selectIsEntryShared(state: RootState, entryId: string): boolean {
  const entry = selectRecordData(state, 'body_entry', entryId);
  return entry?.shared === true && selectEntryPosts(state, entryId).length > 0;
}

export function selectIsPhotoShared(state: RootState, entryId: string): boolean {
  return (
    selectIsEntryShared(state, entryId) &&
    selectEntryPosts(state, entryId).some(({ timelineParts }) => timelineParts?.photo)
  );
}

import { createSelector } from '@reduxjs/toolkit';

import type { FeedPost } from '../../api/generated';
import type { RootState } from '../../store/types';
import { selectUnsentRecords } from '../../sync/selectors';
import { selectAccount, selectUserId } from '../account/accountSlice';
import { selectExercisesById } from '../exercises/catalogueSlice';
import { buildFeedPost, buildPostDetail, isPostHidden, type PostSources } from './localPosts';

function selectRecords(state: RootState): RootState['records'] {
  return state.records;
}

export const selectPostSources = createSelector(
  [selectAccount, selectRecords, selectExercisesById],
  (account, records, exercisesById): PostSources => ({ account, records, exercisesById }),
);

/** The ids of the pending and failed posts, newest first. */
export const selectUnsentPostIds = createSelector([selectUnsentRecords], (records) =>
  records
    .filter(({ kind, data }) => kind === 'post' && !data.deleted)
    .map(({ data }) => data.id)
    .reverse(),
);

export const selectLocalFeedPosts = createSelector(
  [selectPostSources, (_state: RootState, postIds: readonly string[]) => postIds],
  (sources, postIds) =>
    postIds
      .flatMap((id) => sources.records.post[id]?.data ?? [])
      .flatMap((post) => buildFeedPost(post, sources) ?? []),
);

/** Returns null unless the viewer is the author of the post. */
export const selectLocalPostDetail = createSelector(
  [selectPostSources, (_state: RootState, postId: string) => postId],
  (sources, postId) => {
    const post = sources.records.post[postId]?.data;
    return post ? buildPostDetail(post, sources) : null;
  },
);

export const selectVisiblePosts = createSelector(
  [selectRecords, (_state: RootState, posts: readonly FeedPost[]) => posts],
  (records, posts) => posts.filter((post) => !isPostHidden(post, records)),
);

export function selectCanSavePost(state: RootState, { author, content }: FeedPost): boolean {
  const hasExercises = content.type === 'workout' || content.type === 'session';
  return hasExercises && author.id !== selectUserId(state);
}

export function selectIsPostUnsent(state: RootState, postId: string): boolean {
  return selectUnsentPostIds(state).includes(postId);
}

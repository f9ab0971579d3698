import { baseApi } from '../../api/baseApi';
import type { FollowState, UserSummary } from '../../api/generated';
import type { AppThunk } from '../../store/types';
import { selectUserId } from '../account/accountSlice';
import { removeListedPosts } from '../feed/feedEndpoints';
import { removeListedUser, storeFollowState, storeRequestAnswer } from './followCache';

/** A user and the viewer's relation to them, as in a `UserProfile` or a `UserListEntry`. */
export interface FollowTarget {
  user: UserSummary;
  followState: FollowState;
  /** Undefined if unknown, as for the actor of an activity. */
  approvesFollowers?: boolean;
}

/**
 * Follows, withdraws the request or unfollows, by `followState`. The cache shows the expected state
 * at once. A failure restores the previous state, and rejects.
 */
export function toggleFollow({ user, followState, approvesFollowers }: FollowTarget): AppThunk {
  return async (dispatch, _getState, { callApi }) => {
    const { id } = user;
    try {
      if (followState === 'none') {
        dispatch(storeFollowState(id, approvesFollowers ? 'requested' : 'following'));
        const body = { followeeId: id };
        const response = await callApi((client) => client.POST('/follows', { body }));
        dispatch(storeFollowState(id, response.followState));
      } else {
        dispatch(storeFollowState(id, 'none'));
        await callApi((client) => client.DELETE('/follows/{id}', { params: { path: { id } } }));
        await dispatch(removeFolloweePosts(id));
      }
    } catch (error) {
      dispatch(storeFollowState(id, followState));
      throw error;
    } finally {
      // A follow changes the counts of both users, and the content that the viewer may see.
      dispatch(baseApi.util.invalidateTags(['User', 'Post', 'Workout']));
    }
  };
}

/** Removes the posts that are listed only because the viewer followed `followeeId`. */
function removeFolloweePosts(followeeId: string): AppThunk {
  return removeListedPosts(
    ({ author, visibility }, listKind) =>
      author.id === followeeId && (listKind === 'following' || visibility === 'followers'),
  );
}

export function answerFollowRequest(id: string, answer: 'accept' | 'decline'): AppThunk {
  return async (dispatch, _getState, { callApi }) => {
    const options = { params: { path: { id } } };
    try {
      await callApi((client) =>
        answer === 'accept'
          ? client.POST('/follow-requests/{id}/accept', options)
          : client.DELETE('/follow-requests/{id}', options),
      );
      dispatch(storeRequestAnswer(id, answer === 'accept'));
    } finally {
      // After a 404, the refetch removes the withdrawn request.
      dispatch(baseApi.util.invalidateTags(['User']));
    }
  };
}

export function removeFollower(id: string): AppThunk {
  return async (dispatch, getState, { callApi }) => {
    await callApi((client) => client.DELETE('/followers/{id}', { params: { path: { id } } }));
    dispatch(removeListedUser({ kind: 'followers', userId: selectUserId(getState()) }, id));
    dispatch(baseApi.util.invalidateTags(['User']));
  };
}

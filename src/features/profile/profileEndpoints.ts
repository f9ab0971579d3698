import { baseApi, runCommand, runQuery } from '../../api/baseApi';
import type { FollowResponse, FollowState, UserProfile } from '../../api/generated';

/** A follow changes the counts of both users, and the content that the viewer may see. */
const FOLLOW_TAGS = ['User', 'Post', 'Workout'] as const;

const profileApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getUserProfile: build.query<UserProfile, string>({
      queryFn: (id, queryApi) =>
        runQuery(queryApi, (client) => client.GET('/users/{id}', { params: { path: { id } } })),
      providesTags: (_profile, _error, id) => [{ type: 'User', id }],
    }),
  }),
});

const followApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    followUser: build.mutation<FollowResponse, UserProfile>({
      queryFn: ({ user }, queryApi) =>
        runQuery(queryApi, (client) => client.POST('/follows', { body: { followeeId: user.id } })),
      onQueryStarted({ user, approvesFollowers }, { dispatch, queryFulfilled }) {
        const expectedState = approvesFollowers ? 'requested' : 'following';
        const patch = dispatch(patchFollowState(user.id, expectedState));
        queryFulfilled.catch(patch.undo);
      },
      invalidatesTags: FOLLOW_TAGS,
    }),
    /** Also withdraws a follow request. */
    unfollowUser: build.mutation<null, string>({
      queryFn: (id, queryApi) =>
        runCommand(queryApi, (client) =>
          client.DELETE('/follows/{id}', { params: { path: { id } } }),
        ),
      onQueryStarted(id, { dispatch, queryFulfilled }) {
        const patch = dispatch(patchFollowState(id, 'none'));
        queryFulfilled.catch(patch.undo);
      },
      invalidatesTags: FOLLOW_TAGS,
    }),
  }),
});

/** Updates the cached profile of `userId`, including its follower count. */
function patchFollowState(
  userId: string,
  followState: FollowState,
): ReturnType<typeof profileApi.util.updateQueryData> {
  return profileApi.util.updateQueryData('getUserProfile', userId, (profile) => {
    if (profile.followState === 'following') {
      profile.followerCount -= 1;
    }
    if (followState === 'following') {
      profile.followerCount += 1;
    }
    profile.followState = followState;
  });
}

export const { useGetUserProfileQuery } = profileApi;
export const { useFollowUserMutation, useUnfollowUserMutation } = followApi;

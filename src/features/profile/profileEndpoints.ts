import type { ApiCall } from '../../api/apiClient';
import { baseApi, getDependencies, runNullableQuery, runQuery } from '../../api/baseApi';
import { CURSOR_PAGINATION } from '../../api/cursorPagination';
import type { ExplorePage, FollowState, UserPage, UserProfile } from '../../api/generated';
import type { AppThunk } from '../../store/types';
import { selectUserId } from '../account/accountSlice';
import { removeListedPosts } from '../feed/feedEndpoints';
import { type FollowCounts, readOwnFollowCounts, writeOwnFollowCounts } from './followCounts';

export type FollowListKind = 'followers' | 'following';

export type UserListSource =
  | { kind: FollowListKind; userId: string }
  | { kind: 'search'; text: string }
  | { kind: 'follow_requests' | 'suggested' };

function createUserListCall(source: UserListSource, cursor?: string): ApiCall<UserPage> {
  return (client) => {
    switch (source.kind) {
      case 'followers':
      case 'following':
        return client.GET(`/users/{id}/${source.kind}`, {
          params: { path: { id: source.userId }, query: { cursor } },
        });
      case 'search':
        return client.GET('/explore/users', { params: { query: { q: source.text, cursor } } });
      case 'follow_requests':
        return client.GET('/follow-requests', { params: { query: { cursor } } });
      case 'suggested':
        return client.GET('/explore/suggested-users', { params: { query: { cursor } } });
    }
  };
}

export const profileApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Gives null for a user who is deleted or hidden by a block. */
    getUserProfile: build.query<UserProfile | null, string>({
      queryFn: (id, queryApi) =>
        runNullableQuery(queryApi, (client) =>
          client.GET('/users/{id}', { params: { path: { id } } }),
        ),
      async onQueryStarted(id, { dispatch, getCacheEntry, queryFulfilled }) {
        const previousFollowState = getCacheEntry().data?.followState;
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === 'fulfilled') {
          await dispatch(applyProfileToCaches(id, result.value.data, previousFollowState));
        }
      },
      // A new follower or an accepted request creates an activity.
      providesTags: (_profile, _error, id) => [{ type: 'User', id }, 'Activity'],
    }),

    /** The viewer's counts that `getUserProfile` last stored on the device. */
    getCachedFollowCounts: build.query<FollowCounts | null, void>({
      queryFn: async (_argument, queryApi) => ({
        data: await readOwnFollowCounts(getDependencies(queryApi).userStorage),
      }),
    }),

    listUserWorkouts: build.infiniteQuery<ExplorePage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: id, pageParam: cursor }, queryApi) =>
        runQuery(queryApi, (client) =>
          client.GET('/users/{id}/workouts', {
            params: { path: { id }, query: { cursor: cursor ?? undefined } },
          }),
        ),
      providesTags: ['Workout'],
    }),

    /** One endpoint serves every list of users, so that a follow can update all of them. */
    listUsers: build.infiniteQuery<UserPage, UserListSource, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: source, pageParam: cursor }, queryApi) =>
        runQuery(queryApi, createUserListCall(source, cursor ?? undefined)),
      // In Explore's lists, a refetch would remove or move the user who was just followed.
      providesTags: (_data, _error, { kind }) =>
        kind === 'suggested' || kind === 'search' ? [] : ['User', 'Activity'],
    }),
  }),
});

function applyProfileToCaches(
  userId: string,
  profile: UserProfile | null,
  previousFollowState: FollowState | undefined,
): AppThunk {
  return async (dispatch, getState, { userStorage }) => {
    if (userId === selectUserId(getState())) {
      if (profile) await writeOwnFollowCounts(userStorage, profile);
    } else if (profile === null) {
      await dispatch(removeListedPosts(({ author }) => author.id === userId));
    } else if (previousFollowState && previousFollowState !== profile.followState) {
      // The user accepted or removed the viewer, which changes the content that the viewer may see.
      dispatch(baseApi.util.invalidateTags(['Post', 'Workout']));
    }
  };
}

export const {
  useGetUserProfileQuery,
  useGetCachedFollowCountsQuery,
  useListUserWorkoutsInfiniteQuery,
  useListUsersInfiniteQuery,
} = profileApi;

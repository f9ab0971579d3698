import type { ApiCall } from '../../api/apiClient';
import { baseApi, runQuery } from '../../api/baseApi';
import { CURSOR_PAGINATION } from '../../api/cursorPagination';
import type { ExplorePage, UserPage, UserProfile } from '../../api/generated';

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
    getUserProfile: build.query<UserProfile, string>({
      queryFn: (id, queryApi) =>
        runQuery(queryApi, (client) => client.GET('/users/{id}', { params: { path: { id } } })),
      providesTags: (_profile, _error, id) => [{ type: 'User', id }],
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

export const {
  useGetUserProfileQuery,
  useListUserWorkoutsInfiniteQuery,
  useListUsersInfiniteQuery,
} = profileApi;

import { baseApi, runCommand, runQuery } from '../../api/baseApi';
import { CURSOR_PAGINATION } from '../../api/cursorPagination';
import type { ActivityCounts, ActivityPage, ActivityReadRequest } from '../../api/generated';

export const activityApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listActivities: build.infiniteQuery<ActivityPage, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ pageParam: cursor }, queryApi) =>
        runQuery(queryApi, (client) =>
          client.GET('/activity', { params: { query: { cursor: cursor ?? undefined } } }),
        ),
      providesTags: ['Activity', 'User'],
    }),

    getActivityCounts: build.query<ActivityCounts, void>({
      queryFn: (_argument, queryApi) =>
        runQuery(queryApi, (client) => client.GET('/activity/counts')),
      providesTags: ['Activity', 'User'],
    }),

    markActivitiesRead: build.mutation<null, ActivityReadRequest>({
      queryFn: (body, queryApi) =>
        runCommand(queryApi, (client) => client.POST('/activity/read', { body })),
      invalidatesTags: ['Activity'],
    }),
  }),
});

export const {
  useListActivitiesInfiniteQuery,
  useGetActivityCountsQuery,
  useLazyGetActivityCountsQuery,
  useMarkActivitiesReadMutation,
} = activityApi;

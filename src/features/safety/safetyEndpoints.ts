import { baseApi, runCommand, runQuery } from '../../api/baseApi';
import { CURSOR_PAGINATION } from '../../api/cursorPagination';
import type { BlockedUserPage, NewReport } from '../../api/generated';

const blockListApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listBlockedUsers: build.infiniteQuery<BlockedUserPage, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ pageParam: cursor }, queryApi) =>
        runQuery(queryApi, (client) =>
          client.GET('/blocks', { params: { query: { cursor: cursor ?? undefined } } }),
        ),
      providesTags: ['User'],
    }),
  }),
});

const safetyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    unblockUser: build.mutation<null, string>({
      queryFn: (id, queryApi) =>
        runCommand(queryApi, (client) =>
          client.DELETE('/blocks/{id}', { params: { path: { id } } }),
        ),
      onQueryStarted(userId, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          blockListApi.util.updateQueryData('listBlockedUsers', undefined, ({ pages }) => {
            for (const page of pages) {
              page.users = page.users.filter(({ id }) => id !== userId);
            }
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
      invalidatesTags: ['User', 'Post', 'Workout'],
    }),

    createReport: build.mutation<null, NewReport>({
      queryFn: (body, queryApi) =>
        runCommand(queryApi, (client) => client.POST('/reports', { body })),
    }),
  }),
});

export const { useListBlockedUsersInfiniteQuery } = blockListApi;
export const { useUnblockUserMutation, useCreateReportMutation } = safetyApi;

import { runCommand, runNullableQuery } from '../../api/baseApi';
import type { NewFeedback, SessionFeedbackList } from '../../api/generated';
import { trainerApi } from './trainerApi';

export const { useListFeedbackQuery, useAddFeedbackMutation, useDeleteFeedbackMutation } =
  trainerApi.injectEndpoints({
    endpoints: (build) => ({
      /** Gives null for a session that is hidden or not yet synced. */
      listFeedback: build.query<SessionFeedbackList | null, string>({
        queryFn: (id, queryApi) =>
          runNullableQuery(queryApi, (api) =>
            api.GET('/sessions/{id}/feedback', { params: { path: { id } } }),
          ),
        providesTags: ['Feedback'],
        keepUnusedDataFor: 0,
      }),

      addFeedback: build.mutation<null, NewFeedback & { sessionId: string }>({
        queryFn: ({ sessionId: id, ...body }, queryApi) =>
          runCommand(queryApi, (api) =>
            api.POST('/sessions/{id}/feedback', { params: { path: { id } }, body }),
          ),
        invalidatesTags: ['Feedback'],
      }),

      deleteFeedback: build.mutation<null, string>({
        queryFn: (id, queryApi) =>
          runCommand(queryApi, (api) =>
            api.DELETE('/trainer/feedback/{id}', { params: { path: { id } } }),
          ),
        invalidatesTags: ['Feedback'],
      }),
    }),
  });

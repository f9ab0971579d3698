import { runCommand, runQuery } from '../../api/baseApi';
import type {
  OwnTrainer,
  TrainerHub,
  TrainerInvite,
  TrainerLink,
  TrainerProfile,
} from '../../api/generated';
import { LINK_TAGS, trainerApi } from './trainerApi';

export const {
  useGetTrainerHubQuery,
  useGetOwnTrainerQuery,
  useCreateInviteMutation,
  useRevokeInviteMutation,
  usePreviewInviteMutation,
  useJoinTrainerMutation,
  useEndTrainerLinkMutation,
} = trainerApi.injectEndpoints({
  endpoints: (build) => ({
    getTrainerHub: build.query<TrainerHub, void>({
      queryFn: (_argument, queryApi) => runQuery(queryApi, (api) => api.GET('/trainer/hub')),
      providesTags: ['TrainerHub'],
      keepUnusedDataFor: 0,
    }),

    getOwnTrainer: build.query<OwnTrainer, void>({
      queryFn: (_argument, queryApi) => runQuery(queryApi, (api) => api.GET('/me/trainer')),
      providesTags: ['OwnTrainer'],
    }),

    createInvite: build.mutation<TrainerInvite, void>({
      queryFn: (_argument, queryApi) => runQuery(queryApi, (api) => api.POST('/trainer/invites')),
      invalidatesTags: ['TrainerHub'],
    }),

    revokeInvite: build.mutation<null, string>({
      queryFn: (id, queryApi) =>
        runCommand(queryApi, (api) =>
          api.DELETE('/trainer/invites/{id}', { params: { path: { id } } }),
        ),
      invalidatesTags: ['TrainerHub'],
    }),

    /** A mutation, because each refetch of a wrong code would count against the hourly limit. */
    previewInvite: build.mutation<TrainerProfile, string>({
      queryFn: (code, queryApi) =>
        runQuery(queryApi, (api) => api.POST('/trainer/join/preview', { body: { code } })),
    }),

    joinTrainer: build.mutation<TrainerLink, string>({
      queryFn: (code, queryApi) =>
        runQuery(queryApi, (api) => api.POST('/trainer/join', { body: { code } })),
      invalidatesTags: ['OwnTrainer'],
    }),

    endTrainerLink: build.mutation<null, string>({
      queryFn: (id, queryApi) =>
        runCommand(queryApi, (api) =>
          api.DELETE('/trainer/links/{id}', { params: { path: { id } } }),
        ),
      invalidatesTags: LINK_TAGS,
    }),
  }),
});

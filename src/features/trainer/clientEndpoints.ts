import { runNullableQuery } from '../../api/baseApi';
import type {
  BodyWeightList,
  ClientDetail,
  ClientProgress,
  ClientSessionDetail,
  ClientSessionPage,
} from '../../api/generated';
import { trainerApi } from './trainerApi';

interface ClientArgument {
  clientId: string;
}

/** A client's data is held in memory only, and only while a screen displays it. */
const CACHE_OPTIONS = {
  keepUnusedDataFor: 0,
  providesTags: (_data: unknown, _error: unknown, { clientId }: ClientArgument) => [
    { type: 'Client' as const, id: clientId },
  ],
};

/** Each query gives null if the viewer has no access to its resource. */
export const {
  useGetClientQuery,
  useListClientSessionsInfiniteQuery,
  useGetClientSessionQuery,
  useGetClientProgressQuery,
  useListClientBodyWeightsQuery,
} = trainerApi.injectEndpoints({
  endpoints: (build) => ({
    getClient: build.query<ClientDetail | null, ClientArgument>({
      ...CACHE_OPTIONS,
      queryFn: ({ clientId: id }, queryApi) =>
        runNullableQuery(queryApi, (api) =>
          api.GET('/trainer/clients/{id}', { params: { path: { id } } }),
        ),
    }),

    listClientSessions: build.infiniteQuery<
      ClientSessionPage | null,
      ClientArgument,
      string | null
    >({
      ...CACHE_OPTIONS,
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage?.nextCursor,
      },
      queryFn: ({ queryArg: { clientId: id }, pageParam: cursor }, queryApi) =>
        runNullableQuery(queryApi, (api) =>
          api.GET('/trainer/clients/{id}/sessions', {
            params: { path: { id }, query: { cursor: cursor ?? undefined } },
          }),
        ),
    }),

    getClientSession: build.query<
      ClientSessionDetail | null,
      ClientArgument & { sessionId: string }
    >({
      ...CACHE_OPTIONS,
      queryFn: ({ clientId: id, sessionId }, queryApi) =>
        runNullableQuery(queryApi, (api) =>
          api.GET('/trainer/clients/{id}/sessions/{sessionId}', {
            params: { path: { id, sessionId } },
          }),
        ),
    }),

    /** The whole history of `exerciseId`, or without it the latest sessions of each exercise. */
    getClientProgress: build.query<ClientProgress | null, ClientArgument & { exerciseId?: string }>(
      {
        ...CACHE_OPTIONS,
        queryFn: ({ clientId: id, exerciseId }, queryApi) =>
          runNullableQuery(queryApi, (api) =>
            api.GET('/trainer/clients/{id}/progress', {
              params: { path: { id }, query: { exerciseId } },
            }),
          ),
      },
    ),

    listClientBodyWeights: build.query<BodyWeightList | null, ClientArgument>({
      ...CACHE_OPTIONS,
      queryFn: ({ clientId: id }, queryApi) =>
        runNullableQuery(queryApi, (api) =>
          api.GET('/trainer/clients/{id}/body-weights', { params: { path: { id } } }),
        ),
    }),
  }),
});

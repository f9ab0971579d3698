import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { ThunkDependencies } from '../store/types';
import type { ApiCall } from './apiClient';
import { ApiError, NetworkError } from './ApiError';

type QueryError = ApiError | NetworkError;

/** The cache of other users' data. Each feature injects its own endpoints. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<QueryError>(),
  tagTypes: ['Post', 'Workout', 'User', 'Activity'],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** Runs `call` for an endpoint's `queryFn`, which checks its result type against the route's. */
export async function runQuery<Data>(
  queryApi: BaseQueryApi,
  call: ApiCall<Data>,
): Promise<{ data: Data } | { error: QueryError }> {
  // RTK Query types the store's extra argument as unknown.
  const { callApi } = queryApi.extra as ThunkDependencies;
  try {
    return { data: await callApi(call) };
  } catch (error) {
    if (error instanceof ApiError || error instanceof NetworkError) {
      return { error };
    }
    throw error;
  }
}

/** Like `runQuery`, for a route without a response body. RTK Query rejects undefined as data. */
export async function runCommand(
  queryApi: BaseQueryApi,
  call: ApiCall<unknown>,
): Promise<{ data: null } | { error: QueryError }> {
  const result = await runQuery(queryApi, call);
  return 'error' in result ? result : { data: null };
}

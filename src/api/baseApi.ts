import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { ThunkDependencies } from '../store/types';
import type { ApiCall } from './apiClient';
import { ApiError, hasErrorStatus, NetworkError } from './ApiError';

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

export function getDependencies(queryApi: BaseQueryApi): ThunkDependencies {
  // RTK Query types the store's extra argument as unknown.
  return queryApi.extra as ThunkDependencies;
}

/** Runs `call` for an endpoint's `queryFn`, which checks its result type against the route's. */
export async function runQuery<Data>(
  queryApi: BaseQueryApi,
  call: ApiCall<Data>,
): Promise<{ data: Data } | { error: QueryError }> {
  const { callApi } = getDependencies(queryApi);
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

/**
 * Like `runQuery`, but status 404 gives null. RTK Query keeps cached data after an error, and
 * data must leave the cache when access to it ends.
 */
export async function runNullableQuery<Data>(
  queryApi: BaseQueryApi,
  call: ApiCall<Data>,
): Promise<{ data: Data | null } | { error: QueryError }> {
  const result = await runQuery(queryApi, call);
  return 'error' in result && hasErrorStatus(result.error, 404) ? { data: null } : result;
}

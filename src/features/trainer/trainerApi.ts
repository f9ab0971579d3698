import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import type { ApiCall } from '../../api/apiClient';
import { hasErrorStatus } from '../../api/ApiError';
import { baseApi, runQuery } from '../../api/baseApi';

export const TRAINER_TAGS = ['TrainerHub', 'Client', 'OwnTrainer', 'Feedback'] as const;

/** A link also gives the trainer access to the client's followers-only posts and workouts. */
export const LINK_TAGS = [...TRAINER_TAGS, 'Post', 'Workout', 'User'] as const;

export const trainerApi = baseApi.enhanceEndpoints({ addTagTypes: TRAINER_TAGS });

/**
 * Like `runQuery`, but status 404 gives null. RTK Query keeps cached data after an error, and a
 * client's data must leave the cache when access to it ends.
 */
export async function runNullableQuery<Data>(
  queryApi: BaseQueryApi,
  call: ApiCall<Data>,
): ReturnType<typeof runQuery<Data | null>> {
  const result = await runQuery(queryApi, call);
  return 'error' in result && hasErrorStatus(result.error, 404) ? { data: null } : result;
}

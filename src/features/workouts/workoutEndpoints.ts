import { baseApi, runNullableQuery } from '../../api/baseApi';
import type { WorkoutDetail } from '../../api/generated';
import { removeListedPosts } from '../feed/feedEndpoints';

const workoutApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Null if the workout is deleted or hidden, which also removes its posts from Feed. */
    getWorkout: build.query<WorkoutDetail | null, string>({
      queryFn: (id, queryApi) =>
        runNullableQuery(queryApi, (client) =>
          client.GET('/workouts/{id}', { params: { path: { id } } }),
        ),
      async onQueryStarted(id, { dispatch, queryFulfilled }) {
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === 'fulfilled' && result.value.data === null) {
          await dispatch(removeListedPosts(({ workoutId }) => workoutId === id));
        }
      },
      providesTags: (_workout, _error, id) => [{ type: 'Workout', id }],
    }),
  }),
});

export const { useGetWorkoutQuery } = workoutApi;

import { baseApi, runQuery } from '../../api/baseApi';
import type { WorkoutDetail } from '../../api/generated';

const workoutApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getWorkout: build.query<WorkoutDetail, string>({
      queryFn: (id, queryApi) =>
        runQuery(queryApi, (client) => client.GET('/workouts/{id}', { params: { path: { id } } })),
      providesTags: (_workout, _error, id) => [{ type: 'Workout', id }],
    }),
  }),
});

export const { useGetWorkoutQuery } = workoutApi;

import { baseApi, runQuery } from '../../api/baseApi';
import type { ExerciseCountFilter, ExplorePage, MuscleGroup } from '../../api/generated';

/** An absent filter matches every workout. */
export interface WorkoutFilters {
  muscleGroup?: MuscleGroup;
  exerciseCount?: ExerciseCountFilter;
}

export interface WorkoutSearch extends WorkoutFilters {
  text: string;
}

const exploreApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchWorkouts: build.infiniteQuery<ExplorePage, WorkoutSearch, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      queryFn: ({ queryArg: search, pageParam: cursor }, queryApi) => {
        const query = {
          q: search.text || undefined,
          muscle: search.muscleGroup,
          count: search.exerciseCount,
          cursor: cursor ?? undefined,
        };
        return runQuery(queryApi, (client) => client.GET('/explore', { params: { query } }));
      },
      // The tags have no ids, so that saving a workout does not reorder the visible rows.
      providesTags: ['Workout', 'User'],
    }),
  }),
});

export const { useSearchWorkoutsInfiniteQuery } = exploreApi;

import { baseApi, runQuery } from '../../api/baseApi';
import { CURSOR_PAGINATION } from '../../api/cursorPagination';
import type {
  ExerciseCountFilter,
  ExplorePage,
  MuscleGroup,
  SearchSuggestions,
} from '../../api/generated';

/** An absent filter matches every workout. */
export interface WorkoutFilters {
  muscleGroup?: MuscleGroup;
  exerciseCount?: ExerciseCountFilter;
}

export interface WorkoutSearch extends WorkoutFilters {
  text: string;
}

interface SearchParameters {
  q?: string;
  muscle?: MuscleGroup;
  count?: ExerciseCountFilter;
}

function createSearchParameters(search: WorkoutSearch): SearchParameters {
  return { q: search.text || undefined, muscle: search.muscleGroup, count: search.exerciseCount };
}

const exploreApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchWorkouts: build.infiniteQuery<ExplorePage, WorkoutSearch, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: search, pageParam: cursor }, queryApi) => {
        const query = { ...createSearchParameters(search), cursor: cursor ?? undefined };
        return runQuery(queryApi, (client) => client.GET('/explore', { params: { query } }));
      },
      // The tags have no ids, so that saving a workout does not reorder the visible rows.
      providesTags: ['Workout', 'User'],
    }),

    suggestSearchTerms: build.query<SearchSuggestions, WorkoutSearch>({
      queryFn: (search, queryApi) =>
        runQuery(queryApi, (client) =>
          client.GET('/explore/suggestions', { params: { query: createSearchParameters(search) } }),
        ),
      providesTags: ['Workout'],
    }),
  }),
});

export const { useSearchWorkoutsInfiniteQuery, useSuggestSearchTermsQuery } = exploreApi;

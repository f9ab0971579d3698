import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type FlatList } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import type { ExplorePage, WorkoutSummary } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { ErrorState } from '../../../components/ErrorState';
import { ListPlaceholder } from '../../../components/ListPlaceholder';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { PagedList } from '../../../components/PagedList';
import { ListSkeleton } from '../../../components/Skeleton';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { removeDuplicates } from '../../../domain/collections';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../sync/syncSlice';
import { colors, spacing } from '../../../theme';
import { useSearchWorkoutsInfiniteQuery, type WorkoutSearch } from '../exploreEndpoints';
import { WorkoutSummaryRow } from './WorkoutSummaryRow';

const ERROR_TITLE = 'Couldn’t load workouts';

interface WorkoutResultsProps {
  search: WorkoutSearch;
  title: string;
  /** The content above the title. */
  header: ReactNode;
  refreshHeader: () => Promise<unknown>;
  emptyState: ReactElement;
}

/** While a new `search` loads, the results of the previous one stay visible. */
export function WorkoutResults({
  search,
  title,
  header,
  refreshHeader,
  emptyState,
}: WorkoutResultsProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const query = useSearchWorkoutsInfiniteQuery(search);
  const workouts = useMemo(() => listUniqueWorkouts(query.data?.pages ?? []), [query.data]);
  const [refreshResults, isRefreshing] = useAsyncAction(() =>
    Promise.all([refreshHeader(), query.refetch({ refetchCachedPages: false })]),
  );

  const listRef = useRef<FlatList<WorkoutSummary>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.text, search.muscleGroup, search.exerciseCount]);

  const hasCurrentResults = query.currentData !== undefined;
  if (!hasCurrentResults && query.isError) {
    return (
      <ErrorState
        title={ERROR_TITLE}
        message={getErrorMessage(query.error)}
        illustration={isOnline ? 'error' : 'offline'}
        onRetry={refreshResults}
      />
    );
  }

  const isStale = !isOnline || (query.isError && !query.isFetchNextPageError);
  return (
    <PagedList
      ref={listRef}
      data={workouts}
      keyExtractor={(workout) => workout.id}
      renderItem={({ item }) => <WorkoutSummaryRow workout={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {isStale && (
            <OfflineBanner message="Can’t reach Knurl. These results may be out of date." />
          )}
          {header}
          {workouts.length > 0 && (
            <View style={styles.titleRow}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {!hasCurrentResults && (
                <ActivityIndicator aria-label="Searching" color={colors.textSecondary} />
              )}
            </View>
          )}
        </View>
      }
      emptyState={
        <ListPlaceholder query={query} errorTitle={ERROR_TITLE} skeleton={<ListSkeleton />}>
          {emptyState}
        </ListPlaceholder>
      }
      hasNextPage={query.hasNextPage && !query.isFetching}
      isLoadingNextPage={query.isFetchingNextPage}
      hasNextPageError={query.isFetchNextPageError}
      onLoadNextPage={query.fetchNextPage}
      isRefreshing={isRefreshing}
      onRefresh={refreshResults}
    />
  );
}

/** A workout whose save count decreases between two requests can occur in both pages. */
function listUniqueWorkouts(pages: ExplorePage[]): WorkoutSummary[] {
  const workouts = pages.flatMap((page) => page.workouts);
  return removeDuplicates(workouts, (workout) => workout.id);
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

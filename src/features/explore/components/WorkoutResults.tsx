import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type FlatList } from 'react-native';

import type { ExplorePage, WorkoutSummary } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { ListPlaceholder } from '../../../components/ListPlaceholder';
import { getNextPageProps } from '../../../components/nextPageProps';
import { PagedList } from '../../../components/PagedList';
import { RequestErrorState } from '../../../components/RequestErrorState';
import { ListSkeleton } from '../../../components/Skeleton';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { removeDuplicates } from '../../../domain/collections';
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
    return <RequestErrorState title={ERROR_TITLE} error={query.error} onRetry={refreshResults} />;
  }

  return (
    <PagedList
      ref={listRef}
      data={workouts}
      keyExtractor={(workout) => workout.id}
      renderItem={({ item }) => <WorkoutSummaryRow workout={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <ConnectionBanner
            hasFailedRequest={query.isError && !query.isFetchNextPageError}
            detail="These results may be out of date."
          />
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
      {...getNextPageProps(query)}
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

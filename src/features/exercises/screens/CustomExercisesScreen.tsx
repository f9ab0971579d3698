import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { ListSkeleton } from '../../../components/Skeleton';
import { useAppSelector } from '../../../store/hooks';
import { selectCustomExercises } from '../../../sync/selectors';
import { selectIsFirstPullRunning } from '../../../sync/syncSlice';
import { spacing } from '../../../theme';
import { useManualSync } from '../../syncStatus/hooks/useManualSync';
import { CustomExerciseRow } from '../components/CustomExerciseRow';
import { useExerciseCreation } from '../hooks/useExerciseCreation';

/** By name, with the archived exercises last. */
const selectSortedExercises = createSelector([selectCustomExercises], (exercises) =>
  [...exercises].sort(
    (first, second) =>
      Number(first.archived) - Number(second.archived) || first.name.localeCompare(second.name),
  ),
);

export function CustomExercisesScreen(): ReactElement {
  const exercises = useAppSelector(selectSortedExercises);
  const isFirstPullRunning = useAppSelector(selectIsFirstPullRunning);
  const createExercise = useExerciseCreation();
  const { startSync, isSyncing } = useManualSync();
  const firstArchivedExercise = exercises.find(({ archived }) => archived);

  return (
    <Screen>
      <ScreenHeader
        title="Your exercises"
        actions={<IconButton icon="add" label="New exercise" onPress={createExercise} />}
      />
      {exercises.length === 0 && isFirstPullRunning ? (
        <ListSkeleton />
      ) : (
        <PagedList
          data={exercises}
          renderItem={({ item }) => (
            <>
              {item === firstArchivedExercise && (
                <View style={styles.heading}>
                  <SectionHeader title="Archived" />
                </View>
              )}
              <CustomExerciseRow exercise={item} />
            </>
          )}
          emptyState={
            <EmptyState
              illustration="workouts"
              title="Add your own lifts"
              message="Create any exercise that Knurl doesn’t list, with photos or a video."
              action={{ label: 'Create an exercise', onPress: createExercise }}
            />
          }
          isRefreshing={isSyncing}
          onRefresh={startSync}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md },
});

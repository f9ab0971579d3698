import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Workout } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { MuscleMap } from '../../../../components/MuscleMap';
import { PagedList } from '../../../../components/PagedList';
import { SectionHeader } from '../../../../components/SectionHeader';
import { StatRow, type Stat } from '../../../../components/StatRow';
import { getTitleVariant, isLongTitle } from '../../../../components/titleVariant';
import { useIsNarrowLayout } from '../../../../components/useIsNarrowLayout';
import type { ExercisesById } from '../../../../domain/exercises';
import { getTrainedMuscles } from '../../../../domain/muscles';
import { normalizeSupersets } from '../../../../domain/supersets';
import { calculateWorkoutTotals } from '../../../../domain/totals';
import { spacing } from '../../../../theme';
import { ItemRow } from './ItemRow';

const MUSCLE_MAP_WIDTH_RATIO = 0.35;
const MAX_MUSCLE_MAP_SIZE = 150;

interface WorkoutOverviewProps {
  workout: Pick<Workout, 'title' | 'description' | 'items'>;
  exercisesById: ExercisesById;
  banner?: ReactNode;
  /** The content below the title: the author, or the labels of the user's own workout. */
  metadata: ReactNode;
  /** The figure after the exercise and set counts. */
  extraStat: Stat;
  isComparing: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** The scrolling content of Workout detail, for the user's own workout or another user's. */
export function WorkoutOverview({
  workout: { title, description, items },
  exercisesById,
  banner,
  metadata,
  extraStat,
  isComparing,
  isRefreshing,
  onRefresh,
}: WorkoutOverviewProps): ReactElement {
  const { width } = useWindowDimensions();
  const { exerciseCount, setCount } = calculateWorkoutTotals(items);
  // Beside the muscle map, a long word would break.
  const hasFullWidthTitle = useIsNarrowLayout() || isLongTitle(title);
  const heading = (
    <AppText role="heading" variant={getTitleVariant(title, 'largeTitle')}>
      {title}
    </AppText>
  );

  return (
    <PagedList
      data={normalizeSupersets(items)}
      emptyState={null}
      isRefreshing={isRefreshing}
      onRefresh={onRefresh}
      renderItem={({ item }) => (
        <ItemRow item={item} exercisesById={exercisesById} isComparing={isComparing} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {banner}
          {hasFullWidthTitle && heading}
          <View style={styles.titleRow}>
            <View style={styles.titleColumn}>
              {!hasFullWidthTitle && heading}
              {metadata}
            </View>
            <MuscleMap
              {...getTrainedMuscles(items, exercisesById)}
              size={Math.min(width * MUSCLE_MAP_WIDTH_RATIO, MAX_MUSCLE_MAP_SIZE)}
            />
          </View>
          {description !== null && <AppText tone="secondary">{description}</AppText>}
          <StatRow
            stats={[
              {
                label: exerciseCount === 1 ? 'Exercise' : 'Exercises',
                value: String(exerciseCount),
              },
              { label: setCount === 1 ? 'Set' : 'Sets', value: String(setCount) },
              extraStat,
            ]}
          />
          <SectionHeader
            title="Exercises"
            detail={isComparing ? 'Your best est. max' : undefined}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleColumn: { flex: 1, gap: spacing.xs },
});

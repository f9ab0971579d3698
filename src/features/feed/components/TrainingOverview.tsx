import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionContent, WorkoutContent } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { MuscleMap } from '../../../components/MuscleMap';
import { getTitleVariant } from '../../../components/titleVariant';
import { useIsWindowNarrow } from '../../../components/useIsWindowNarrow';
import { spacing } from '../../../theme';

/** Below this window width, three figures do not fit beside the map. */
const COMPACT_WINDOW_WIDTH = 385;

interface TrainingOverviewProps {
  content: WorkoutContent | SessionContent;
  /** A line above the title. */
  label?: ReactNode;
  figures: ReactNode;
  /** One row for each of `content.exercises`. */
  rows: readonly { name: string; detail: string }[];
}

/** The layout that the cards of workouts and sessions share. */
export function TrainingOverview({
  content,
  label,
  figures,
  rows,
}: TrainingOverviewProps): ReactElement {
  const isCompact = useIsWindowNarrow(COMPACT_WINDOW_WIDTH);
  const remainingCount = content.exerciseCount - rows.length;
  return (
    <View style={styles.overview}>
      <View style={styles.header}>
        <View style={styles.summary}>
          {label}
          <AppText variant={getTitleVariant(content.title, 'title')} numberOfLines={3}>
            {content.title}
          </AppText>
          {!isCompact && figures}
        </View>
        <MuscleMap
          primary={content.muscleGroups}
          secondary={content.secondaryMuscles}
          size={isCompact ? 64 : 76}
        />
      </View>
      {isCompact && figures}
      {rows.map(({ name, detail }, index) => (
        <View key={index} style={styles.row}>
          <AppText variant="label" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="label" tone="secondary">
            {detail}
          </AppText>
        </View>
      ))}
      {remainingCount > 0 && (
        <AppText variant="label" tone="secondary">
          and {remainingCount} more
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.xs + 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  summary: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  name: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExerciseSummary } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { useAppSelector } from '../../../store/hooks';
import { sizes, spacing } from '../../../theme';
import { selectWeightUnit } from '../../account/accountSlice';
import { formatLastSet, formatMetricBest } from '../comparison';
import { useViewerResults } from '../hooks/useViewerResults';

interface ComparedRowProps {
  exercise: ExerciseSummary;
  children: ReactNode;
}

/** Shows the viewer's results in `exercise` beside `children`, and opens their graph. */
export function ComparedRow({ exercise, children }: ComparedRowProps): ReactElement {
  const unit = useAppSelector(selectWeightUnit);
  const viewer = useViewerResults(exercise);

  if (viewer.results === null) {
    return (
      <View accessible style={styles.row}>
        {children}
        <View style={styles.results}>
          <AppText variant="label" tone="secondary" align="right">
            {viewer.placeholder}
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <AppPressable
      accessibilityHint="Opens your graph"
      onPress={viewer.openGraph}
      style={styles.row}
    >
      {children}
      <View style={styles.results}>
        <AppText variant="bodyStrong" tone="accent" align="right">
          {formatMetricBest(viewer.results.best, unit)}
        </AppText>
        <AppText variant="caption" tone="secondary" align="right">
          {formatLastSet(viewer.results, unit)}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  results: {
    alignSelf: 'flex-start',
    maxWidth: '40%',
    minHeight: sizes.input,
    justifyContent: 'center',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { formatCount } from '../../../domain/numbers';
import { spacing } from '../../../theme';
import { countRecords, type ImportPlan } from '../importPlan';
import { formatRecordCount } from '../importText';

interface ImportProgressProps {
  plan: ImportPlan;
  savedCount: number;
}

export function ImportProgress({ plan, savedCount }: ImportProgressProps): ReactElement {
  const totalCount = countRecords(plan);
  return (
    <EmptyState
      illustration="history"
      title="Importing…"
      message={`${formatCount(savedCount)} of ${formatRecordCount(totalCount, plan)}`}
    >
      <View style={styles.bar}>
        <ProgressBar label="Import progress" progress={savedCount / totalCount} tone="accent" />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', paddingHorizontal: spacing.xxl },
});

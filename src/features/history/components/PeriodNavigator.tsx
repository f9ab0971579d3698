import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';

interface PeriodNavigatorProps {
  periodName: 'week' | 'month';
  title: string;
  detail: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
}

export function PeriodNavigator({
  periodName,
  title,
  detail,
  hasPrevious,
  hasNext,
  onStep,
}: PeriodNavigatorProps): ReactElement {
  return (
    <View style={styles.row}>
      <View accessible aria-live="polite" style={styles.title}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      </View>
      <IconButton
        icon="chevron-back"
        label={`Previous ${periodName}`}
        variant="plain"
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={`Next ${periodName}`}
        variant="plain"
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});

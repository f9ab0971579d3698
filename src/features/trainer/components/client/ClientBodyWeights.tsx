import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { EmptyState } from '../../../../components/EmptyState';
import { PagedList } from '../../../../components/PagedList';
import { SectionHeader } from '../../../../components/SectionHeader';
import { formatRelativeDay } from '../../../../domain/dates';
import { formatQuantity } from '../../../../domain/numbers';
import { formatWeight } from '../../../../domain/weight';
import { useToday } from '../../../../services/useToday';
import { useAppSelector } from '../../../../store/hooks';
import { spacing } from '../../../../theme';
import { selectWeightUnit } from '../../../account/accountSlice';
import { BodyWeightGraph } from '../../../progress/components/BodyWeightGraph';
import { ProgressSkeleton } from '../../../progress/components/ProgressSkeleton';
import { useListClientBodyWeightsQuery } from '../../clientEndpoints';
import { useQueryRefresh } from '../../hooks/useQueryRefresh';
import { QueryFallback } from '../QueryFallback';

interface ClientBodyWeightsProps {
  clientId: string;
}

export function ClientBodyWeights({ clientId }: ClientBodyWeightsProps): ReactElement {
  const query = useListClientBodyWeightsQuery({ clientId });
  const refreshProps = useQueryRefresh(query);
  const unit = useAppSelector(selectWeightUnit);
  const today = useToday();
  const entries = query.currentData?.entries;

  if (entries === undefined) {
    return <QueryFallback query={query} subject="body weight" skeleton={<ProgressSkeleton />} />;
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        illustration="progress"
        title="No body weight yet"
        message="Weights from this client’s Timeline appear here. Their photos and notes stay private."
      />
    );
  }
  return (
    <PagedList
      {...refreshProps}
      data={entries}
      renderItem={({ item }) => (
        <View accessible style={styles.row}>
          <AppText tone="secondary">{formatRelativeDay(item.date, today)}</AppText>
          <AppText variant="bodyStrong" isTabular>
            {formatWeight(item.weightKg, item.enteredUnit, unit)}
          </AppText>
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <BodyWeightGraph entries={entries} unit={unit} today={today} />
          <SectionHeader
            title="Entries"
            detail={formatQuantity(entries.length, 'entry', 'entries')}
          />
        </View>
      }
      emptyState={null}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingBottom: spacing.xs },
});

import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SyncRecord } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SyncStateLabel } from '../../../components/SyncStateLabel';
import { spacing } from '../../../theme';
import { describeRecord } from '../recordText';

interface RecordCardProps {
  record: SyncRecord;
  syncState: ComponentProps<typeof SyncStateLabel>['state'];
  buttons?: ReactNode;
  children?: ReactNode;
}

export function RecordCard({
  record,
  syncState,
  buttons,
  children,
}: RecordCardProps): ReactElement {
  const { title, detail } = describeRecord(record, new Date());
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="label" tone="secondary">
          {record.data.deleted ? `Deleted · ${detail}` : detail}
        </AppText>
        <SyncStateLabel state={syncState} />
      </View>
      {children}
      {buttons ? <View style={styles.buttons}>{buttons}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from '../../../components/IconLabel';
import { spacing } from '../../../theme';
import { formatAttentionReason, formatPersonalBests, type ClientStatus } from '../clientStatus';

interface ClientStatusLabelsProps {
  status: ClientStatus;
}

/** What stands out in a client's week. It has no height if nothing does. */
export function ClientStatusLabels({ status }: ClientStatusLabelsProps): ReactElement {
  const attentionReason = formatAttentionReason(status);
  const personalBests = formatPersonalBests(status);
  return (
    <View style={styles.labels}>
      {attentionReason !== null && (
        <IconLabel icon="alert-circle" tone="streak" label={attentionReason} />
      )}
      {personalBests !== null && <IconLabel icon="trophy" tone="accent" label={personalBests} />}
      {!status.hasAssignment && <IconLabel icon="barbell" label="Nothing assigned" />}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClientSummary } from '../../../../api/generated';
import { AppPressable } from '../../../../components/AppPressable';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { formatQuantity } from '../../../../domain/numbers';
import { formatWeekdays } from '../../../../domain/workoutText';
import { colors, radii, sizes, spacing } from '../../../../theme';
import { UserAvatar } from '../../../media/components/UserAvatar';

interface ClientOptionProps {
  client: ClientSummary;
  isSelected: boolean;
  onToggle: () => void;
}

function formatCurrentPlan({ schedules }: ClientSummary): string {
  if (schedules.length === 0) return 'Nothing assigned';
  const weekdays = [...new Set(schedules.flatMap((schedule) => schedule.scheduledWeekdays))].sort();
  return `${formatQuantity(schedules.length, 'workout')} · ${formatWeekdays(weekdays) || 'Any day'}`;
}

export function ClientOption({ client, isSelected, onToggle }: ClientOptionProps): ReactElement {
  const currentPlan = formatCurrentPlan(client);
  return (
    <AppPressable
      role="checkbox"
      aria-label={client.user.displayName}
      aria-checked={isSelected}
      accessibilityHint={currentPlan}
      onPress={onToggle}
      style={styles.row}
    >
      <UserAvatar user={client.user} size={sizes.touchTarget} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{client.user.displayName}</AppText>
        <AppText variant="label" tone="secondary">
          {currentPlan}
        </AppText>
      </View>
      <View style={[styles.checkbox, isSelected && styles.checked]}>
        {isSelected && <Icon name="checkmark" tone="inverse" size={sizes.iconSmall} />}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  checkbox: {
    width: spacing.xxl,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  checked: { backgroundColor: colors.primary },
});

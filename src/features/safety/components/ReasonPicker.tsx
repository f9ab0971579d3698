import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportReason } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { FieldMessage } from '../../../components/FieldMessage';
import { Icon } from '../../../components/Icon';
import { SettingsCard } from '../../../components/SettingsCard';
import { sizes, spacing } from '../../../theme';
import { REPORT_REASONS } from '../reportFormSchema';

const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or a scam',
  harassment: 'Harassment or hate',
  nudity: 'Nudity or sexual content',
  dangerous: 'Dangerous advice',
  other: 'Something else',
};

interface ReasonPickerProps {
  value: ReportReason | undefined;
  error: string | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReasonPicker({ value, error, onChange }: ReasonPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Reason" style={styles.group}>
      <SettingsCard title="What’s wrong?">
        {REPORT_REASONS.map((reason) => (
          <AppPressable
            key={reason}
            role="radio"
            aria-checked={reason === value}
            onPress={() => onChange(reason)}
            style={styles.option}
          >
            <AppText variant="bodyStrong" style={styles.label}>
              {REASON_LABELS[reason]}
            </AppText>
            {reason === value ? (
              <Icon name="radio-button-on" />
            ) : (
              <Icon name="radio-button-off" tone="secondary" />
            )}
          </AppPressable>
        ))}
      </SettingsCard>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  option: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});

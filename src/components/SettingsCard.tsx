import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface SettingsCardProps {
  title?: string;
  /** Explanatory text below the card. */
  footer?: string;
  /** Rows, such as SettingsRow, SwitchRow or Stepper. The card adds padding and separators. */
  children: ReactNode;
}

export function SettingsCard({ title, footer, children }: SettingsCardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title ? (
        <AppText role="heading" variant="labelStrong" tone="secondary">
          {title}
        </AppText>
      ) : null}
      <Card padding="none">
        {rows.map((row, index) => (
          <View key={row.key} style={[styles.row, index > 0 && styles.separated]}>
            {row}
          </View>
        ))}
      </Card>
      {footer ? (
        <AppText variant="caption" tone="secondary">
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: { marginHorizontal: spacing.lg, paddingVertical: spacing.sm },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
});

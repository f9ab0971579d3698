import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { colors, radii, sizes, spacing } from '../../../theme';

interface AddMediaCardProps {
  label: string;
  hint?: string;
  isBusy: boolean;
  onPress: () => void;
}

/** The empty state of a media field. */
export function AddMediaCard({ label, hint, isBusy, onPress }: AddMediaCardProps): ReactElement {
  return (
    <Card
      variant="dashed"
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={hint}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.icon}>
        {isBusy ? <ActivityIndicator color={colors.text} /> : <Icon name="camera-outline" />}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint ? (
          <AppText variant="label" tone="secondary">
            {hint}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: {
    width: sizes.input,
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  text: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface OfflineBannerProps {
  message: string;
}

/** A notice above cached content. It has no margin, so it fits in the header of a list. */
export function OfflineBanner({ message }: OfflineBannerProps): ReactElement {
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" tone="streak" size={sizes.iconSmall} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  message: { flex: 1 },
});

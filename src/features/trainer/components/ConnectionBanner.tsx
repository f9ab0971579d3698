import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../../components/OfflineBanner';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../sync/syncSlice';
import { spacing } from '../../../theme';

interface ConnectionBannerProps {
  message?: string;
  /** Shows the banner although the device is online. */
  hasFailedRefetch?: boolean;
}

/** A banner below the screen header, displayed while the server is unreachable. */
export function ConnectionBanner({
  message = 'Can’t reach Knurl. This may be out of date, and changes need a connection.',
  hasFailedRefetch = false,
}: ConnectionBannerProps): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline && !hasFailedRefetch) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <OfflineBanner message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});

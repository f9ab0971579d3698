import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { colors, radii, spacing } from '../../../theme';
import { selectHasWriteFailed } from '../activeSessionSlice';
import { writeActiveSession } from '../activeSessionStorage';

/** Renders nothing unless the last write of the active session failed. */
export function WriteFailureBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectHasWriteFailed)) return null;
  return (
    <View style={styles.banner}>
      <AppText role="alert" aria-live="polite" variant="label" style={styles.message}>
        Couldn’t save your latest changes on this phone. Keep Knurl open and free up some space.
      </AppText>
      <Button label="Retry" size="small" onPress={() => dispatch(writeActiveSession())} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.destructiveMuted,
  },
  message: { flex: 1 },
});

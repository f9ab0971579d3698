import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ModalLayer } from './ModalLayer';
import type { ConfirmationOptions } from './OverlayContext';
import { useEntranceProgress } from './useEntranceProgress';

interface ConfirmationDialogProps extends ConfirmationOptions {
  onResolve: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onResolve,
}: ConfirmationDialogProps): ReactElement {
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1.06, 1]) }],
  }));
  return (
    <ModalLayer label={title} onDismiss={() => onResolve(false)}>
      <View style={styles.container}>
        <Animated.View style={[styles.panel, entranceStyle]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            <AppText tone="secondary" align="center">
              {message}
            </AppText>
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onResolve(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onResolve(false)} />
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xl,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '90%',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.lg },
});

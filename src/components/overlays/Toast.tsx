import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import type { ToastOptions } from './OverlayContext';
import { useEntranceProgress } from './useEntranceProgress';

/** Keeps the toast above a tab bar or a ScreenFooter. */
const BOTTOM_OFFSET = 84;

const TONE_ICONS = {
  info: { name: 'information-circle', tone: 'accent' },
  success: { name: 'checkmark-circle', tone: 'gain' },
  error: { name: 'alert-circle', tone: 'destructive' },
} as const;

interface ToastProps {
  options: ToastOptions;
  edge: 'top' | 'bottom';
  onDismiss: () => void;
}

export function Toast({ options, edge, onDismiss }: ToastProps): ReactElement {
  const { message, tone = 'info', action } = options;
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * spacing.lg }],
  }));

  const position =
    edge === 'top'
      ? { top: insets.top + spacing.sm }
      : { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET };

  return (
    <Animated.View
      style={[styles.toast, !action && styles.nonInteractive, position, entranceStyle]}
    >
      <View accessible role="alert" style={styles.content}>
        <Icon {...TONE_ICONS[tone]} size={sizes.iconSmall} />
        <AppText variant="labelStrong" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <Button
          {...action}
          size="small"
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    minHeight: sizes.controlLarge,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
  nonInteractive: { pointerEvents: 'none' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  message: { flex: 1 },
});

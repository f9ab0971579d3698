import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { MenuAction } from './overlays/OverlayContext';
import { colors, maxFontScales, radii, sizes, spacing } from '../theme';

interface SwipeableRowProps {
  /** The buttons that a swipe to the left reveals. */
  actions: readonly MenuAction[];
  children: ReactNode;
}

export function SwipeableRow({ actions, children }: SwipeableRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { width: windowWidth } = useWindowDimensions();
  return (
    <Swipeable
      overshootRight={false}
      // A closed row ignores a swipe to the right, which is the back gesture on iOS.
      dragOffsetFromLeftEdge={isOpen ? undefined : windowWidth}
      rightThreshold={sizes.touchTarget}
      childrenContainerStyle={styles.foreground}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden={!isOpen} style={styles.actions}>
          {actions.map((action) => (
            <ActionButton
              key={action.label}
              {...action}
              onPress={() => {
                swipeable.close();
                action.onPress();
              }}
            />
          ))}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

function ActionButton({ label, icon, isDestructive, onPress }: MenuAction): ReactElement {
  const tone = isDestructive ? 'destructive' : 'primary';
  return (
    <AppPressable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, isDestructive && styles.destructiveAction]}
    >
      {icon && <Icon name={icon} tone={tone} size={sizes.iconSmall} />}
      <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={maxFontScales.compact}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // The background is opaque to cover the buttons behind a translucent card.
  foreground: { borderRadius: radii.card, backgroundColor: colors.background },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  destructiveAction: { backgroundColor: colors.destructiveMuted },
});

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './overlays/ModalLayer';
import { useEntranceProgress } from './overlays/useEntranceProgress';

/** A downward drag of the header closes the sheet above either threshold, in pt and pt/s. */
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

interface BottomSheetProps {
  /** Defaults to true, for a sheet that its parent mounts conditionally. */
  isVisible?: boolean;
  title: string;
  /** Requests closing. The sheet stays open until the parent hides it. */
  onClose: () => void;
  /** Content that stays visible below the scrolling area and above the keyboard. */
  footer?: ReactNode;
  /** Set to false if `children` is a list. The sheet then has its full height and no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  isVisible = true,
  ...sheetProps
}: BottomSheetProps): ReactElement | null {
  if (!isVisible) {
    return null;
  }
  return (
    <ModalLayer label={sheetProps.title} onDismiss={() => sheetProps.onClose()}>
      <SheetPanel {...sheetProps} />
    </ModalLayer>
  );
}

function SheetPanel({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: Omit<BottomSheetProps, 'isVisible'>): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useEntranceProgress();
  const dragOffset = useSharedValue(0);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      dragOffset.set(withTiming(0, { duration: motion.transitionDurationMs }));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        onClose();
      }
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
      pointerEvents="box-none"
    >
      <Animated.View
        style={[
          styles.panel,
          !isScrollable && styles.fullHeight,
          { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom },
          positionStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fullHeight}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});

import { useContext, useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { colors } from '../../theme';
import { ToastOutletContext, useOverlayController } from './OverlayContext';
import { useEntranceProgress } from './useEntranceProgress';

interface ModalLayerProps {
  /** The name of the dialog for screen readers. */
  label: string;
  /** Called on a backdrop press, Android back and the VoiceOver escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Renders `children` over a backdrop that covers the window. Layers stack in mount order.
 *
 * iOS cannot present a Modal while another is visible or being dismissed, so there the layer is a
 * FullWindowOverlay, which is a plain subview of the window.
 */
export function ModalLayer({ label, onDismiss, children }: ModalLayerProps): ReactElement {
  const layerId = useId();
  const { registerLayer } = useOverlayController();
  const { toast, topLayerId } = useContext(ToastOutletContext);
  const isTopLayer = topLayerId === layerId;
  const progress = useEntranceProgress();
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => registerLayer(layerId), [registerLayer, layerId]);

  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={styles.backdrop}
        />
      </Animated.View>
      {children}
      {isTopLayer && toast}
    </GestureHandlerRootView>
  );

  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View
          role="dialog"
          aria-hidden={!isTopLayer}
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label={label}
      aria-hidden={!isTopLayer}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
});

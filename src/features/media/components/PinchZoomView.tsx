import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '../../../theme';

const MAX_SCALE = 4;

/** Magnifies `children` around the focal point of a pinch, until the fingers are lifted. */
export function PinchZoomView({ children }: PropsWithChildren): ReactElement {
  const scale = useSharedValue(1);
  const center = useSharedValue({ x: 0, y: 0 });
  const focalPoint = useSharedValue({ x: 0, y: 0 });

  const pinchGesture = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => focalPoint.set({ x: focalX, y: focalY }))
    .onUpdate((event) => scale.set(Math.min(MAX_SCALE, Math.max(1, event.scale))))
    .onFinalize(() => scale.set(withTiming(1, { duration: motion.transitionDurationMs })));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (focalPoint.get().x - center.get().x) * (1 - scale.get()) },
      { translateY: (focalPoint.get().y - center.get().y) * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinchGesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          center.set({ x: layout.width / 2, y: layout.height / 2 })
        }
        style={styles.frame}
      >
        <Animated.View style={[styles.frame, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});

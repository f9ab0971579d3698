import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { motion } from '../../theme';

/** Animates from 0 to 1 on mount. Under Reduce Motion, Reanimated sets 1 immediately. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: motion.transitionDurationMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);
  return progress;
}

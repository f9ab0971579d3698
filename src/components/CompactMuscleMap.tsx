import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { BODY_IMAGE, LAYER_IMAGES } from './muscles/muscleImages';
import { formatMuscleMapLabel, type MuscleMapProps } from './muscles/muscleMapProps';

/** MuscleMap as a stack of pre-rendered images, for list rows. It is sharp up to a size of 120. */
export function CompactMuscleMap({
  primary,
  secondary = [],
  size = 100,
}: MuscleMapProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={formatMuscleMapLabel(primary)}
      style={{ width: size, height: size }}
    >
      <Image source={BODY_IMAGE} fadeDuration={0} style={styles.layer} />
      {[...new Set([...secondary, ...primary])].map((muscleGroup) => (
        <Image
          key={muscleGroup}
          source={LAYER_IMAGES[muscleGroup]}
          fadeDuration={0}
          style={[styles.layer, !primary.includes(muscleGroup) && styles.secondary]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
  secondary: { opacity: 0.45 },
});

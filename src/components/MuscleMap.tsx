import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { MuscleGroup } from '../api/generated';
import { BODY_IMAGE, LAYER_IMAGES } from './illustrations/muscleImages';

interface MuscleMapProps {
  primary: readonly MuscleGroup[];
  secondary?: readonly MuscleGroup[];
  /** The width and height of the front and back figures together. Sharp up to 160. */
  size?: number;
}

/** Stacks one pre-rendered image per muscle group, which is cheap enough for list rows. */
export function MuscleMap({ primary, secondary = [], size = 150 }: MuscleMapProps): ReactElement {
  const primaryNames = [...new Set(primary)].map((muscleGroup) => muscleGroup.replace('_', ' '));
  return (
    <View
      accessible
      role="img"
      aria-label={`Muscles worked: ${primaryNames.join(', ') || 'none'}`}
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

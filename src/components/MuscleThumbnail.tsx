import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { MuscleGroup } from '../api/generated';
import { colors, radii } from '../theme';
import { THUMBNAIL_IMAGES } from './illustrations/muscleImages';

interface MuscleThumbnailProps {
  muscleGroup: MuscleGroup;
  /** 48 for an exercise and 64 for a workout. */
  size?: number;
}

export function MuscleThumbnail({ muscleGroup, size = 48 }: MuscleThumbnailProps): ReactElement {
  return (
    <Image
      aria-hidden
      source={THUMBNAIL_IMAGES[muscleGroup]}
      fadeDuration={0}
      style={[styles.thumbnail, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.thumbnail, backgroundColor: colors.card },
});

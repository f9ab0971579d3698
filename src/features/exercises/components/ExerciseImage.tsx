import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ExerciseSummary } from '../../../api/generated';
import { MuscleThumbnail } from '../../../components/MuscleThumbnail';
import { radii } from '../../../theme';
import { MediaImage } from '../../media/components/MediaImage';

export const EXERCISE_IMAGE_SIZE = 48;

interface ExerciseImageProps {
  exercise: Pick<ExerciseSummary, 'muscleGroup' | 'mediaIds'>;
}

/** The first photo of an exercise, or else its muscle group. */
export function ExerciseImage({ exercise }: ExerciseImageProps): ReactElement {
  const [mediaId] = exercise.mediaIds;
  const muscleThumbnail = (
    <MuscleThumbnail muscleGroup={exercise.muscleGroup} size={EXERCISE_IMAGE_SIZE} />
  );
  if (mediaId === undefined) {
    return muscleThumbnail;
  }
  return <MediaImage mediaId={mediaId} placeholder={muscleThumbnail} style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { width: EXERCISE_IMAGE_SIZE, height: EXERCISE_IMAGE_SIZE, borderRadius: radii.thumbnail },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { ExerciseSummary } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { Icon } from '../../../components/Icon';
import { MuscleThumbnail } from '../../../components/MuscleThumbnail';
import { useAppSelector } from '../../../store/hooks';
import { colors, radii, sizes, spacing } from '../../../theme';
import { UploadOverlay } from '../../media/components/UploadOverlay';
import { useMedia } from '../../media/hooks/useMedia';
import { selectUpload } from '../../media/queue/uploadsSlice';
import { EXERCISE_IMAGE_SIZE, ExerciseImage } from './ExerciseImage';

interface ExerciseMediaButtonProps {
  exercise: Pick<ExerciseSummary, 'name' | 'muscleGroup'> & { mediaIds?: string[] };
}

/** The thumbnail of an exercise. If the exercise has media, it is a button that opens the viewer. */
export function ExerciseMediaButton({ exercise }: ExerciseMediaButtonProps): ReactElement {
  const { name, muscleGroup, mediaIds = [] } = exercise;
  const navigation = useNavigation();
  const firstMedia = useMedia(mediaIds[0] ?? null);
  const queuedId = useAppSelector((state) => mediaIds.find((id) => selectUpload(state, id)));

  if (firstMedia.status === 'unavailable' && mediaIds.length <= 1) {
    return <MuscleThumbnail muscleGroup={muscleGroup} />;
  }

  function openViewer(): void {
    Keyboard.dismiss();
    navigation.navigate('MediaViewer', { title: name, mediaIds });
  }

  const isVideo = firstMedia.status === 'available' && firstMedia.kind === 'video';
  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        <AppPressable
          aria-label={isVideo ? `Play video of ${name}` : `View photos of ${name}`}
          onPress={openViewer}
        >
          <ExerciseImage exercise={{ muscleGroup, mediaIds }} />
        </AppPressable>
        {queuedId && <UploadOverlay mediaId={queuedId} isCompact />}
      </View>
      {!queuedId && (
        <View style={styles.badge}>
          <Icon name={isVideo ? 'play' : 'expand'} tone="inverse" size={sizes.iconInline - 2} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: EXERCISE_IMAGE_SIZE },
  frame: { borderRadius: radii.thumbnail, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: sizes.iconSmall,
    height: sizes.iconSmall,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
});

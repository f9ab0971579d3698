import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SectionHeader } from '../../../components/SectionHeader';
import { FILE_LIMITS } from '../../../domain/limits';
import { colors, radii, spacing } from '../../../theme';
import { AddMediaCard } from '../../media/components/AddMediaCard';
import { MediaImage } from '../../media/components/MediaImage';
import { RemoveMediaButton } from '../../media/components/RemoveMediaButton';
import { UploadOverlay } from '../../media/components/UploadOverlay';
import { VideoPreview } from '../../media/components/VideoPreview';
import { useMedia } from '../../media/hooks/useMedia';
import { useMediaPicker } from '../../media/hooks/useMediaPicker';
import type { ExerciseControl } from './useExerciseForm';

const { maxImagesPerExercise, maxVideoDurationSec } = FILE_LIMITS;

interface ExerciseMediaFieldProps {
  control: ExerciseControl;
}

/** Holds either several images or one video. */
export function ExerciseMediaField({ control }: ExerciseMediaFieldProps): ReactElement {
  const navigation = useNavigation();
  const { value: mediaIds, onChange } = useController({ control, name: 'mediaIds' }).field;
  const title = useWatch({ control, name: 'name' });
  const firstMedia = useMedia(mediaIds[0] ?? null);
  const firstFile = firstMedia.status === 'available' ? firstMedia : null;
  const isEmpty = mediaIds.length === 0;
  const addLabel = isEmpty ? 'Add photos or a video' : 'Add photos';
  const { openPicker, isPicking } = useMediaPicker({
    title: addLabel,
    kinds: isEmpty ? ['image', 'video'] : ['image'],
    maxImageCount: maxImagesPerExercise - mediaIds.length,
    onPicked: (pickedIds) => onChange([...mediaIds, ...pickedIds]),
  });

  if (isEmpty) {
    const hint = `Show how it’s done with up to ${maxImagesPerExercise} photos, or one video of ${maxVideoDurationSec} seconds or less.`;
    return <AddMediaCard label={addLabel} hint={hint} isBusy={isPicking} onPress={openPicker} />;
  }

  const videoUri = firstFile?.kind === 'video' ? firstFile.source.uri : null;
  // A single file that has not loaded may be a video.
  const hasImages = mediaIds.length > 1 || firstFile?.kind === 'image';
  return (
    <View style={styles.field}>
      <SectionHeader
        title="How it’s done"
        detail={hasImages ? `${mediaIds.length} of ${maxImagesPerExercise}` : undefined}
      />
      <View style={styles.grid}>
        {mediaIds.map((mediaId, index) => {
          const name = videoUri ? 'video' : `photo ${index + 1}`;
          return (
            <View key={mediaId} style={[styles.cell, videoUri !== null && styles.videoCell]}>
              <View style={styles.tile}>
                <AppPressable
                  aria-label={`View ${name}`}
                  onPress={() =>
                    navigation.navigate('MediaViewer', { title, mediaIds, initialIndex: index })
                  }
                  style={styles.fill}
                >
                  {videoUri ? (
                    <VideoPreview uri={videoUri} />
                  ) : (
                    <MediaImage mediaId={mediaId} style={styles.fill} />
                  )}
                </AppPressable>
                <UploadOverlay mediaId={mediaId} />
                {!isPicking && (
                  <RemoveMediaButton
                    label={`Remove ${name}`}
                    onPress={() => onChange(mediaIds.filter((id) => id !== mediaId))}
                  />
                )}
              </View>
            </View>
          );
        })}
        {hasImages && mediaIds.length < maxImagesPerExercise && (
          <View style={styles.cell}>
            <Card variant="dashed" aria-label={addLabel} onPress={openPicker} style={styles.add}>
              {isPicking ? <ActivityIndicator color={colors.text} /> : <Icon name="add" />}
              <AppText variant="labelStrong">{addLabel}</AppText>
            </Card>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', aspectRatio: 1, padding: spacing.xs },
  videoCell: { width: '100%', aspectRatio: 4 / 3 },
  tile: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
  fill: { flex: 1 },
  add: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});

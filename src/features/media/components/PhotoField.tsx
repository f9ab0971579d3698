import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { FieldMessage } from '../../../components/FieldMessage';
import { radii, spacing } from '../../../theme';
import { useMediaPicker } from '../hooks/useMediaPicker';
import { AddMediaCard } from './AddMediaCard';
import { MediaImage } from './MediaImage';
import { RemoveMediaButton } from './RemoveMediaButton';
import { UploadOverlay } from './UploadOverlay';

interface PhotoFieldProps {
  mediaId: string | null;
  onChange: (mediaId: string | null) => void;
  hint?: string;
  /** The width of the preview divided by its height. */
  aspectRatio?: number;
}

/** A form field for one optional photo. Its value is a media id. */
export function PhotoField({
  mediaId,
  onChange,
  hint,
  aspectRatio = 1,
}: PhotoFieldProps): ReactElement {
  const { openPicker, isPicking } = useMediaPicker({
    title: mediaId === null ? 'Add a photo' : 'Change photo',
    onPicked: ([pickedId]) => onChange(pickedId),
  });

  if (mediaId === null) {
    return <AddMediaCard label="Add a photo" hint={hint} isBusy={isPicking} onPress={openPicker} />;
  }
  return (
    <View style={styles.field}>
      <MediaImage mediaId={mediaId} label="Your photo" style={[styles.preview, { aspectRatio }]}>
        <UploadOverlay mediaId={mediaId} />
        <Button
          label="Change"
          aria-label="Change photo"
          size="small"
          icon="camera-outline"
          isLoading={isPicking}
          onPress={openPicker}
          style={styles.changeButton}
        />
        <RemoveMediaButton label="Remove photo" onPress={() => onChange(null)} />
      </MediaImage>
      <FieldMessage hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  preview: { borderRadius: radii.card },
  changeButton: { position: 'absolute', top: spacing.xs, left: spacing.sm },
});

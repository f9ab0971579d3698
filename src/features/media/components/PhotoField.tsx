import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { FieldMessage } from '../../../components/FieldMessage';
import { radii, spacing } from '../../../theme';
import { type PhotoValueProps, usePhotoMenu } from '../hooks/usePhotoMenu';
import { AddMediaCard } from './AddMediaCard';
import { MediaImage } from './MediaImage';
import { UploadOverlay } from './UploadOverlay';

interface PhotoFieldProps extends PhotoValueProps {
  hint?: string;
  /** Width divided by height. Omit it on a screen that shows the photo elsewhere. */
  previewAspectRatio?: number;
}

/** A form field for one optional photo. */
export function PhotoField({
  mediaId,
  onChange,
  hint,
  previewAspectRatio: aspectRatio,
}: PhotoFieldProps): ReactElement {
  const { label, openPicker, isPicking } = usePhotoMenu({ mediaId, onChange });

  if (mediaId === null || aspectRatio === undefined) {
    return <AddMediaCard label={label} hint={hint} isBusy={isPicking} onPress={openPicker} />;
  }
  return (
    <View style={styles.field}>
      <MediaImage mediaId={mediaId} label="Your photo" style={[styles.preview, { aspectRatio }]}>
        <UploadOverlay mediaId={mediaId} />
        <Button
          label="Change"
          aria-label={label}
          size="small"
          icon="camera-outline"
          isLoading={isPicking}
          onPress={openPicker}
          style={styles.changeButton}
        />
      </MediaImage>
      <FieldMessage hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  preview: { borderRadius: radii.card },
  changeButton: { position: 'absolute', top: spacing.sm, right: spacing.md },
});

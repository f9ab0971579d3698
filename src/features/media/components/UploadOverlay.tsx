import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { colors, spacing } from '../../../theme';
import { useUploadStatus } from '../hooks/useUploadStatus';
import { UploadBadge, type UploadBadgeProps } from './UploadBadge';

/**
 * An UploadBadge that covers its parent with a retry button after a failure. Controls must not be
 * nested, so it is a sibling of a pressable image, never its child.
 */
export function UploadOverlay({ mediaId, isCompact }: UploadBadgeProps): ReactElement {
  const status = useUploadStatus(mediaId);
  if (status?.state !== 'failed') {
    return <UploadBadge mediaId={mediaId} isCompact={isCompact} />;
  }

  const buttonProps = { icon: 'refresh', onPress: status.retryUpload } as const;
  return (
    <View style={[StyleSheet.absoluteFill, styles.failure]}>
      {isCompact ? (
        <IconButton {...buttonProps} label="Retry upload" />
      ) : (
        <>
          <AppText variant="labelStrong">Upload failed</AppText>
          <Button {...buttonProps} label="Retry" aria-label="Retry upload" size="small" />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.backdrop,
  },
});

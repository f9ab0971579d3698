import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { colors, radii, sizes, spacing } from '../../../theme';
import { useUploadStatus } from '../hooks/useUploadStatus';

const BADGES = {
  waiting: { icon: 'cloud-upload-outline', label: 'Waiting to upload', tone: 'primary' },
  rejected: { icon: 'alert-circle', label: 'Can’t be uploaded', tone: 'destructive' },
} as const;

interface UploadOverlayProps {
  mediaId: string;
  /** Omits the text, for a frame narrower than about 160 pt. */
  isCompact?: boolean;
}

/**
 * Covers its parent with the state of an upload, and renders nothing once the media is ready. It
 * can contain a retry button, so it is a sibling of a pressable image, never its child.
 */
export function UploadOverlay({
  mediaId,
  isCompact = false,
}: UploadOverlayProps): ReactElement | null {
  const status = useUploadStatus(mediaId);
  if (status === null) {
    return null;
  }

  if (status.state === 'failed') {
    const buttonProps = { icon: 'refresh', onPress: status.retryUpload } as const;
    return (
      <View style={[StyleSheet.absoluteFill, styles.failure]}>
        {isCompact ? (
          <IconButton {...buttonProps} label="Retry upload" variant="primary" />
        ) : (
          <>
            <AppText variant="labelStrong">Upload failed</AppText>
            <Button {...buttonProps} label="Retry" aria-label="Retry upload" size="small" />
          </>
        )}
      </View>
    );
  }

  if (status.state === 'sending') {
    return (
      <View style={[styles.badge, styles.progress]}>
        <ProgressBar label="Upload progress" progress={status.progress} />
      </View>
    );
  }

  const { icon, label, tone } = BADGES[status.state];
  return (
    <View accessible role="img" aria-label={label} style={[styles.badge, styles.label]}>
      <Icon name={icon} tone={tone} size={sizes.iconInline} />
      {!isCompact && (
        <AppText variant="captionStrong" tone={tone}>
          {label}
        </AppText>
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
  badge: {
    position: 'absolute',
    bottom: spacing.xs,
    left: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  progress: { right: spacing.xs },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});

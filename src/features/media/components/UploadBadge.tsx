import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { colors, radii, sizes, spacing } from '../../../theme';
import { useUploadStatus } from '../hooks/useUploadStatus';

const LABELS = {
  waiting: { icon: 'cloud-upload-outline', label: 'Waiting to upload', tone: 'primary' },
  failed: { icon: 'alert-circle', label: 'Upload failed', tone: 'destructive' },
  rejected: { icon: 'alert-circle', label: 'Can’t upload', tone: 'destructive' },
} as const;

export interface UploadBadgeProps {
  mediaId: string;
  /** Omits the text, for a thumbnail. */
  isCompact?: boolean;
}

/** Shows the state of an upload at the bottom of its parent, and nothing once the media is ready. */
export function UploadBadge({ mediaId, isCompact = false }: UploadBadgeProps): ReactElement | null {
  const status = useUploadStatus(mediaId);
  if (status === null) {
    return null;
  }

  const badgeStyle = [styles.badge, !isCompact && styles.large];
  if (status.state === 'sending') {
    return (
      <View style={[badgeStyle, styles.progress]}>
        <ProgressBar label="Upload progress" progress={status.progress} />
      </View>
    );
  }

  const { icon, label, tone } = LABELS[status.state];
  return (
    <View accessible role="img" aria-label={label} style={[badgeStyle, styles.label]}>
      <Icon name={icon} tone={tone} size={sizes.iconInline} />
      {!isCompact && (
        <AppText variant="captionStrong" tone={tone} allowFontScaling={false}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    margin: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  large: { marginBottom: spacing.sm, marginHorizontal: spacing.xs + 2, padding: spacing.xs + 2 },
  progress: { right: 0 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

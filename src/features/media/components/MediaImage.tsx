import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { colors } from '../../../theme';
import { type MediaState, useMedia } from '../hooks/useMedia';

interface MediaImageProps {
  mediaId: string;
  /** The URL that the response with `mediaId` contained, if any. */
  url?: string | null;
  /** The description for screen readers. Omit it inside a labelled control. */
  label?: string;
  contentFit?: 'cover' | 'contain';
  /** Shown instead of an icon while there is no image, and for a video. */
  placeholder?: ReactNode;
  /** The size and corner radius of the frame, which keeps its size while the image loads. */
  style?: StyleProp<ViewStyle>;
  /** Content above the image, such as an UploadOverlay. */
  children?: ReactNode;
}

export function MediaImage({
  mediaId,
  url = null,
  label,
  contentFit = 'cover',
  placeholder,
  style,
  children,
}: MediaImageProps): ReactElement {
  // A URL from a stored response may have expired. Without it, `useMedia` requests a new one.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const media = useMedia(mediaId, url === failedUrl ? null : url);

  return (
    <View style={[styles.frame, style]}>
      {placeholder ?? <Icon name={getPlaceholderIcon(media)} tone="secondary" />}
      {media.status === 'available' && media.kind === 'image' && (
        <Image
          source={media.source}
          recyclingKey={mediaId}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          contentFit={contentFit}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

function getPlaceholderIcon(media: MediaState): IconName {
  if (media.status === 'error') {
    return 'cloud-offline-outline';
  }
  return media.status === 'available' && media.kind === 'video' ? 'videocam' : 'image-outline';
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
});

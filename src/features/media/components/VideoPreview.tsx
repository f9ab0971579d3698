import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { colors, radii, sizes } from '../../../theme';

interface VideoPreviewProps {
  uri: string;
}

/** Fills its parent with the first frame of a video and a play icon. */
export function VideoPreview({ uri }: VideoPreviewProps): ReactElement {
  const player = useVideoPlayer(uri);
  return (
    <View aria-hidden style={styles.frame}>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="cover"
        // Android's default surface ignores the rounded corners of its parent.
        surfaceType="textureView"
        style={styles.video}
      />
      <View style={styles.playIcon}>
        <Icon name="play" tone="inverse" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
  playIcon: {
    width: sizes.controlLarge,
    height: sizes.controlLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});

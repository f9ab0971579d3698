import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { colors } from '../../../theme';

interface VideoPlayerProps {
  uri: string;
  label: string;
  onRetry: () => void;
}

/** Plays a video in a loop, with the system's controls. */
export function VideoPlayer({ uri, label, onRetry }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    // The default mode would stop the music that the user trains to.
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    player.play();
  }, [player]);

  if (status === 'error') {
    return (
      <ErrorState
        title="Can’t play this video"
        message="Check your connection and try again."
        onRetry={onRetry}
      />
    );
  }
  return (
    <View aria-label={label} style={styles.frame}>
      <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />
      {status === 'loading' && (
        <ActivityIndicator color={colors.text} style={[StyleSheet.absoluteFill, styles.spinner]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  video: { width: '100%', height: '100%' },
  spinner: { pointerEvents: 'none' },
});

import { useState } from 'react';
import { View } from 'react-native';

interface MockPlayer {
  uri: string;
  status: string;
  play: () => void;
  addListener: () => { remove: () => void };
}

export function useVideoPlayer(uri: string): MockPlayer {
  const [player] = useState(() => ({
    uri,
    status: 'readyToPlay',
    play: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  }));
  return player;
}

export function VideoView(props: { player: MockPlayer }) {
  return <View testID="video" {...props} />;
}

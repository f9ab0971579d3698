import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { RequestErrorState } from '../../../components/RequestErrorState';
import { colors } from '../../../theme';
import { useMedia } from '../hooks/useMedia';
import { PinchZoomView } from './PinchZoomView';
import { VideoPlayer } from './VideoPlayer';

interface ViewerPageProps {
  mediaId: string;
  label: string;
}

export function ViewerPage(pageProps: ViewerPageProps): ReactElement {
  // A new key mounts the content again, which renews an old URL and reloads the file.
  const [retryCount, setRetryCount] = useState(0);
  return (
    <PageContent key={retryCount} {...pageProps} onRetry={() => setRetryCount(retryCount + 1)} />
  );
}

interface PageContentProps extends ViewerPageProps {
  onRetry: () => void;
}

function PageContent({ mediaId, label, onRetry }: PageContentProps): ReactElement {
  const media = useMedia(mediaId);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  switch (media.status) {
    case 'loading':
      return <ActivityIndicator aria-label="Loading" color={colors.text} style={styles.fill} />;
    case 'error':
      return (
        <RequestErrorState
          title="Couldn’t load this photo or video"
          error={media.error}
          onRetry={media.refetch}
        />
      );
    case 'uploading':
      return (
        <EmptyState
          illustration="timeline"
          title="Still uploading"
          message="It shows here as soon as the upload finishes."
        />
      );
    case 'unavailable':
      return (
        <EmptyState
          illustration="search"
          title="No longer available"
          message="Its owner removed it or stopped sharing it."
        />
      );
  }

  const { kind, source } = media;
  if (kind === 'video') {
    // A renewed URL gets a new player, without the error that an expired URL caused.
    return <VideoPlayer key={source.uri} uri={source.uri} label={label} onRetry={onRetry} />;
  }
  if (source.uri === failedUri) {
    return (
      <ErrorState
        title="Can’t load this photo"
        message="Check your connection and try again."
        onRetry={onRetry}
      />
    );
  }
  return (
    <PinchZoomView>
      <Image
        source={source}
        accessible
        accessibilityLabel={label}
        contentFit="contain"
        allowDownscaling={false}
        onError={() => setFailedUri(source.uri)}
        style={styles.fill}
      />
    </PinchZoomView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedPost } from '../../../api/generated';
import { Icon } from '../../../components/Icon';
import { colors, radii } from '../../../theme';

const IMAGE_LAYOUTS = {
  session: { description: 'Session photo', aspectRatio: 1, contentFit: 'cover' },
  graph: { description: 'Progress graph', aspectRatio: 4 / 3, contentFit: 'contain' },
  timeline: { description: 'Progress photo', aspectRatio: 4 / 5, contentFit: 'cover' },
} as const;

interface PostImageProps {
  post: FeedPost;
}

/** The frame has its final size while the image uploads or loads, so the list does not shift. */
export function PostImage({ post }: PostImageProps): ReactElement | null {
  const { author, content, imageUrl, mediaId } = post;
  if (mediaId === null || content.type === 'workout') {
    return null;
  }
  const { description, aspectRatio, contentFit } = IMAGE_LAYOUTS[content.type];
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <Icon name="image-outline" tone="secondary" />
      {imageUrl !== null && (
        <Image
          // The signature in the URL changes with every response, so the URL is no cache key.
          source={{ uri: imageUrl, cacheKey: mediaId }}
          accessible
          alt={`${description} by ${author.displayName}`}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
});

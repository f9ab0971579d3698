import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { FeedPost } from '../../../api/generated';
import { radii } from '../../../theme';
import { MediaImage } from '../../media/components/MediaImage';
import { UploadBadge } from '../../media/components/UploadBadge';

const IMAGE_LAYOUTS = {
  session: { description: 'Session photo', aspectRatio: 1, contentFit: 'cover' },
  graph: { description: 'Progress graph', aspectRatio: 1, contentFit: 'contain' },
  timeline: { description: 'Progress photo', aspectRatio: 4 / 5, contentFit: 'cover' },
} as const;

interface PostImageProps {
  post: FeedPost;
  /** Shown in the frame until the image covers it. */
  placeholder?: ReactNode;
}

/** The frame has its final size while the image uploads or loads, so the list does not shift. */
export function PostImage({ post, placeholder }: PostImageProps): ReactElement | null {
  const { author, content, imageUrl, mediaId } = post;
  if (mediaId === null || content.type === 'workout') {
    return null;
  }
  const { description, aspectRatio, contentFit } = IMAGE_LAYOUTS[content.type];
  return (
    <MediaImage
      mediaId={mediaId}
      url={imageUrl}
      label={`${description} by ${author.displayName}`}
      contentFit={contentFit}
      placeholder={placeholder}
      style={[styles.frame, { aspectRatio }]}
    >
      <UploadBadge mediaId={mediaId} />
    </MediaImage>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.thumbnail },
});

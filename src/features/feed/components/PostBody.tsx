import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedPost, PostContent } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectWeightUnit } from '../../account/accountSlice';
import { GraphPostContent } from './GraphPostContent';
import { PostImage } from './PostImage';
import { SessionPostContent } from './SessionPostContent';
import { TimelinePostContent } from './TimelinePostContent';
import { WorkoutPostContent } from './WorkoutPostContent';

const TRUNCATED_LINE_COUNT = 4;

interface PostBodyProps {
  post: FeedPost;
  /** Shows the caption and note in full. */
  isExpanded?: boolean;
}

interface ContentByTypeProps {
  content: PostContent;
  maxLineCount: number | undefined;
}

export function PostBody({ post, isExpanded = false }: PostBodyProps): ReactElement {
  const maxLineCount = isExpanded ? undefined : TRUNCATED_LINE_COUNT;
  const content = <ContentByType content={post.content} maxLineCount={maxLineCount} />;
  // The image of a graph contains the same figures as its text.
  const hasGraphImage = post.content.type === 'graph' && post.mediaId !== null;
  return (
    <View style={styles.body}>
      {post.caption ? <AppText numberOfLines={maxLineCount}>{post.caption}</AppText> : null}
      {!hasGraphImage && content}
      <PostImage post={post} placeholder={hasGraphImage ? content : undefined} />
    </View>
  );
}

function ContentByType({ content, maxLineCount }: ContentByTypeProps): ReactElement {
  const unit = useAppSelector(selectWeightUnit);
  switch (content.type) {
    case 'workout':
      return <WorkoutPostContent content={content} />;
    case 'session':
      return <SessionPostContent content={content} unit={unit} />;
    case 'graph':
      return <GraphPostContent content={content} unit={unit} />;
    case 'timeline':
      return <TimelinePostContent content={content} unit={unit} maxLineCount={maxLineCount} />;
  }
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingVertical: spacing.sm },
});

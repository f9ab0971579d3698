import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { FeedPost } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useIsWindowNarrow } from '../../../components/useIsWindowNarrow';

/** Below this window width, the label does not fit in a card's row. */
const COMPACT_WINDOW_WIDTH = 385;

interface ComparePostButtonProps {
  post: FeedPost;
}

export function ComparePostButton({ post }: ComparePostButtonProps): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsWindowNarrow(COMPACT_WINDOW_WIDTH);

  function openComparison(): void {
    if (post.content.type === 'workout' && post.workoutId !== null) {
      navigation.navigate('WorkoutDetail', { workoutId: post.workoutId, isComparing: true });
    } else {
      navigation.navigate('PostComparison', { postId: post.id });
    }
  }

  const action = {
    label: 'Compare',
    icon: 'git-compare-outline',
    onPress: openComparison,
  } as const;
  if (isCompact) {
    return <IconButton {...action} />;
  }
  return <Button {...action} variant="secondary" size="small" />;
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { FeedPost } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { useToast } from '../../../components/OverlayProvider';
import { useWorkoutCopy } from '../../workouts/hooks/useWorkoutCopy';

interface SavePostButtonProps {
  post: FeedPost;
}

export function SavePostButton({ post }: SavePostButtonProps): ReactElement {
  const { id: postId, workoutId, savedCopyId } = post;
  const navigation = useNavigation();
  const showToast = useToast();
  const { isSaved, saveCopy } = useWorkoutCopy({
    source: workoutId === null ? { postId } : { workoutId },
    savedCopyId,
  });

  // A toast instead of navigation, so that a double press on Save does not leave the screen.
  function showLibraryLink(): void {
    showToast({
      message: 'This workout is in your Library',
      action: {
        label: 'View',
        onPress: () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true }),
      },
    });
  }

  if (isSaved) {
    return (
      <Button
        label="Saved"
        icon="bookmark"
        variant="secondary"
        size="small"
        onPress={showLibraryLink}
      />
    );
  }
  return <Button label="Save" icon="bookmark-outline" size="small" onPress={saveCopy} />;
}

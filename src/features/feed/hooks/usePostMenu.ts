import { useNavigation } from '@react-navigation/native';

import type { FeedPost, PostContent } from '../../../api/generated';
import { useActionMenu, useConfirmation, useToast } from '../../../components/OverlayProvider';
import type { MenuAction } from '../../../components/overlays/OverlayContext';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../account/accountSlice';
import { useShareLinkAction } from '../../links/hooks/useShareLinkAction';
import { useSafetyActions } from '../../safety/hooks/useSafetyActions';
import { deletePost } from '../postThunks';
import { selectIsPostUnsent } from '../selectors';

/** Returns a function that opens the menu of `post`. `onRemoved` follows a deletion or a block. */
export function usePostMenu(post: FeedPost, onRemoved?: () => void): () => void {
  const { author, workoutId } = post;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showActionMenu = useActionMenu();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const viewerId = useAppSelector(selectUserId);
  const isUnsent = useAppSelector((state) => selectIsPostUnsent(state, post.id));
  const title = `Post by ${author.displayName}`;
  const shareLink = useShareLinkAction({ type: 'post', id: post.id }, title);
  const safetyActions = useSafetyActions(
    { target: 'post', targetId: post.id, user: author },
    onRemoved,
  );

  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this post?',
      message: formatDeletionMessage(post.content),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deletePost(post.id));
      showToast({ message: 'Post deleted' });
      onRemoved?.();
    }
  });

  return function showPostMenu(): void {
    const actions: MenuAction[] = isUnsent ? [] : [shareLink];
    if (workoutId !== null) {
      actions.push({
        label: 'View workout',
        icon: 'barbell-outline',
        onPress: () => navigation.navigate('WorkoutDetail', { workoutId }),
      });
    }
    if (author.id === viewerId) {
      actions.push({
        label: 'Delete post',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: confirmDeletion,
      });
    } else {
      actions.push({
        label: 'View profile',
        icon: 'person-outline',
        onPress: () => navigation.navigate('UserProfile', { userId: author.id }),
      });
    }
    showActionMenu({ title, actions: [...actions, ...safetyActions] });
  };
}

function formatDeletionMessage(content: PostContent): string {
  switch (content.type) {
    case 'workout':
      return `Your post of “${content.title}” will be deleted. The workout stays in your Library and on your profile.`;
    case 'session':
      return `Your post “${content.title}” will be deleted. The session stays in your history.`;
    case 'graph':
      return `Your post of the ${content.exerciseName} graph will be deleted. Your progress stays as it is.`;
    case 'timeline':
      return 'Your check-in post will be deleted. The entry stays in your Timeline.';
  }
}

import { getErrorMessage } from '../../../api/errorMessages';
import { useConfirmation, useToast } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { type FollowTarget, toggleFollow } from '../followThunks';

const FAILURE_MESSAGES = {
  none: 'Couldn’t follow.',
  requested: 'Couldn’t cancel your request.',
  following: 'Couldn’t unfollow.',
} as const;

/** Returns a function that follows, withdraws the request or unfollows, by `followState`. */
export function useFollowToggle(target: FollowTarget): () => void {
  const { user, followState, approvesFollowers } = target;
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();

  function confirmUnfollow(): Promise<boolean> {
    return requestConfirmation({
      title: `Unfollow @${user.handle}?`,
      message: approvesFollowers
        ? 'To follow them again, you’ll need their approval.'
        : 'Their posts will leave your Feed.',
      confirmLabel: 'Unfollow',
      isDestructive: true,
    });
  }

  const [handlePress] = useAsyncAction(async () => {
    const mayLoseApproval = followState === 'following' && approvesFollowers !== false;
    if (mayLoseApproval && !(await confirmUnfollow())) {
      return;
    }
    haptics.playSelection();
    try {
      await dispatch(toggleFollow(target));
    } catch (error) {
      const message = `${FAILURE_MESSAGES[followState]} ${getErrorMessage(error)}`;
      showToast({ message, tone: 'error' });
    }
  });
  return handlePress;
}

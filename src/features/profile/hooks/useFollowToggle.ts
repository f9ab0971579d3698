import { getErrorMessage } from '../../../api/errorMessages';
import type { UserProfile } from '../../../api/generated';
import { useConfirmation, useToast } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { useFollowUserMutation, useUnfollowUserMutation } from '../profileEndpoints';

const FAILURE_MESSAGES = {
  none: 'Couldn’t follow.',
  requested: 'Couldn’t cancel your request.',
  following: 'Couldn’t unfollow.',
} as const;

/** Returns a function that follows, withdraws the request or unfollows, by `followState`. */
export function useFollowToggle(profile: UserProfile): () => void {
  const { user, followState, approvesFollowers } = profile;
  const { haptics } = useServices();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const [followUser] = useFollowUserMutation();
  const [unfollowUser] = useUnfollowUserMutation();

  function confirmUnfollow(): Promise<boolean> {
    return requestConfirmation({
      title: `Unfollow @${user.handle}?`,
      message: 'To follow them again, you’ll need their approval.',
      confirmLabel: 'Unfollow',
      isDestructive: true,
    });
  }

  const [toggleFollow] = useAsyncAction(async () => {
    const losesApproval = followState === 'following' && approvesFollowers;
    if (losesApproval && !(await confirmUnfollow())) {
      return;
    }
    haptics.playSelection();
    const { error } = await (followState === 'none' ? followUser(profile) : unfollowUser(user.id));
    if (error) {
      const message = `${FAILURE_MESSAGES[followState]} ${getErrorMessage(error)}`;
      showToast({ message, tone: 'error' });
    }
  });
  return toggleFollow;
}

import { useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '../../../api/errorMessages';
import type { BlockedUser } from '../../../api/generated';
import { useConfirmation, useToast } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import { blockUser } from '../blockUser';

/** Returns a function that asks for confirmation and then blocks `user`. */
export function useBlockUser(user: BlockedUser, onBlocked?: () => void): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const [confirmBlock] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Block ${user.displayName}?`,
      message:
        'You won’t see each other’s profiles, posts, workouts or comments. Follows and any trainer link between you end. They aren’t notified.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      await dispatch(blockUser(user.id));
    } catch (error) {
      showToast({
        message: `@${user.handle} wasn’t blocked. ${getErrorMessage(error)}`,
        tone: 'error',
      });
      return;
    }
    showToast({ message: `@${user.handle} is blocked. You can unblock them in Settings.` });
    // The user may have left the screen during the request.
    if (navigation.isFocused()) {
      onBlocked?.();
    }
  });
  return confirmBlock;
}

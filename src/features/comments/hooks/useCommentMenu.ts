import { getErrorMessage } from '../../../api/errorMessages';
import type { Comment } from '../../../api/generated';
import { useActionMenu, useConfirmation, useToast } from '../../../components/OverlayProvider';
import type { MenuAction } from '../../../components/overlays/OverlayContext';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../account/accountSlice';
import { useSafetyActions } from '../../safety/hooks/useSafetyActions';
import { useDeleteCommentMutation } from '../commentEndpoints';

const EXCERPT_LENGTH = 80;

/** Returns a function that opens the menu of `comment`. */
export function useCommentMenu(comment: Comment, postAuthorId: string): () => void {
  const { id, author, body } = comment;
  const showActionMenu = useActionMenu();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const viewerId = useAppSelector(selectUserId);
  const safetyActions = useSafetyActions({ target: 'comment', targetId: id, user: author });
  const [deleteComment] = useDeleteCommentMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this comment?',
      message: `“${formatExcerpt(body)}” will be deleted for everyone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { error } = await deleteComment(comment);
    if (error) {
      showToast({ message: `Comment not deleted. ${getErrorMessage(error)}`, tone: 'error' });
    }
  }

  return function showCommentMenu(): void {
    const deleteAction: MenuAction = {
      label: 'Delete comment',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    };
    const canDelete = viewerId === author.id || viewerId === postAuthorId;
    showActionMenu({
      title: `Comment by ${author.displayName}`,
      actions: canDelete ? [...safetyActions, deleteAction] : safetyActions,
    });
  };
}

function formatExcerpt(text: string): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' '));
  const suffix = codePoints.length > EXCERPT_LENGTH ? '…' : '';
  return codePoints.slice(0, EXCERPT_LENGTH).join('') + suffix;
}

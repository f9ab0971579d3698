import type { TrainerInvite } from '../../../api/generated';
import { useConfirmation, useToast } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { formatInviteCode, formatInviteMessage } from '../inviteCode';
import { useRevokeInviteMutation } from '../linkEndpoints';

interface InviteActions {
  shareInvite: () => void;
  revokeInvite: () => void;
}

export function useInviteActions({ id, code }: TrainerInvite): InviteActions {
  const { sharing } = useServices();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [sendRevocation] = useRevokeInviteMutation();

  const [shareInvite] = useAsyncAction(() => sharing.shareText(formatInviteMessage(code)));
  const [revokeInvite] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Revoke ${formatInviteCode(code)}?`,
      message: 'Nobody will be able to join you with this code.',
      confirmLabel: 'Revoke code',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRevocation(id).unwrap();
      showToast({ message: 'Invite code revoked' });
    }
  });
  return { shareInvite, revokeInvite };
}

import type { UserSummary } from '../../../api/generated';
import type { LabeledAction } from '../../../components/labeledAction';
import { useShareLinkAction } from '../../links/hooks/useShareLinkAction';

export function useShareProfileAction({
  id,
  displayName,
}: Pick<UserSummary, 'id' | 'displayName'>): Required<LabeledAction> {
  return { ...useShareLinkAction({ type: 'profile', id }, displayName), label: 'Share profile' };
}

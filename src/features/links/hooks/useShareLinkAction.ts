import type { LabeledAction } from '../../../components/labeledAction';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { createLinkUrl, type LinkTarget } from '../linkUrls';

/** Returns a menu or button action that shares the text "`title` on Knurl" with the link. */
export function useShareLinkAction(target: LinkTarget, title: string): Required<LabeledAction> {
  const { sharing } = useServices();
  const [shareLink] = useAsyncAction(() =>
    sharing.shareText(`${title} on Knurl\n${createLinkUrl(target)}`),
  );
  return { label: 'Share link', icon: 'share-outline', onPress: shareLink };
}

import { useNavigation } from '@react-navigation/native';

import type { UserSummary } from '../../../api/generated';
import { useConfirmation, useToast } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useEndTrainerLinkMutation } from '../linkEndpoints';

const CONSEQUENCES = {
  client:
    'They stop seeing your sessions, graphs and body weight at once. You keep the workouts they assigned.',
  trainer:
    'You stop seeing their sessions, graphs and body weight at once. They keep the workouts you assigned.',
};

type EndLink = (linkId: string, otherUser: UserSummary) => Promise<void>;

/** Returns an action that confirms, ends a link and closes the screen, and whether it is running. */
export function useEndLink(viewerRole: keyof typeof CONSEQUENCES): [EndLink, boolean] {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [endTrainerLink, { isLoading }] = useEndTrainerLinkMutation();

  const [endLink] = useAsyncAction(async (linkId: string, { displayName }: UserSummary) => {
    const isConfirmed = await requestConfirmation({
      title: `End link with ${displayName}?`,
      message: CONSEQUENCES[viewerRole],
      confirmLabel: 'End link now',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await endTrainerLink(linkId).unwrap();
    showToast({ message: `Link with ${displayName} ended` });
    if (navigation.isFocused()) navigation.goBack();
  });
  return [endLink, isLoading];
}

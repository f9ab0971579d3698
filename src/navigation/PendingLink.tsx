import { StackActions, useNavigation } from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from 'react';

import { useServices } from '../services/ServicesContext';
import { type LinkRoute, parseLinkUrl } from './linking';

interface PendingLink {
  route: LinkRoute;
  markAsOpened: () => void;
}

const PendingLinkContext = createContext<PendingLink | null>(null);

/** Holds the latest link until a navigator exists, which is after sign-in and Profile setup. */
export function PendingLinkProvider({ children }: PropsWithChildren): ReactElement {
  const { links } = useServices();
  const [pendingLink, setPendingLink] = useState<PendingLink | null>(null);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const route = url === null ? null : parseLinkUrl(url);
      if (route !== null) {
        setPendingLink({ route, markAsOpened: () => setPendingLink(null) });
      }
    }

    links
      .getInitialUrl()
      .then(handleUrl)
      .catch((error: unknown) => console.warn('Reading the launch URL failed', error));
    return links.onUrl(handleUrl);
  }, [links]);

  return <PendingLinkContext value={pendingLink}>{children}</PendingLinkContext>;
}

/** Pushes the screen of the pending link. Render it after the root navigator, as its sibling. */
export function PendingLinkOpener(): null {
  const navigation = useNavigation();
  const pendingLink = useContext(PendingLinkContext);

  useEffect(() => {
    if (pendingLink !== null) {
      navigation.dispatch(StackActions.push(pendingLink.route.name, pendingLink.route.params));
      pendingLink.markAsOpened();
    }
  }, [navigation, pendingLink]);

  return null;
}

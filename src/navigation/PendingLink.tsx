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
import { readPendingUrl, removePendingUrl, writePendingUrl } from './pendingLinkStorage';

interface PendingLink {
  route: LinkRoute;
  markAsOpened: () => void;
}

const PendingLinkContext = createContext<PendingLink | null>(null);

function logLinkError(error: unknown): void {
  console.warn('Reading or storing the pending link failed', error);
}

/**
 * Holds the latest link until a navigator exists, which is after sign-in and Profile setup. The
 * link is also stored, because the system may end the process while the user signs in.
 */
export function PendingLinkProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [pendingLink, setPendingLink] = useState<PendingLink | null>(null);

  useEffect(() => {
    function markAsOpened(): void {
      setPendingLink(null);
      removePendingUrl(services).catch(logLinkError);
    }

    function handleUrl(url: string): void {
      const route = parseLinkUrl(url);
      if (route !== null) {
        writePendingUrl(services, url).catch(logLinkError);
        setPendingLink({ route, markAsOpened });
      }
    }

    async function handleLaunch(): Promise<void> {
      const launchUrl = await services.links.getInitialUrl();
      const isLaunchedByLink = launchUrl !== null && parseLinkUrl(launchUrl) !== null;
      const url = isLaunchedByLink ? launchUrl : await readPendingUrl(services);
      if (url !== null) handleUrl(url);
    }

    handleLaunch().catch(logLinkError);
    return services.links.onUrl(handleUrl);
  }, [services]);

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

import { type ReactElement, useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { OfflineBanner } from './OfflineBanner';
import { ScreenToolbar } from './ScreenToolbar';

interface ConnectionBannerProps {
  /** The consequence for this screen, displayed after the cause. */
  detail?: string;
  /** Displays the banner although the device is online. */
  hasFailedRequest?: boolean;
  /** Adds the margins for a position between the header and the scrolling content. */
  isPinned?: boolean;
}

/** Renders nothing while the server is reachable. */
export function ConnectionBanner({
  detail = 'This may be out of date.',
  hasFailedRequest = false,
  isPinned = false,
}: ConnectionBannerProps): ReactElement | null {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.onConnectivityChange(setIsOnline), [network]);

  if (isOnline && !hasFailedRequest) {
    return null;
  }
  const cause = isOnline ? 'Can’t reach Knurl.' : 'You’re offline.';
  const banner = <OfflineBanner message={`${cause} ${detail}`} />;
  return isPinned ? <ScreenToolbar>{banner}</ScreenToolbar> : banner;
}

import type { LinkService } from '../../src/services/links';

/** The sessionStorage key of the URL that launches the app at the next page load. */
export const INITIAL_URL_KEY = 'knurl.initialUrl';

/** A CustomEvent of this type on `window` opens its `detail` in the running app. */
export const OPEN_URL_EVENT = 'knurl:open-url';

export const browserLinks: LinkService = {
  async getInitialUrl() {
    const url = sessionStorage.getItem(INITIAL_URL_KEY);
    sessionStorage.removeItem(INITIAL_URL_KEY);
    return url;
  },

  onUrl(listener) {
    function handleEvent(event: Event): void {
      if (event instanceof CustomEvent) {
        listener(String(event.detail));
      }
    }
    window.addEventListener(OPEN_URL_EVENT, handleEvent);
    return () => window.removeEventListener(OPEN_URL_EVENT, handleEvent);
  },
};

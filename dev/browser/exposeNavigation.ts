import { navigationRef } from '../../src/navigation/RootNavigator';

declare global {
  interface Window {
    navigationRef: typeof navigationRef;
  }
}

/** Lets the screenshot suite list the routes, and open one without visiting the screens before it. */
export function exposeNavigation(): void {
  window.navigationRef = navigationRef;
}

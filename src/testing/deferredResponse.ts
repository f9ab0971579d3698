import { act } from '@testing-library/react-native';

interface DeferredResponse {
  response: Promise<Response>;
  sendResponse: (response: Response) => Promise<void>;
}

/** Returns a response for a route handler, which stays pending until `sendResponse` is called. */
export function createDeferredResponse(): DeferredResponse {
  let resolveResponse: (response: Response) => void;
  return {
    response: new Promise((resolve) => (resolveResponse = resolve)),
    sendResponse: (response) => act(async () => resolveResponse(response)),
  };
}

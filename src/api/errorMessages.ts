import { StorageError } from '../services/scopedStorage';
import { ApiError, NetworkError } from './ApiError';

/** Returns the cause of `error` and its remedy, in the user's words. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return 'Can’t reach Knurl. Check your connection and try again.';
  }
  if (error instanceof ApiError) {
    return getStatusMessage(error.status);
  }
  if (error instanceof StorageError) {
    return error.operation === 'read'
      ? 'Couldn’t read your data on this phone. Nothing was changed.'
      : 'Couldn’t save on this phone. Free up some space and try again.';
  }
  return 'Something went wrong. Please try again.';
}

function getStatusMessage(status: number): string {
  switch (status) {
    case 401:
      return 'Please sign in again.';
    case 403:
      return 'Your account isn’t allowed to do that.';
    case 404:
      return 'This is no longer available.';
    case 409:
      return 'That changed in the meantime. Refresh and try again.';
    case 413:
      return 'That’s too large to send.';
    case 400:
    case 422:
      return 'Knurl couldn’t accept that. Check what you entered.';
    case 429:
      return 'That’s a lot at once. Wait a moment and try again.';
    default:
      return 'Knurl is having trouble right now. Try again in a moment.';
  }
}

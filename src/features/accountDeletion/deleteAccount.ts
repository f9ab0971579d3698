import type { AppThunk } from '../../store/types';

/**
 * Deletes the account on the server, then all of its data on this device. If the response is lost,
 * the next request gets 401 `account_deleted`, which has the same effect.
 */
export function deleteAccount(): AppThunk {
  return async (_dispatch, _getState, { callApi, onSignOut }) => {
    await callApi((client) => client.DELETE('/me'));
    onSignOut('account_deleted');
  };
}

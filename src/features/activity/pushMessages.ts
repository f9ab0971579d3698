import { createAction } from '@reduxjs/toolkit';

import { baseApi } from '../../api/baseApi';
import type { PushMessage } from '../../api/generated';
import { addActionListener } from '../../store/listeners';
import type { AppThunk, BackgroundTask } from '../../store/types';
import { appResumed, syncRequested } from '../../sync/syncSlice';

export const pushMessageReceived = createAction<PushMessage>('push/pushMessageReceived');

/** Runs `effect` for each message from the server. */
export function addPushMessageListener(effect: (message: PushMessage) => void): BackgroundTask {
  return addActionListener(pushMessageReceived.match, (action) => {
    if (pushMessageReceived.match(action)) {
      effect(action.payload);
    }
  });
}

/** Dispatches each message from the server, and refreshes the data that it names. */
export function startPushMessages(): BackgroundTask {
  return (dispatch, _getState, { accessToken, services }) => {
    let hasConnected = false;
    const removeListener = services.push.onMessage((message) => {
      dispatch(pushMessageReceived(message));
      dispatch(refreshChangedData(message));
      if (message.type === 'ready' && hasConnected) {
        dispatch(appResumed());
        dispatch(baseApi.internalActions.onOnline());
      }
      hasConnected = true;
    });
    // The 401 of that sync signs out. Unlike the socket, it tells whether the account was deleted.
    const endRegistration = services.push.register(accessToken, () => dispatch(syncRequested()));

    return () => {
      endRegistration();
      removeListener();
    };
  };
}

function refreshChangedData(message: PushMessage): AppThunk<void> {
  return (dispatch) => {
    switch (message.type) {
      case 'ready':
        dispatch(syncRequested());
        dispatch(baseApi.util.invalidateTags(['Activity']));
        break;
      case 'activity_changed':
        dispatch(baseApi.util.invalidateTags(['Activity']));
        break;
      case 'records_changed':
        void dispatch(requestSyncIfBehind(message.cursor));
        break;
    }
  };
}

function requestSyncIfBehind(serverCursor: number): AppThunk {
  return async (dispatch, getState, { syncMutex }) => {
    // A push from this device also causes a message, and the running sync pulls that change.
    await syncMutex.waitForUnlock();
    if (getState().sync.pullProgress.cursor < serverCursor) {
      dispatch(syncRequested());
    }
  };
}

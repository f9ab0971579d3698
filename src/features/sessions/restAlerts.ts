import { Mutex } from 'async-mutex';

import { addStateListener } from '../../store/listeners';
import type { AppThunk, BackgroundTask } from '../../store/types';
import { selectRestPeriod } from './activeSessionSlice';

const NOTIFICATION_ID = 'rest-timer';

/** A timer that fires later than this was suspended with the app, so its haptic is dropped. */
const MAX_HAPTIC_DELAY_MS = 2_000;

function getRemainingRestMs(): AppThunk<number> {
  return (_dispatch, getState, { services }) => {
    const rest = selectRestPeriod(getState());
    return rest === null ? 0 : Date.parse(rest.endsAt) - services.getCurrentTime().getTime();
  };
}

function updateRestNotification(): AppThunk {
  return async (dispatch, getState, { services: { notifications } }) => {
    await notifications.cancelNotification(NOTIFICATION_ID);
    if (dispatch(getRemainingRestMs()) <= 0 || !(await notifications.requestPermission())) return;

    // The rest may have changed or ended while the permission prompt was open.
    const rest = selectRestPeriod(getState());
    if (rest !== null && dispatch(getRemainingRestMs()) > 0) {
      await notifications.scheduleNotification({
        id: NOTIFICATION_ID,
        title: 'Rest is over',
        body: 'Time for your next set.',
        date: new Date(rest.endsAt),
      });
    }
  };
}

/** Signals the end of each rest with a local notification, and with a haptic if the app is open. */
export function startRestAlerts(): BackgroundTask {
  return (dispatch, _getState, { services }) => {
    const notificationMutex = new Mutex();
    let hapticTimer: ReturnType<typeof setTimeout> | undefined;

    function enqueueNotificationTask(task: () => Promise<void>): void {
      notificationMutex
        .runExclusive(task)
        .catch((error: unknown) => console.warn('Updating the rest notification failed', error));
    }

    function playEndHaptic(): void {
      if (-dispatch(getRemainingRestMs()) < MAX_HAPTIC_DELAY_MS) services.haptics.playSuccess();
    }

    function scheduleAlerts(): void {
      clearTimeout(hapticTimer);
      const remainingMs = dispatch(getRemainingRestMs());
      if (remainingMs > 0) hapticTimer = setTimeout(playEndHaptic, remainingMs);
      enqueueNotificationTask(() => dispatch(updateRestNotification()));
    }

    scheduleAlerts();
    const removeListener = dispatch(addStateListener(selectRestPeriod, scheduleAlerts));
    return () => {
      removeListener();
      clearTimeout(hapticTimer);
      enqueueNotificationTask(() => services.notifications.cancelNotification(NOTIFICATION_ID));
    };
  };
}

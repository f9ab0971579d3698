import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export interface LocalNotification {
  /** Scheduling a notification replaces the pending one with the same id. */
  id: string;
  title: string;
  body: string;
  date: Date;
}

export interface NotificationService {
  /** Shows the system prompt at most once per launch. Resolves to true if alerts are allowed. */
  requestPermission(): Promise<boolean>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Removes the notification with `id`, whether it is pending or delivered. */
  cancelNotification(id: string): Promise<void>;
}

const CHANNEL_ID = 'timers';

export function createNotificationService(): NotificationService {
  let hasPrompted = false;

  // Without a handler, a notification that fires in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: false,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      if (Platform.OS === 'android') {
        // Android 13 shows no permission prompt until a channel exists.
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: 'Rest timer',
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      // `status` is not usable here: Android 13 reports `denied` before the first prompt.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted || !canAskAgain || hasPrompted) {
        return granted;
      }
      hasPrompted = true;
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async scheduleNotification({ id, title, body, date }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },

    async cancelNotification(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
  };
}

import * as Notifications from 'expo-notifications';

import { createNotificationService } from '../notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

function mockMissingPermission(canAskAgain: boolean): void {
  const permission = { status: 'denied', granted: false, canAskAgain };
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue(permission as Notifications.NotificationPermissionsStatus);
}

beforeEach(() => jest.clearAllMocks());

test('the prompt is shown for the denied status that Android 13 starts with', async () => {
  mockMissingPermission(true);

  await expect(createNotificationService().requestPermission()).resolves.toBe(true);
});

test('a permanent denial resolves to false', async () => {
  mockMissingPermission(false);

  await expect(createNotificationService().requestPermission()).resolves.toBe(false);
});

test('the prompt is shown once per launch', async () => {
  mockMissingPermission(true);
  const service = createNotificationService();

  await service.requestPermission();
  await service.requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a notification is scheduled with its id, a sound and a date trigger', async () => {
  const date = new Date('2027-01-08T18:01:30Z');

  await createNotificationService().scheduleNotification({
    id: 'rest',
    title: 'Title',
    body: 'Body',
    date,
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'rest',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date, channelId: 'timers' },
  });
});

test('cancelling removes the pending and the delivered notification', async () => {
  await createNotificationService().cancelNotification('rest');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('rest');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('rest');
});

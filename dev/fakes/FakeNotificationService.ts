import type { LocalNotification, NotificationService } from '../../src/services/notifications';

/** Records scheduled notifications and delivers none. */
export class FakeNotificationService implements NotificationService {
  isPermissionGranted = true;
  scheduledNotifications: LocalNotification[] = [];

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    await this.cancelNotification(notification.id);
    this.scheduledNotifications.push(notification);
  }

  async cancelNotification(id: string): Promise<void> {
    this.scheduledNotifications = this.scheduledNotifications.filter((other) => other.id !== id);
  }
}

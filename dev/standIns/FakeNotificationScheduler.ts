import type { Clock } from '../../src/services/clock/Clock';
import type {
  NotificationKind,
  NotificationScheduler,
  ScheduledNotification,
} from '../../src/services/notifications/NotificationScheduler';

export class FakeNotificationScheduler implements NotificationScheduler {
  isPermissionGranted = true;
  isExactAlarmAllowed = true;
  permissionRequestCount = 0;

  private notifications: ScheduledNotification[] = [];
  private undeliveredPress: NotificationKind | null = null;
  private readonly listeners = new Set<(kind: NotificationKind) => void>();

  constructor(private readonly clock: Clock) {}

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isPermissionGranted;
  }

  async canScheduleExactly(): Promise<boolean> {
    return this.isExactAlarmAllowed;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.isExactAlarmAllowed = true;
  }

  async schedule(notification: ScheduledNotification): Promise<void> {
    if (this.isDue(notification)) {
      throw new Error(
        `timestamp ${notification.timestamp} is not in the future`,
      );
    }
    this.removePending([notification.id]);
    this.notifications.push(notification);
  }

  async cancel(notificationIds: string[]): Promise<void> {
    this.removePending(notificationIds);
  }

  async cancelAll(): Promise<void> {
    this.notifications = this.listDelivered();
  }

  onPress(listener: (kind: NotificationKind) => void): () => void {
    this.listeners.add(listener);
    if (this.undeliveredPress) {
      listener(this.undeliveredPress);
      this.undeliveredPress = null;
    }
    return () => this.listeners.delete(listener);
  }

  /** Without a listener, this simulates the tap that launches the app. */
  pressNotification(kind: NotificationKind): void {
    this.undeliveredPress = this.listeners.size === 0 ? kind : null;
    this.listeners.forEach(listener => listener(kind));
  }

  listPending(): ScheduledNotification[] {
    return this.notifications.filter(notification => !this.isDue(notification));
  }

  listDelivered(): ScheduledNotification[] {
    return this.notifications.filter(notification => this.isDue(notification));
  }

  private isDue({ timestamp }: ScheduledNotification): boolean {
    return timestamp <= this.clock.getTimestamp();
  }

  private removePending(notificationIds: string[]): void {
    this.notifications = this.notifications.filter(
      notification =>
        this.isDue(notification) || !notificationIds.includes(notification.id),
    );
  }
}

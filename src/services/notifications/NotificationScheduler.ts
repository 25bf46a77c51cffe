import type { Timestamp } from '../../domain/dates/localDate';

export type NotificationKind = 'companion' | 'reminder';

export interface ScheduledNotification {
  /** Scheduling an id again replaces the pending notification. */
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** Must be in the future. */
  timestamp: Timestamp;
}

export interface NotificationScheduler {
  hasPermission(): Promise<boolean>;
  /** Prompts if the OS allows it. Resolves with true when notifications are permitted. */
  requestPermission(): Promise<boolean>;
  /** False when Android denies exact alarms, so that a notification may be late. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(notificationIds: string[]): Promise<void>;
  cancelAll(): Promise<void>;
  /**
   * Reports taps, including the one that launched the app.
   * Returns a function that unsubscribes.
   */
  onPress(listener: (kind: NotificationKind) => void): () => void;
}

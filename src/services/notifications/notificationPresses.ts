import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type {
  NotificationKind,
  NotificationScheduler,
} from './NotificationScheduler';

/** The `data` of every notification that the app schedules. */
export type NotificationData = {
  kind: NotificationKind;
  /** Differs between notifications that reuse one id. */
  deliveryKey: string;
};

/**
 * Must run while the entry point loads, because notifee requires its background handler
 * then. A press that arrives before the first listener is kept for that listener.
 */
export function observeNotificationPresses(
  logError: (error: unknown) => void,
): NotificationScheduler['onPress'] {
  const listeners = new Set<(kind: NotificationKind) => void>();
  let pendingKind: NotificationKind | undefined;
  let lastDeliveryKey: string | undefined;

  function flushPendingPress(): void {
    const kind = pendingKind;
    if (kind && listeners.size > 0) {
      pendingKind = undefined;
      listeners.forEach(listener => listener(kind));
    }
  }

  function handlePress(notification: Notification | undefined): void {
    const data = notification?.data as NotificationData | undefined;
    // Android can report the launching press both as an event and as the initial notification.
    if (data && data.deliveryKey !== lastDeliveryKey) {
      lastDeliveryKey = data.deliveryKey;
      pendingKind = data.kind;
      flushPendingPress();
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  notifee
    .getInitialNotification()
    .then(initialPress => handlePress(initialPress?.notification))
    .catch(logError);

  return listener => {
    listeners.add(listener);
    flushPendingPress();
    return () => listeners.delete(listener);
  };
}

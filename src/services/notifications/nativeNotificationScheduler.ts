import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type AndroidChannel,
  type NotificationSettings,
} from '@notifee/react-native';
import { lightColors } from '../../constants/colors';
import {
  observeNotificationPresses,
  type NotificationData,
} from './notificationPresses';
import type {
  NotificationKind,
  NotificationScheduler,
  ScheduledNotification,
} from './NotificationScheduler';

// Android shows the names in its settings.
const ANDROID_CHANNELS: Record<NotificationKind, AndroidChannel> = {
  companion: {
    id: 'companion',
    name: '3-minute companion',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  reminder: {
    id: 'reminder',
    name: 'Daily reminder',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
};

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

async function canScheduleExactly(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleNotification({
  id,
  kind,
  title,
  body,
  timestamp,
}: ScheduledNotification): Promise<void> {
  const channel = ANDROID_CHANNELS[kind];
  await notifee.createChannel(channel);
  // notifee drops an exact alarm that is not permitted, and reports no error.
  const alarmType = (await canScheduleExactly())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const data: NotificationData = { kind, deliveryKey: `${id}@${timestamp}` };

  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data,
      android: {
        channelId: channel.id,
        smallIcon: 'ic_notification',
        color: lightColors.primary,
        // Without a pressAction, a press does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: alarmType },
    },
  );
}

export function createNativeNotificationScheduler(
  logError: (error: unknown) => void,
): NotificationScheduler {
  return {
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    canScheduleExactly,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    schedule: scheduleNotification,
    cancel: notificationIds =>
      notifee.cancelTriggerNotifications(notificationIds),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress: observeNotificationPresses(logError),
  };
}

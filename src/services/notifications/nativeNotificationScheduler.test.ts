import {
  EVENT_EMITTER_METHODS,
  installNativeModules,
} from '../../../test/native/installNativeModules';

// The names of notifee's native events.
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT = 'app.notifee.notification-event-background';

const NOTIFICATION = {
  id: 'companion',
  kind: 'companion',
  title: 'Three minutes',
  body: 'That was a step.',
  timestamp: Date.parse('2027-01-13T10:03Z'),
};

function installNotifee(platform) {
  const nativeNotifee = {
    ...EVENT_EMITTER_METHODS,
    ANDROID_API_LEVEL: 34,
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelTriggerNotificationsWithIds: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({ android: {} })),
    requestPermission: jest.fn(),
  };
  const { DeviceEventEmitter } = installNativeModules(platform, {
    NotifeeApiModule: nativeNotifee,
  });
  const library = require('@notifee/react-native');

  return {
    library,
    nativeNotifee,
    createScheduler: () =>
      require('./nativeNotificationScheduler').createNativeNotificationScheduler(
        jest.fn(),
      ),
    emitEvent: (name, typeName, notification) =>
      DeviceEventEmitter.emit(name, {
        type: library.EventType[typeName],
        detail: { notification },
      }),
  };
}

/** Returns the notification as the native module receives it. */
async function buildNativeNotification(fields) {
  const { nativeNotifee, createScheduler } = installNotifee('android');
  await createScheduler().schedule({ ...NOTIFICATION, ...fields });
  return nativeNotifee.createTriggerNotification.mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-13T10:00Z') });
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s, schedules with %s', async (setting, expectedType) => {
  const { library, nativeNotifee, createScheduler } = installNotifee('android');
  nativeNotifee.getNotificationSettings.mockResolvedValue({
    android: { alarm: library.AndroidNotificationSetting[setting] },
  });

  await createScheduler().schedule(NOTIFICATION);

  const [, trigger] = nativeNotifee.createTriggerNotification.mock.lastCall;
  expect(trigger.timestamp).toBe(NOTIFICATION.timestamp);
  expect(library.AlarmType[trigger.alarmManager.type]).toBe(expectedType);
});

test('iOS always schedules exactly', async () => {
  const scheduler = installNotifee('ios').createScheduler();

  expect(await scheduler.canScheduleExactly()).toBe(true);
});

test.each(['companion', 'reminder'])(
  'creates the Android channel of a %s notification',
  async kind => {
    const { nativeNotifee, createScheduler } = installNotifee('android');

    await createScheduler().schedule({ ...NOTIFICATION, kind });

    const [channel] = nativeNotifee.createChannel.mock.lastCall;
    const [notification] =
      nativeNotifee.createTriggerNotification.mock.lastCall;
    expect(notification.android.channelId).toBe(channel.id);
  },
);

test('a press on an Android notification launches the app', async () => {
  const notification = await buildNativeNotification();

  expect(notification.android.pressAction.launchActivity).toBe('default');
});

test('rejects a past timestamp', async () => {
  const scheduler = installNotifee('ios').createScheduler();

  await expect(
    scheduler.schedule({ ...NOTIFICATION, timestamp: Date.now() - 1 }),
  ).rejects.toThrow('must be in the future');
});

test('cancels pending notifications by id', async () => {
  const { nativeNotifee, createScheduler } = installNotifee('ios');

  await createScheduler().cancel(['companion']);

  expect(nativeNotifee.cancelTriggerNotificationsWithIds).toHaveBeenCalledWith([
    'companion',
  ]);
});

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('status %s gives permission %s', async (status, expected) => {
  const { library, nativeNotifee, createScheduler } = installNotifee('ios');
  const settings = { authorizationStatus: library.AuthorizationStatus[status] };
  nativeNotifee.getNotificationSettings.mockResolvedValue(settings);
  nativeNotifee.requestPermission.mockResolvedValue(settings);
  const scheduler = createScheduler();

  expect(await scheduler.hasPermission()).toBe(expected);
  expect(await scheduler.requestPermission()).toBe(expected);
});

describe('onPress', () => {
  test.each([FOREGROUND_EVENT, IOS_BACKGROUND_EVENT])(
    'reports a press from %s',
    async eventName => {
      const notification = await buildNativeNotification({ kind: 'reminder' });
      const { createScheduler, emitEvent } = installNotifee('ios');
      const listener = jest.fn();
      createScheduler().onPress(listener);

      emitEvent(eventName, 'PRESS', notification);

      expect(listener.mock.calls).toEqual([['reminder']]);
    },
  );

  test('ignores a delivery', async () => {
    const notification = await buildNativeNotification();
    const { createScheduler, emitEvent } = installNotifee('android');
    const listener = jest.fn();
    createScheduler().onPress(listener);

    emitEvent(FOREGROUND_EVENT, 'DELIVERED', notification);

    expect(listener).not.toHaveBeenCalled();
  });

  test('keeps an early press for the first subscription only', async () => {
    const notification = await buildNativeNotification();
    const { createScheduler, emitEvent } = installNotifee('ios');
    const scheduler = createScheduler();
    const listener = jest.fn();
    emitEvent(FOREGROUND_EVENT, 'PRESS', notification);

    const unsubscribe = scheduler.onPress(listener);
    unsubscribe();
    scheduler.onPress(listener);

    expect(listener.mock.calls).toEqual([['companion']]);
  });

  test('reports the launching press once when its event follows', async () => {
    const notification = await buildNativeNotification();
    const { nativeNotifee, createScheduler, emitEvent } =
      installNotifee('android');
    nativeNotifee.getInitialNotification.mockResolvedValue({ notification });
    const listener = jest.fn();
    createScheduler().onPress(listener);
    await jest.advanceTimersByTimeAsync(0);
    expect(listener.mock.calls).toEqual([['companion']]);

    emitEvent(FOREGROUND_EVENT, 'PRESS', notification);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a later notification with the same id', async () => {
    const first = await buildNativeNotification();
    const second = await buildNativeNotification({
      timestamp: Date.parse('2027-01-13T10:07Z'),
    });
    const { createScheduler, emitEvent } = installNotifee('android');
    const listener = jest.fn();
    createScheduler().onPress(listener);

    emitEvent(FOREGROUND_EVENT, 'PRESS', first);
    emitEvent(FOREGROUND_EVENT, 'PRESS', second);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

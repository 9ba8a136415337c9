import {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';

import type { TimerNotification } from '@appTypes/Device';

/** Notifee's name for both its foreground event and its Android headless task. */
const EVENT_NAME = 'app.notifee.notification-event';
const PAYLOAD = { timerId: 'timer', token: 'token' };
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: { notification: { data: PAYLOAD } },
};
const NOTIFICATION: TimerNotification = {
  id: 'timer:days-1',
  title: 'Wind & <b>waves</b>',
  body: 'Broadcast at 12:30 UTC.',
  fireAt: new Date('2027-01-11T12:25Z'),
  repeat: 'weekly',
  payload: PAYLOAD,
};

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T10:00Z')));

/** Loads fresh modules, as Notifee reads the platform when it is imported. */
function loadAdapter(platform: 'android' | 'ios') {
  jest.resetModules();
  const reactNative: typeof import('react-native') = require('react-native');
  jest.replaceProperty(reactNative.Platform, 'OS', platform);
  const registerTask = jest.spyOn(
    reactNative.AppRegistry,
    'registerHeadlessTask',
  );
  const adapter: typeof import('@device/NotificationScheduler') = require('@device/NotificationScheduler');
  return {
    scheduler: adapter.createNotificationScheduler(),
    native: reactNative.NativeModules.NotifeeApiModule,
    permissions: require('react-native-permissions'),
    emitForegroundEvent: (event: object) =>
      reactNative.DeviceEventEmitter.emit(EVENT_NAME, event),
    runHeadlessTask: (event: object) =>
      new Map(registerTask.mock.calls).get(EVENT_NAME)!()(event),
  };
}

describe('scheduling', () => {
  test.each([
    ['none', RepeatFrequency.NONE],
    ['daily', RepeatFrequency.DAILY],
    ['weekly', RepeatFrequency.WEEKLY],
  ] as const)(
    'sets an alarm-clock trigger with repeat %s',
    async (repeat, repeatFrequency) => {
      const { scheduler, native } = loadAdapter('android');

      await scheduler.scheduleNotification({ ...NOTIFICATION, repeat });

      expect(native.createTriggerNotification.mock.lastCall[1]).toEqual({
        type: TriggerType.TIMESTAMP,
        timestamp: NOTIFICATION.fireAt.getTime(),
        repeatFrequency,
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      });
    },
  );

  test('creates an audible channel on Android', async () => {
    const { scheduler, native } = loadAdapter('android');

    await scheduler.scheduleNotification(NOTIFICATION);

    expect(native.createChannel.mock.lastCall[0]).toMatchObject({
      id: 'timers',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  });

  test('builds an Android notification that opens the app', async () => {
    const { scheduler, native } = loadAdapter('android');

    await scheduler.scheduleNotification(NOTIFICATION);

    expect(native.createTriggerNotification.mock.lastCall[0]).toMatchObject({
      id: NOTIFICATION.id,
      data: PAYLOAD,
      android: {
        channelId: 'timers',
        smallIcon: 'ic_notification',
        pressAction: { launchActivity: 'default' },
      },
    });
  });

  test.each([
    ['android', 'Wind &amp; &lt;b&gt;waves&lt;/b&gt;'],
    ['ios', 'Wind & <b>waves</b>'],
  ] as const)('keeps a label as text on %s', async (platform, expected) => {
    const { scheduler, native } = loadAdapter(platform);

    await scheduler.scheduleNotification(NOTIFICATION);

    expect(native.createTriggerNotification.mock.lastCall[0].title).toBe(
      expected,
    );
  });

  test('cancels only the triggers that are not retained', async () => {
    const { scheduler, native } = loadAdapter('ios');
    native.getTriggerNotificationIds.mockResolvedValue(['retained', 'stale']);

    await scheduler.cancelPendingExcept(['retained']);

    expect(native.cancelTriggerNotification.mock.calls).toEqual([['stale']]);
  });

  test('dismisses only the given timer’s notifications', async () => {
    const { scheduler, native } = loadAdapter('ios');
    native.getDisplayedNotifications.mockResolvedValue([
      { notification: { id: 'first', data: PAYLOAD } },
      { notification: { id: 'second', data: { timerId: 'other' } } },
    ]);

    await scheduler.dismissDisplayed(PAYLOAD.timerId);

    expect(native.cancelDisplayedNotification.mock.calls).toEqual([['first']]);
  });
});

describe('permissions', () => {
  test.each(['android', 'ios'] as const)(
    'none is missing on %s when all are granted',
    async platform => {
      const { scheduler } = loadAdapter(platform);

      expect(await scheduler.findMissingPermission()).toBeNull();
    },
  );

  test('reports refused notifications', async () => {
    const { scheduler, permissions } = loadAdapter('ios');
    permissions.checkNotifications.mockResolvedValue({ status: 'blocked' });

    expect(await scheduler.findMissingPermission()).toBe('notifications');
  });

  test('reports a blocked Android channel', async () => {
    const { scheduler, native } = loadAdapter('android');
    native.isChannelBlocked.mockResolvedValue(true);

    expect(await scheduler.findMissingPermission()).toBe('notifications');
  });

  test('reports refused exact alarms', async () => {
    const { scheduler, native } = loadAdapter('android');
    native.getNotificationSettings.mockResolvedValue({
      android: { alarm: AndroidNotificationSetting.DISABLED },
    });

    expect(await scheduler.findMissingPermission()).toBe('exactAlarms');
  });

  test('requests alerts and sound', async () => {
    const { scheduler, permissions } = loadAdapter('ios');

    await scheduler.requestNotificationAccess();

    expect(permissions.requestNotifications).toHaveBeenCalledWith([
      'alert',
      'sound',
    ]);
  });

  test.each([
    ['notifications', 'notifications'],
    ['exactAlarms', 'alarms'],
  ] as const)('opens the system page for %s', async (permission, page) => {
    const { scheduler, permissions } = loadAdapter('android');

    await scheduler.openSystemSettings(permission);

    expect(permissions.openSettings).toHaveBeenCalledWith(page);
  });
});

describe('events', () => {
  const listener = jest.fn(async () => {});
  beforeEach(() => listener.mockClear());

  test('reports a tap in the foreground', () => {
    const { scheduler, emitForegroundEvent } = loadAdapter('ios');
    scheduler.onTap(listener);

    emitForegroundEvent(PRESS_EVENT);

    expect(listener.mock.calls).toEqual([[PAYLOAD]]);
  });

  test('reports a tap in the background', async () => {
    const { scheduler, runHeadlessTask } = loadAdapter('android');
    scheduler.onTap(listener);

    await runHeadlessTask(PRESS_EVENT);

    expect(listener.mock.calls).toEqual([[PAYLOAD]]);
  });

  test('reports the tap that launched the app', async () => {
    const { scheduler, native } = loadAdapter('android');
    native.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    scheduler.onTap(listener);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[PAYLOAD]]);
  });

  test('reports a delivery before the headless task ends', async () => {
    const { scheduler, runHeadlessTask } = loadAdapter('android');
    scheduler.onDelivery(listener);

    const task = runHeadlessTask({ ...PRESS_EVENT, type: EventType.DELIVERED });
    jest.runAllTimers();
    await task;

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each(['DISMISSED', 'TRIGGER_NOTIFICATION_CREATED'] as const)(
    'ignores the event %s',
    async name => {
      const { scheduler, emitForegroundEvent } = loadAdapter('android');
      scheduler.onTap(listener);
      scheduler.onDelivery(listener);

      emitForegroundEvent({ ...PRESS_EVENT, type: EventType[name] });
      await jest.runAllTimersAsync();

      expect(listener).not.toHaveBeenCalled();
    },
  );
});

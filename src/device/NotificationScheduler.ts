import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  checkNotifications,
  openSettings,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

import type {
  NotificationPayload,
  NotificationScheduler,
  SchedulerPermission,
  TimerNotification,
} from '@appTypes/Device';

/** Alarms for the same minute arrive in turn; rescheduling must not cancel one. */
const DELIVERY_REPORT_DELAY_MS = 2000;
/** Android drops an app's new notifications while too many are displayed. */
const DISPLAY_TIMEOUT_MS = 6 * 60 * 60 * 1000;

const REPEAT_FREQUENCIES = {
  none: RepeatFrequency.NONE,
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

const CHANNEL = {
  id: 'timers',
  name: 'Timers',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const ANDROID_OPTIONS: NotificationAndroid = {
  channelId: CHANNEL.id,
  smallIcon: 'ic_notification',
  category: AndroidCategory.ALARM,
  timeoutAfter: DISPLAY_TIMEOUT_MS,
  // Without a press action, a tap does not open the app.
  pressAction: { id: 'default' },
  // Android 7 has no channels.
  importance: CHANNEL.importance,
  sound: CHANNEL.sound,
};

/** On Android, Notifee renders the title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;
}

async function findMissingPermission(): Promise<SchedulerPermission | null> {
  const { status } = await checkNotifications();
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL.id);
  if (status !== RESULTS.GRANTED || isChannelBlocked) {
    return 'notifications';
  }
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? 'exactAlarms'
    : null;
}

async function scheduleNotification(notification: TimerNotification) {
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(
    {
      id: notification.id,
      title: escapeText(notification.title),
      body: escapeText(notification.body),
      data: { ...notification.payload },
      android: ANDROID_OPTIONS,
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.fireAt.getTime(),
      repeatFrequency: REPEAT_FREQUENCIES[notification.repeat],
      // Doze defers or rate-limits every other type of exact alarm.
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    },
  );
}

async function cancelPendingExcept(retainedIds: string[]) {
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (!retainedIds.includes(id)) {
      await notifee.cancelTriggerNotification(id);
    }
  }
}

async function dismissDisplayed(timerId: string) {
  for (const { notification } of await notifee.getDisplayedNotifications()) {
    if (notification.id && notification.data?.timerId === timerId) {
      await notifee.cancelDisplayedNotification(notification.id);
    }
  }
}

/** Call while the bundle loads: Android delivers events without mounting the app. */
export function createNotificationScheduler(): NotificationScheduler {
  let deliveryListener: (() => Promise<void>) | undefined;
  let tapListener:
    ((payload: NotificationPayload) => Promise<void>) | undefined;

  async function reportTap(notification: Notification | undefined) {
    const { timerId, token } = notification?.data ?? {};
    if (typeof timerId === 'string' && typeof token === 'string') {
      await tapListener?.({ timerId, token });
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      await reportTap(detail.notification);
    } else if (type === EventType.DELIVERED) {
      await new Promise<void>(resolve =>
        setTimeout(resolve, DELIVERY_REPORT_DELAY_MS),
      );
      await deliveryListener?.();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    maxPendingCount: Platform.OS === 'ios' ? 64 : 50,
    // iOS matches local calendar components; Android adds a fixed interval.
    repeatClock: Platform.OS === 'ios' ? 'local' : 'utc',
    findMissingPermission,
    async requestNotificationAccess() {
      await requestNotifications(['alert', 'sound']);
    },
    openSystemSettings: permission =>
      openSettings(permission === 'exactAlarms' ? 'alarms' : 'notifications'),
    scheduleNotification,
    cancelPendingExcept,
    dismissDisplayed,
    onDelivery(listener) {
      deliveryListener = listener;
    },
    onTap(listener) {
      tapListener = listener;
      notifee
        .getInitialNotification()
        .then(initial => reportTap(initial?.notification));
    },
  };
}

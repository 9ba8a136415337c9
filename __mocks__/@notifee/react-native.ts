import { NativeModules } from 'react-native';

// Only the native module is replaced, so Notifee's own validators check each call.
NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  cancelDisplayedNotification: jest.fn(async () => {}),
  cancelTriggerNotification: jest.fn(async () => {}),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  getDisplayedNotifications: jest.fn(async () => []),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(async () => ({
    authorizationStatus: 1,
    android: { alarm: 1 },
  })),
  getTriggerNotificationIds: jest.fn(async () => []),
  isChannelBlocked: jest.fn(async () => false),
};

module.exports = jest.requireActual('@notifee/react-native');

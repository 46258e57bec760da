export const CURRENT_TIME = Date.parse('2027-01-11T08:00:00Z');

const AUTHORIZATION_STATUSES = {
  notDetermined: -1,
  denied: 0,
  authorized: 1,
  provisional: 2,
};

export function buildNativeSettings({
  authorization = 'authorized',
  hasExactAlarmAccess = true,
} = {}) {
  return {
    authorizationStatus: AUTHORIZATION_STATUSES[authorization],
    android: { alarm: hasExactAlarmAccess ? 1 : 0 },
  };
}

function createNativeModule(apiLevel, settings) {
  return {
    ANDROID_API_LEVEL: apiLevel,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotifications: jest.fn().mockResolvedValue(null),
    cancelAllNotificationsWithIds: jest.fn().mockResolvedValue(null),
    cancelTriggerNotification: jest.fn().mockResolvedValue(null),
    createChannels: jest.fn().mockResolvedValue(null),
    createTriggerNotification: jest.fn().mockResolvedValue(null),
    displayNotification: jest.fn().mockResolvedValue(null),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: jest.fn().mockResolvedValue(settings),
    getTriggerNotificationIds: jest.fn().mockResolvedValue([]),
    getTriggerNotifications: jest.fn().mockResolvedValue([]),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    openAlarmPermissionSettings: jest.fn().mockResolvedValue(null),
    openNotificationSettings: jest.fn().mockResolvedValue(null),
    requestPermission: jest.fn().mockResolvedValue(settings),
    setNotificationCategories: jest.fn().mockResolvedValue(null),
  };
}

function createStorage() {
  const valuesByKey = new Map();
  return {
    getItems: async keys =>
      [...valuesByKey].filter(([key]) => keys.includes(key)),
    setItem: jest.fn(async (key, value) => {
      valuesByKey.set(key, value);
    }),
  };
}

/**
 * Runs the adapter on the real Notifee package over a mock of its native module,
 * so every payload passes Notifee's validators. Modules are reloaded because
 * Notifee reads Platform.OS on import.
 */
export function loadNotifier(platform, { apiLevel = 34, ...settings } = {}) {
  jest.resetModules();
  jest.useFakeTimers({ now: CURRENT_TIME });
  const {
    AppRegistry,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const headlessTaskProviders = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((key, provider) =>
      headlessTaskProviders.set(key, provider),
    );
  const nativeModule = createNativeModule(
    apiLevel,
    buildNativeSettings(settings),
  );
  NativeModules.NotifeeApiModule = nativeModule;

  const { createNotifier } = require('../notifee/createNotifier');
  const storage = createStorage();
  const eventName = 'app.notifee.notification-event';
  return {
    notifier: createNotifier(storage),
    nativeModule,
    storage,
    Linking,
    emitForegroundEvent: event => DeviceEventEmitter.emit(eventName, event),
    runHeadlessTask(event) {
      const createTask = headlessTaskProviders.get(eventName);
      return createTask()(event);
    },
  };
}

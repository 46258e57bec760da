import { buildNativeSettings, loadNotifier } from './loadNotifier';

describe('getPermissionStatus', () => {
  it.each([
    ['notDetermined', 'undetermined'],
    ['denied', 'denied'],
    ['authorized', 'granted'],
    ['provisional', 'granted'],
  ])('maps %s to %s on iOS', async (authorization, expectedStatus) => {
    const { notifier } = loadNotifier('ios', { authorization });

    expect(await notifier.getPermissionStatus()).toBe(expectedStatus);
  });

  it('is granted on Android if notifications are enabled', async () => {
    const { notifier } = loadNotifier('android');

    expect(await notifier.getPermissionStatus()).toBe('granted');
  });

  it('is undetermined on Android 13 before the first request', async () => {
    const { notifier } = loadNotifier('android', {
      apiLevel: 33,
      authorization: 'denied',
    });

    expect(await notifier.getPermissionStatus()).toBe('undetermined');
  });

  it('is denied on Android 13 after a refused request', async () => {
    const { notifier } = loadNotifier('android', {
      apiLevel: 33,
      authorization: 'denied',
    });

    await notifier.requestPermission();

    expect(await notifier.getPermissionStatus()).toBe('denied');
  });

  it('is denied on Android 13 after a request in an earlier launch', async () => {
    const { notifier, storage } = loadNotifier('android', {
      apiLevel: 33,
      authorization: 'denied',
    });
    await storage.setItem('device:hasRequestedNotifications', 'true');

    expect(await notifier.getPermissionStatus()).toBe('denied');
  });

  it('is denied on Android 12 without a request', async () => {
    const { notifier } = loadNotifier('android', {
      apiLevel: 32,
      authorization: 'denied',
    });

    expect(await notifier.getPermissionStatus()).toBe('denied');
  });

  it.each([
    ['denied', 'reminders'],
    ['granted', 'countdown'],
  ])(
    'is %s if the %s channel is blocked',
    async (expectedStatus, blockedId) => {
      const { notifier, nativeModule } = loadNotifier('android');
      nativeModule.isChannelBlocked.mockImplementation(
        async id => id === blockedId,
      );

      expect(await notifier.getPermissionStatus()).toBe(expectedStatus);
    },
  );
});

describe.each(['ios', 'android'])('requestPermission on %s', platform => {
  it('resolves to granted if the user allows notifications', async () => {
    const { notifier, nativeModule } = loadNotifier(platform, {
      authorization: 'denied',
    });
    nativeModule.requestPermission.mockImplementation(async () => {
      const settings = buildNativeSettings({ authorization: 'authorized' });
      nativeModule.getNotificationSettings.mockResolvedValue(settings);
      return settings;
    });

    expect(await notifier.requestPermission()).toBe('granted');
  });

  it('resolves to denied if the user refuses', async () => {
    const { notifier } = loadNotifier(platform, { authorization: 'denied' });

    expect(await notifier.requestPermission()).toBe('denied');
  });

  it('shows the dialog although storage is not writable', async () => {
    const { notifier, nativeModule, storage } = loadNotifier(platform);
    storage.setItem.mockRejectedValue(new Error('Disk full'));

    await notifier.requestPermission();

    expect(nativeModule.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('hasExactAlarmAccess', () => {
  it.each([true, false])(
    'reports %s from Android',
    async hasExactAlarmAccess => {
      const { notifier } = loadNotifier('android', { hasExactAlarmAccess });

      expect(await notifier.hasExactAlarmAccess()).toBe(hasExactAlarmAccess);
    },
  );

  it('is always true on iOS', async () => {
    const { notifier } = loadNotifier('ios', { hasExactAlarmAccess: false });

    expect(await notifier.hasExactAlarmAccess()).toBe(true);
  });
});

describe('system settings', () => {
  it('opens the app settings on iOS', async () => {
    const { notifier, Linking } = loadNotifier('ios');

    await notifier.openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the notification settings on Android if the app is blocked', async () => {
    const { notifier, nativeModule } = loadNotifier('android', {
      authorization: 'denied',
    });

    await notifier.openNotificationSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledWith(null);
  });

  it('opens the channel settings on Android if only the channel is blocked', async () => {
    const { notifier, nativeModule } = loadNotifier('android');
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    await notifier.openNotificationSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledWith(
      'reminders',
    );
  });

  it('opens the exact-alarm settings on Android', async () => {
    const { notifier, nativeModule } = loadNotifier('android');

    await notifier.openExactAlarmSettings();

    expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });
});

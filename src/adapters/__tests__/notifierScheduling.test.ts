import { CURRENT_TIME, loadNotifier } from './loadNotifier';
import {
  FIRE_AT,
  getLastRequest,
  scheduleReminder,
  TASK_OPTIONS,
} from './scheduleReminder';

describe.each(['ios', 'android'])('schedule on %s', platform => {
  it('resolves to the id', async () => {
    const { notifier } = loadNotifier(platform);

    expect(await scheduleReminder(notifier)).toBe('work:start');
  });

  it('triggers at fireAt', async () => {
    const { notifier, nativeModule } = loadNotifier(platform);

    await scheduleReminder(notifier, { fireAt: 1799655300000 });

    expect(getLastRequest(nativeModule).trigger.timestamp).toBe(1799655300000);
  });

  it('rounds fireAt up to a whole second', async () => {
    const { notifier, nativeModule } = loadNotifier(platform);

    await scheduleReminder(notifier, { fireAt: 1799655300250 });

    expect(getLastRequest(nativeModule).trigger.timestamp).toBe(1799655301000);
  });

  it('resolves to null if fireAt is the current time', async () => {
    const { notifier } = loadNotifier(platform);

    expect(
      await scheduleReminder(notifier, { fireAt: CURRENT_TIME }),
    ).toBeNull();
  });

  it('schedules nothing if permission is denied', async () => {
    const { notifier, nativeModule } = loadNotifier(platform, {
      authorization: 'denied',
    });

    expect(await scheduleReminder(notifier)).toBeNull();
    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  it('encodes the event and the slot as data', async () => {
    const { notifier, nativeModule } = loadNotifier(platform);

    await scheduleReminder(notifier, { options: TASK_OPTIONS });

    expect(getLastRequest(nativeModule).notification.data).toEqual({
      eventId: 'work',
      followsWallClock: 'false',
      taskId: 'shower',
      slotEndAt: '1799655300000',
    });
  });

  it('accepts a notification without options', async () => {
    const { notifier } = loadNotifier(platform);

    expect(await notifier.schedule('test', FIRE_AT, 'Test', 'It works')).toBe(
      'test',
    );
  });

  it('accepts an empty body', async () => {
    const { notifier } = loadNotifier(platform);

    expect(await scheduleReminder(notifier, { body: '' })).toBe('work:start');
  });

  it('rejects if the native call fails', async () => {
    const { notifier, nativeModule } = loadNotifier(platform);
    nativeModule.createTriggerNotification.mockRejectedValue(
      new Error('Native failure'),
    );

    await expect(scheduleReminder(notifier)).rejects.toThrow('Native failure');
  });
});

describe('pending notifications', () => {
  it('lists their ids', async () => {
    const { notifier, nativeModule } = loadNotifier('ios');
    nativeModule.getTriggerNotificationIds.mockResolvedValue(['work:start']);

    expect(await notifier.getPendingIds()).toEqual(['work:start']);
  });

  it.each([
    [5, ['work:start']],
    [-2, []],
    [-60, ['work:start']],
  ])(
    'on Android lists an alarm due in %d min as %j',
    async (offsetMin, expectedIds) => {
      const { notifier, nativeModule } = loadNotifier('android');
      nativeModule.getTriggerNotifications.mockResolvedValue([
        {
          notification: { id: 'work:start' },
          trigger: { timestamp: Date.now() + offsetMin * 60_000 },
        },
      ]);

      expect(await notifier.getPendingIds()).toEqual(expectedIds);
    },
  );

  it('cancels only the trigger of one id', async () => {
    const { notifier, nativeModule } = loadNotifier('ios');

    await notifier.cancel('work:start');

    expect(nativeModule.cancelTriggerNotification).toHaveBeenCalledWith(
      'work:start',
    );
  });

  it('cancels all pending and displayed notifications', async () => {
    const { notifier, nativeModule } = loadNotifier('ios');

    await notifier.cancelAll();

    expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});

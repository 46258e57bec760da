import { CURRENT_TIME, loadNotifier } from './loadNotifier';

const FIRE_AT = Date.parse('2027-01-11T08:15:00Z');
const SET_AND_ALLOW_WHILE_IDLE = 1;
const SET_ALARM_CLOCK = 4;
const HIGH_IMPORTANCE = 4;
const BIG_TEXT_STYLE = 1;

const EVENT_OPTIONS = {
  eventId: 'work',
  actionTarget: null,
  followsWallClock: false,
};
const TASK_OPTIONS = {
  ...EVENT_OPTIONS,
  actionTarget: { taskId: 'shower', slotEndAt: FIRE_AT },
};

function scheduleReminder(
  notifier,
  {
    fireAt = FIRE_AT,
    title = 'Work',
    body = 'Start now',
    options = EVENT_OPTIONS,
  } = {},
) {
  return notifier.schedule('work:start', fireAt, title, body, options);
}

function getLastRequest(nativeModule) {
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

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

describe('Android reminder', () => {
  it('uses an alarm clock with exact-alarm access', async () => {
    const { notifier, nativeModule } = loadNotifier('android');

    await scheduleReminder(notifier);

    expect(getLastRequest(nativeModule).trigger.alarmManager).toEqual({
      type: SET_ALARM_CLOCK,
    });
  });

  it('uses an inexact alarm without exact-alarm access', async () => {
    const { notifier, nativeModule } = loadNotifier('android', {
      hasExactAlarmAccess: false,
    });

    await scheduleReminder(notifier);

    expect(getLastRequest(nativeModule).trigger.alarmManager).toEqual({
      type: SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  it('has the reminders channel, the icon and the colour', async () => {
    const { notifier, nativeModule } = loadNotifier('android');

    await scheduleReminder(notifier);

    expect(getLastRequest(nativeModule).notification.android).toMatchObject({
      channelId: 'reminders',
      category: 'alarm',
      smallIcon: 'ic_notification',
      color: '#1344FF',
    });
  });

  it('opens the app on a tap, even without options', async () => {
    const { notifier, nativeModule } = loadNotifier('android');

    await notifier.schedule('test', FIRE_AT, 'Test', 'It works');

    const { android } = getLastRequest(nativeModule).notification;
    expect(android.pressAction).toEqual({
      id: 'default',
      launchActivity: 'default',
    });
  });

  it('has background Done and +2 min actions with an action target', async () => {
    const { notifier, nativeModule } = loadNotifier('android');

    await scheduleReminder(notifier, { options: TASK_OPTIONS });

    expect(getLastRequest(nativeModule).notification.android.actions).toEqual([
      { title: 'Done', pressAction: { id: 'done' } },
      { title: '+2 min', pressAction: { id: 'extend' } },
    ]);
  });

  it('has no actions without an action target', async () => {
    const { notifier, nativeModule } = loadNotifier('android');

    await scheduleReminder(notifier);

    const { android } = getLastRequest(nativeModule).notification;
    expect(android.actions).toBeUndefined();
  });

  it('escapes HTML in the title and the body', async () => {
    const { notifier, nativeModule } = loadNotifier('android');

    await scheduleReminder(notifier, { title: '<b>R&D</b>', body: '&lt;\n<3' });

    expect(getLastRequest(nativeModule).notification).toMatchObject({
      title: '&lt;b&gt;R&amp;D&lt;/b&gt;',
      body: '&amp;lt;<br>&lt;3',
    });
  });

  it('expands to the whole escaped body', async () => {
    const { notifier, nativeModule } = loadNotifier('android');

    await scheduleReminder(notifier, { body: 'Next: hair & make-up' });

    expect(getLastRequest(nativeModule).notification.android.style).toEqual({
      type: BIG_TEXT_STYLE,
      text: 'Next: hair &amp; make-up',
    });
  });
});

describe('Android channels', () => {
  it('gives reminders high importance and a sound', async () => {
    const { notifier, nativeModule } = loadNotifier('android');

    await scheduleReminder(notifier);

    const [channels] = nativeModule.createChannels.mock.lastCall;
    expect(channels.find(({ id }) => id === 'reminders')).toMatchObject({
      importance: HIGH_IMPORTANCE,
      sound: 'default',
    });
  });

  it('creates channels once for 48 notifications', async () => {
    const { notifier, nativeModule } = loadNotifier('android');

    await Promise.all(
      Array.from({ length: 48 }, () => scheduleReminder(notifier)),
    );

    expect(nativeModule.createChannels).toHaveBeenCalledTimes(1);
  });

  it('retries channel creation after a failure', async () => {
    const { notifier, nativeModule } = loadNotifier('android');
    nativeModule.createChannels.mockRejectedValueOnce(
      new Error('Native failure'),
    );
    await expect(scheduleReminder(notifier)).rejects.toThrow('Native failure');

    expect(await scheduleReminder(notifier)).toBe('work:start');
  });
});

describe('iOS reminder', () => {
  it('is time-sensitive and audible', async () => {
    const { notifier, nativeModule } = loadNotifier('ios');

    await scheduleReminder(notifier);

    expect(getLastRequest(nativeModule).notification.ios).toMatchObject({
      interruptionLevel: 'timeSensitive',
      sound: 'default',
    });
  });

  it('is presented while the app is in the foreground', async () => {
    const { notifier, nativeModule } = loadNotifier('ios');

    await scheduleReminder(notifier);

    const { ios } = getLastRequest(nativeModule).notification;
    expect(ios.foregroundPresentationOptions).toMatchObject({
      banner: true,
      list: true,
      sound: true,
    });
  });

  it('leaves HTML characters unescaped', async () => {
    const { notifier, nativeModule } = loadNotifier('ios');

    await scheduleReminder(notifier, { title: '<b>R&D</b>' });

    expect(getLastRequest(nativeModule).notification.title).toBe('<b>R&D</b>');
  });

  it('registers Done and +2 min as foreground actions of the task category', async () => {
    const { notifier, nativeModule } = loadNotifier('ios');

    await scheduleReminder(notifier);

    expect(nativeModule.setNotificationCategories).toHaveBeenCalledWith([
      {
        id: 'task',
        actions: [
          { id: 'done', title: 'Done', foreground: true },
          { id: 'extend', title: '+2 min', foreground: true },
        ],
      },
    ]);
  });

  it('has the task category with an action target', async () => {
    const { notifier, nativeModule } = loadNotifier('ios');

    await scheduleReminder(notifier, { options: TASK_OPTIONS });

    expect(getLastRequest(nativeModule).notification.ios.categoryId).toBe(
      'task',
    );
  });

  it('has no category without an action target', async () => {
    const { notifier, nativeModule } = loadNotifier('ios');

    await scheduleReminder(notifier);

    const { ios } = getLastRequest(nativeModule).notification;
    expect(ios.categoryId).toBeUndefined();
  });

  it('passes followsWallClock in the form that the Notifee patch reads', async () => {
    const { notifier, nativeModule } = loadNotifier('ios');

    await scheduleReminder(notifier, {
      options: { ...EVENT_OPTIONS, followsWallClock: true },
    });

    const { data } = getLastRequest(nativeModule).notification;
    expect(data.followsWallClock).toBe('true');
  });
});

describe('pending notifications', () => {
  it('lists their ids', async () => {
    const { notifier, nativeModule } = loadNotifier('ios');
    nativeModule.getTriggerNotificationIds.mockResolvedValue(['work:start']);

    expect(await notifier.getPendingIds()).toEqual(['work:start']);
  });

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

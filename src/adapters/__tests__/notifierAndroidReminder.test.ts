import { loadNotifier } from './loadNotifier';
import {
  FIRE_AT,
  getLastRequest,
  scheduleReminder,
  TASK_OPTIONS,
} from './scheduleReminder';

const SET_AND_ALLOW_WHILE_IDLE = 1;
const SET_ALARM_CLOCK = 4;
const HIGH_IMPORTANCE = 4;
const BIG_TEXT_STYLE = 1;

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

import { loadNotifier } from './loadNotifier';
import {
  EVENT_OPTIONS,
  getLastRequest,
  scheduleReminder,
  TASK_OPTIONS,
} from './scheduleReminder';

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

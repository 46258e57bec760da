import { loadNotifier } from './loadNotifier';

const EVENT_TYPES = { dismissed: 0, press: 1, actionPress: 2, delivered: 3 };
const TASK_DATA = {
  eventId: 'work',
  taskId: 'shower',
  slotEndAt: '1799655300250',
};
const ACTION_TARGET = { taskId: 'shower', slotEndAt: 1799655300250 };

function buildTapEvent(actionId, data = TASK_DATA) {
  return {
    type: actionId === 'default' ? EVENT_TYPES.press : EVENT_TYPES.actionPress,
    detail: { notification: { data }, pressAction: { id: actionId } },
  };
}

function subscribeListener(notifier) {
  const listener = jest.fn().mockResolvedValue(undefined);
  notifier.subscribeToResponses(listener);
  return listener;
}

describe.each(['ios', 'android'])('on %s', platform => {
  it('reports a tap on the notification as open', () => {
    const { notifier, emitForegroundEvent } = loadNotifier(platform);
    const listener = subscribeListener(notifier);

    emitForegroundEvent(buildTapEvent('default'));

    expect(listener).toHaveBeenCalledWith({ action: 'open', eventId: 'work' });
  });

  it.each(['done', 'extend'])('reports %s with its slot', action => {
    const { notifier, emitForegroundEvent } = loadNotifier(platform);
    const listener = subscribeListener(notifier);

    emitForegroundEvent(buildTapEvent(action));

    expect(listener).toHaveBeenCalledWith({
      action,
      eventId: 'work',
      actionTarget: ACTION_TARGET,
    });
  });

  it('reports an action with an invalid slot as open', () => {
    const { notifier, emitForegroundEvent } = loadNotifier(platform);
    const listener = subscribeListener(notifier);

    emitForegroundEvent(buildTapEvent('done', { ...TASK_DATA, slotEndAt: '' }));

    expect(listener).toHaveBeenCalledWith({ action: 'open', eventId: 'work' });
  });

  it('ignores a tap on a notification without an event', () => {
    const { notifier, emitForegroundEvent } = loadNotifier(platform);
    const listener = subscribeListener(notifier);

    emitForegroundEvent(buildTapEvent('default', {}));

    expect(listener).not.toHaveBeenCalled();
  });

  it.each(['delivered', 'dismissed'])('ignores a %s event', typeName => {
    const { notifier, emitForegroundEvent } = loadNotifier(platform);
    const listener = subscribeListener(notifier);

    emitForegroundEvent({
      type: EVENT_TYPES[typeName],
      detail: { notification: { data: TASK_DATA } },
    });

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the tap that launched the app', async () => {
    const { notifier, nativeModule } = loadNotifier(platform);
    nativeModule.getInitialNotification.mockResolvedValue(
      buildTapEvent('default').detail,
    );

    const listener = subscribeListener(notifier);
    await jest.runAllTimersAsync();

    expect(listener).toHaveBeenCalledWith({ action: 'open', eventId: 'work' });
  });
});

describe('Android background', () => {
  it('ignores the intent replayed by a launch from Recents', async () => {
    const { notifier, nativeModule } = loadNotifier('android');
    nativeModule.getInitialNotification.mockResolvedValue({
      notification: { data: TASK_DATA },
    });

    const listener = subscribeListener(notifier);
    await jest.runAllTimersAsync();

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports an action from the headless task', async () => {
    const { notifier, runHeadlessTask } = loadNotifier('android');
    const listener = subscribeListener(notifier);

    await runHeadlessTask(buildTapEvent('done'));

    expect(listener).toHaveBeenCalledWith({
      action: 'done',
      eventId: 'work',
      actionTarget: ACTION_TARGET,
    });
  });

  it('keeps the headless task running while the listener is pending', async () => {
    const { notifier, runHeadlessTask } = loadNotifier('android');
    notifier.subscribeToResponses(() => new Promise(() => {}));
    const onTaskFinished = jest.fn();

    runHeadlessTask(buildTapEvent('done')).then(onTaskFinished);
    await jest.runAllTimersAsync();

    expect(onTaskFinished).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', async () => {
    const { notifier, runHeadlessTask } = loadNotifier('android');
    const listener = jest.fn();
    const unsubscribe = notifier.subscribeToResponses(listener);

    unsubscribe();
    await runHeadlessTask(buildTapEvent('done'));

    expect(listener).not.toHaveBeenCalled();
  });
});

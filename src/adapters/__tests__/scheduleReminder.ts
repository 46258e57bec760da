export const FIRE_AT = Date.parse('2027-01-11T08:15:00Z');

export const EVENT_OPTIONS = {
  eventId: 'work',
  actionTarget: null,
  followsWallClock: false,
};

export const TASK_OPTIONS = {
  ...EVENT_OPTIONS,
  actionTarget: { taskId: 'shower', slotEndAt: FIRE_AT },
};

export function scheduleReminder(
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

export function getLastRequest(nativeModule) {
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

import { CURRENT_TIME, loadNotifier } from './loadNotifier';

const DISPLAYED_NOTIFICATION_TYPE = 1;
const PUBLIC_VISIBILITY = 1;

const COUNTDOWN = {
  eventId: 'work',
  title: 'Hair & make-up',
  body: 'Leave at 08:40',
  actionTarget: { taskId: 'hair', slotEndAt: 1799655300000 },
  expiresAt: Date.parse('2027-01-11T10:00:00Z'),
};

async function displayCountdown() {
  const { notifier, nativeModule } = loadNotifier('android');
  await notifier.setCountdown(COUNTDOWN);
  const [notification] = nativeModule.displayNotification.mock.lastCall;
  const [channels] = nativeModule.createChannels.mock.lastCall;
  return { notification, channels };
}

it('counts down to the end of the slot', async () => {
  const { notification } = await displayCountdown();

  expect(notification.android).toMatchObject({
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: 1799655300000,
  });
});

it('stays on the lock screen', async () => {
  const { notification } = await displayCountdown();

  expect(notification.android).toMatchObject({
    ongoing: true,
    autoCancel: false,
    visibility: PUBLIC_VISIBILITY,
  });
});

it('converts expiresAt to a relative timeout', async () => {
  const { notification } = await displayCountdown();

  expect(notification.android.timeoutAfter).toBe(7200000);
});

it('uses a channel without sound or vibration', async () => {
  const { notification, channels } = await displayCountdown();

  const channel = channels.find(
    ({ id }) => id === notification.android.channelId,
  );
  expect(channel.sound).toBeUndefined();
  expect(channel.vibration).toBe(false);
});

it('has Done and +2 min actions for the running task', async () => {
  const { notification } = await displayCountdown();

  expect(notification).toMatchObject({
    data: { eventId: 'work', taskId: 'hair', slotEndAt: '1799655300000' },
    android: { actions: [{ title: 'Done' }, { title: '+2 min' }] },
  });
});

it('escapes HTML', async () => {
  const { notification } = await displayCountdown();

  expect(notification.title).toBe('Hair &amp; make-up');
});

it.each([
  ['null', null],
  ['expired', { ...COUNTDOWN, expiresAt: CURRENT_TIME }],
])('removes the notification if the countdown is %s', async (_, countdown) => {
  const { notifier, nativeModule } = loadNotifier('android');

  await notifier.setCountdown(countdown);

  expect(nativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
    ['countdown'],
    DISPLAYED_NOTIFICATION_TYPE,
    undefined,
  );
});

it('displays nothing on iOS', async () => {
  const { notifier, nativeModule } = loadNotifier('ios');

  await notifier.setCountdown(COUNTDOWN);

  expect(nativeModule.displayNotification).not.toHaveBeenCalled();
});

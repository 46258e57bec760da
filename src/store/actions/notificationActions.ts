import { SECOND_MS } from '../../core/time/units';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { ignoreError } from '../../utils/ignoreError';
import type { ActionContext } from '../createActionContext';

export const TEST_REMINDER_ID = 'test';
export const TEST_REMINDER_DELAY_SECONDS = 5;

export type TestReminderResult = 'scheduled' | 'denied' | 'failed';

export function createNotificationActions(context: ActionContext) {
  const { getState, setState, getCurrentTime, runSystemDialog } = context;
  const { notifier } = context.services;
  // A read that began before a permission request must not finish after it.
  const runSerially = createSerialQueue();

  async function readAccess(): Promise<void> {
    const [permissionStatus, hasExactAlarms] = await Promise.all([
      notifier.getPermissionStatus(),
      notifier.hasExactAlarmAccess(),
    ]);
    const previousAccess = getState().notificationAccess;
    if (
      previousAccess?.permissionStatus !== permissionStatus ||
      previousAccess.hasExactAlarms !== hasExactAlarms
    ) {
      setState({ notificationAccess: { permissionStatus, hasExactAlarms } });
    }
  }

  function refreshNotificationAccess(): Promise<void> {
    return runSerially(readAccess).catch(ignoreError);
  }

  /** Shows the permission dialog only if the user has never answered it. */
  function requestNotificationPermission(): Promise<void> {
    return runSerially(async () => {
      if ((await notifier.getPermissionStatus()) === 'undetermined') {
        await runSystemDialog(() => notifier.requestPermission());
      }
      await readAccess();
    }).catch(ignoreError);
  }

  async function sendTestReminder(): Promise<TestReminderResult> {
    await requestNotificationPermission();
    try {
      const notificationId = await notifier.schedule(
        TEST_REMINDER_ID,
        getCurrentTime() + TEST_REMINDER_DELAY_SECONDS * SECOND_MS,
        'Test reminder',
        "This is how Doorby tells you it's time to start.",
      );
      return notificationId ? 'scheduled' : 'denied';
    } catch {
      return 'failed';
    }
  }

  return {
    refreshNotificationAccess,
    requestNotificationPermission,
    sendTestReminder,
  };
}

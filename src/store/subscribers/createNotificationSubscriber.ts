import { findActiveEvent } from '../../core/events/eventCollection';
import { buildCountdownNotification } from '../../core/notifications/buildCountdownNotification';
import {
  buildNotificationPlan,
  type PlannedNotification,
} from '../../core/notifications/buildNotificationPlan';
import type { CountdownNotification } from '../../core/types';
import { ignoreError } from '../../utils/ignoreError';
import { TEST_REMINDER_ID } from '../actions/notificationActions';
import type { ActionContext } from '../createActionContext';
import { createSubscriber, type Subscriber } from './createSubscriber';

interface ScheduledEntry {
  fireAt: number;
  /** Equal signatures mean that the notifier needs no call. */
  signature: string | null;
}

interface NotificationSubscriber {
  updateNotifications: Subscriber;
  /** Makes the next update read which notifications the system still holds. */
  invalidatePendingIds(): void;
}

/** A notification of unknown content, which is either rescheduled or cancelled. */
const UNKNOWN_ENTRY: ScheduledEntry = { fireAt: Infinity, signature: null };

/** Keeps the notifier equal to the notification plan by applying the difference. */
export function createNotificationSubscriber(
  context: ActionContext,
): NotificationSubscriber {
  const { notifier } = context.services;
  let entriesById = new Map<string, ScheduledEntry>();
  let hasReadPendingIds = false;
  let countdownSignature: string | null = null;

  async function readPendingIds(): Promise<void> {
    const pendingIds = await notifier.getPendingIds();
    // Android's force stop removes alarms but keeps their ids, so an id that this
    // process did not schedule is scheduled again.
    entriesById = new Map(
      pendingIds
        .filter(id => id !== TEST_REMINDER_ID)
        .map(id => [id, entriesById.get(id) ?? UNKNOWN_ENTRY]),
    );
    hasReadPendingIds = true;
  }

  async function cancelNotification(
    id: string,
    { fireAt }: ScheduledEntry,
  ): Promise<void> {
    // A notification that is due has left the plan, but may still await delivery.
    if (fireAt > context.getCurrentTime()) {
      await notifier.cancel(id);
    }
    entriesById.delete(id);
  }

  async function scheduleNotification(
    notification: PlannedNotification,
    hasExactAlarms: boolean,
  ): Promise<void> {
    const { id, fireAt, title, body, options } = notification;
    const signature = JSON.stringify([notification, hasExactAlarms]);
    if (entriesById.get(id)?.signature === signature) {
      return;
    }
    entriesById.set(id, UNKNOWN_ENTRY);
    if (await notifier.schedule(id, fireAt, title, body, options)) {
      entriesById.set(id, { fireAt, signature });
    }
  }

  /**
   * Cancels one obsolete notification for each added one. The pending count then
   * stays within the system's limit, and a process that is killed while the ids of a
   * series change does not leave that series without reminders.
   */
  async function applyPlan(
    plan: PlannedNotification[],
    hasExactAlarms: boolean,
  ): Promise<void> {
    const plannedIds = new Set(plan.map(({ id }) => id));
    const obsoleteEntries = [...entriesById].filter(
      ([id]) => !plannedIds.has(id),
    );
    for (const notification of plan) {
      const replacedEntry = entriesById.has(notification.id)
        ? undefined
        : obsoleteEntries.shift();
      if (replacedEntry) {
        await cancelNotification(...replacedEntry).catch(ignoreError);
      }
      await scheduleNotification(notification, hasExactAlarms).catch(
        ignoreError,
      );
    }
    for (const [id, entry] of obsoleteEntries) {
      await cancelNotification(id, entry).catch(ignoreError);
    }
  }

  async function applyCountdown(
    countdown: CountdownNotification | null,
  ): Promise<void> {
    const signature = JSON.stringify(countdown);
    if (signature !== countdownSignature) {
      await notifier.setCountdown(countdown);
      countdownSignature = signature;
    }
  }

  async function applyState(): Promise<void> {
    if (!hasReadPendingIds) {
      await readPendingIds().catch(ignoreError);
    }
    const state = context.getState();
    const { notificationAccess, timeLocale } = state;
    if (!notificationAccess) {
      return;
    }
    const isGranted = notificationAccess.permissionStatus === 'granted';
    const plan = isGranted
      ? buildNotificationPlan(state, context.getCurrentTime(), timeLocale)
      : [];
    const activeEvent = isGranted ? findActiveEvent(state) : undefined;

    await applyCountdown(
      activeEvent ? buildCountdownNotification(activeEvent, timeLocale) : null,
    ).catch(ignoreError);
    await applyPlan(plan, notificationAccess.hasExactAlarms);
  }

  return {
    updateNotifications: createSubscriber(context, applyState),
    invalidatePendingIds() {
      hasReadPendingIds = false;
    },
  };
}

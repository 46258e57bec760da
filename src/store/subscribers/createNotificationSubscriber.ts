import { findActiveEvent } from '../../core/events/eventCollection';
import { buildCountdownNotification } from '../../core/notifications/buildCountdownNotification';
import {
  buildNotificationPlan,
  type PlannedNotification,
} from '../../core/notifications/buildNotificationPlan';
import type { CountdownNotification } from '../../core/types';
import { ignoreError } from '../../utils/ignoreError';
import type { ActionContext } from '../createActionContext';
import { createSubscriber, type Subscriber } from './createSubscriber';

interface ScheduledEntry {
  fireAt: number;
  /** Equal signatures mean that the notifier needs no call. */
  signature: string | null;
}

/** A notification of unknown content, which is either rescheduled or cancelled. */
const UNKNOWN_ENTRY: ScheduledEntry = { fireAt: Infinity, signature: null };

/** Keeps the notifier equal to the notification plan by applying the difference. */
export function createNotificationSubscriber(
  context: ActionContext,
): Subscriber {
  const { notifier } = context.services;
  const entriesById = new Map<string, ScheduledEntry>();
  let hasReadPendingIds = false;
  let countdownSignature: string | null = null;

  // Android's force stop removes alarms but keeps their ids, so each launch
  // schedules everything again.
  async function readPendingIds(): Promise<void> {
    for (const id of await notifier.getPendingIds()) {
      entriesById.set(id, entriesById.get(id) ?? UNKNOWN_ENTRY);
    }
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

  async function applyCountdown(
    countdown: CountdownNotification | null,
  ): Promise<void> {
    const signature = JSON.stringify(countdown);
    if (signature !== countdownSignature) {
      await notifier.setCountdown(countdown);
      countdownSignature = signature;
    }
  }

  return createSubscriber(context, async () => {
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
    // Cancelling first keeps the pending count within the system's limit.
    const plannedIds = new Set(plan.map(({ id }) => id));
    for (const [id, entry] of [...entriesById]) {
      if (!plannedIds.has(id)) {
        await cancelNotification(id, entry).catch(ignoreError);
      }
    }
    for (const notification of plan) {
      await scheduleNotification(
        notification,
        notificationAccess.hasExactAlarms,
      ).catch(ignoreError);
    }
  });
}

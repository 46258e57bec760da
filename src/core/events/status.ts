import { getNotificationId } from '../notifications/notificationId';
import { HOUR_MS } from '../time/units';
import type { EventStatus, PrepEvent } from '../types';
import { getRunningTask, isTaskFinished, resetTask } from './tasks';

const ABANDONMENT_TIMEOUT_MS = HOUR_MS;

/** Open events are listed as upcoming and count toward the event cap. */
export function isEventOpen({ status }: PrepEvent): boolean {
  return status === 'planned' || status === 'active';
}

export function isEventPast({ status }: PrepEvent): boolean {
  return status === 'done' || status === 'missed';
}

/** True from the end of the last task until "I'm leaving" or arrivalAt. */
export function isAwaitingDeparture(event: PrepEvent, now: number): boolean {
  return (
    event.status === 'done' &&
    event.departedAt === null &&
    now < event.arrivalAt
  );
}

export function setEventStatus(
  event: PrepEvent,
  status: EventStatus,
  now: number,
): PrepEvent {
  const notificationId =
    status === 'planned' ? getNotificationId(event.id, 'reminder') : null;
  return { ...event, status, notificationId, updatedAt: now };
}

/** Returns the instant from which an open event is missed. */
export function getExpiresAt(event: PrepEvent): number {
  if (event.status === 'planned' || event.isUnattended) {
    return event.arrivalAt;
  }
  const { slotEndAt } = getRunningTask(event);
  return Math.max(event.arrivalAt, slotEndAt) + ABANDONMENT_TIMEOUT_MS;
}

export function markEventMissed(event: PrepEvent, now: number): PrepEvent {
  const tasks = event.tasks.map(task =>
    isTaskFinished(task) ? task : resetTask(task),
  );
  return setEventStatus(
    { ...event, tasks, isUnattended: false },
    'missed',
    now,
  );
}

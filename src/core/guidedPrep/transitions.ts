import { getSlotDurationMin } from '../events/schedule';
import { markEventMissed, setEventStatus } from '../events/status';
import {
  getPendingTasks,
  getRunningTask,
  resetTask,
  updateTask,
} from '../events/tasks';
import { MINUTE_MS } from '../time/units';
import type { PrepEvent } from '../types';

export const EXTENSION_MIN = 2;

export type TaskOutcome = 'done' | 'skipped';

/** Starts the first pending task, or completes the event if none is pending. */
export function startEvent(event: PrepEvent, now: number): PrepEvent {
  const task = getPendingTasks(event).at(0);
  if (!task) {
    return setEventStatus(event, 'done', now);
  }
  const startedEvent = updateTask(event, task.id, {
    state: 'running',
    actualStartAt: now,
    slotEndAt: now + getSlotDurationMin(task) * MINUTE_MS,
  });
  return setEventStatus(startedEvent, 'active', now);
}

export function markEventAttended(event: PrepEvent, now: number): PrepEvent {
  return { ...event, isUnattended: false, updatedAt: now };
}

export function finishRunningTask(
  event: PrepEvent,
  outcome: TaskOutcome,
  now: number,
): PrepEvent {
  const updatedEvent = updateTask(event, getRunningTask(event).id, {
    state: outcome,
    completedAt: now,
  });
  return startEvent(markEventAttended(updatedEvent, now), now);
}

export function extendRunningTask(event: PrepEvent, now: number): PrepEvent {
  const task = getRunningTask(event);
  const slotEndAt = Math.max(now, task.slotEndAt) + EXTENSION_MIN * MINUTE_MS;
  return markEventAttended(updateTask(event, task.id, { slotEndAt }), now);
}

export function stopEvent(event: PrepEvent, now: number): PrepEvent {
  const resetEvent = {
    ...markEventAttended(event, now),
    tasks: event.tasks.map(resetTask),
    canAutoStart: now < event.startAt,
  };
  return now >= event.arrivalAt
    ? markEventMissed(resetEvent, now)
    : setEventStatus(resetEvent, 'planned', now);
}

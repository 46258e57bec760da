import { findActiveEvent, findEvent } from '../../core/events/eventCollection';
import { findOpenOccurrence } from '../../core/events/recurrence';
import { setEventStatus } from '../../core/events/status';
import { findRunningTask } from '../../core/events/tasks';
import { applyCatchUp } from '../../core/guidedPrep/catchUp';
import {
  extendRunningTask,
  finishRunningTask,
  markEventAttended,
  startEvent,
  stopEvent,
  type TaskOutcome,
} from '../../core/guidedPrep/transitions';
import type { EventTask, PrepEvent } from '../../core/types';
import { commitEvents, commitOpenEventChange } from '../commits';
import type { ActionContext } from '../createActionContext';

const UNDO_TIMEOUT_MS = 5000;

type TaskReference = Pick<EventTask, 'id' | 'eventId'>;

export function createGuidedPrepActions(context: ActionContext) {
  const { getState, getCurrentTime, services } = context;

  /** Returns undefined if task is not running, which makes a stale tap a no-op. */
  function findEventOfRunningTask(task: TaskReference): PrepEvent | undefined {
    const event = findEvent(getState(), task.eventId);
    return event && findRunningTask(event)?.id === task.id ? event : undefined;
  }

  function stopRun(eventId: string): void {
    const event = findEvent(getState(), eventId);
    if (event?.status === 'active') {
      commitOpenEventChange(context, stopEvent(event, getCurrentTime()));
    }
  }

  /** Stops any other active event first. */
  function startRun(eventId: string): void {
    const event = findEvent(getState(), eventId);
    if (event?.status !== 'planned') {
      return;
    }
    const activeEvent = findActiveEvent(getState());
    if (activeEvent) {
      stopRun(activeEvent.id);
    }
    commitEvents(context, [startEvent(event, getCurrentTime())]);
  }

  function finishTask(task: TaskReference, outcome: TaskOutcome): void {
    const event = findEventOfRunningTask(task);
    if (!event) {
      return;
    }
    const now = getCurrentTime();
    commitOpenEventChange(context, finishRunningTask(event, outcome, now), {
      event: markEventAttended(event, now),
      expiresAt: services.clock.getCurrentTime() + UNDO_TIMEOUT_MS,
    });
  }

  function undoFinishTask(): void {
    const { undoSnapshot, openEvents } = getState();
    const now = getCurrentTime();
    if (!undoSnapshot || now >= undoSnapshot.expiresAt) {
      return;
    }
    const changedEvents = [undoSnapshot.event];
    const openOccurrence = findOpenOccurrence(openEvents, undoSnapshot.event);
    if (openOccurrence && openOccurrence.id !== undoSnapshot.event.id) {
      changedEvents.push(setEventStatus(openOccurrence, 'cancelled', now));
    }
    commitEvents(context, changedEvents);
  }

  function extendTask(task: TaskReference): void {
    const event = findEventOfRunningTask(task);
    if (event) {
      const extendedEvent = extendRunningTask(event, getCurrentTime());
      commitEvents(context, [extendedEvent], getState().undoSnapshot);
    }
  }

  function acceptCatchUp(eventId: string, skippedTaskIds: string[]): void {
    const event = findEvent(getState(), eventId);
    if (event?.status === 'active') {
      commitEvents(context, [
        applyCatchUp(event, skippedTaskIds, getCurrentTime()),
      ]);
    }
  }

  function confirmDeparture(eventId: string): void {
    const event = findEvent(getState(), eventId);
    const now = getCurrentTime();
    if (event?.status === 'done') {
      commitEvents(context, [{ ...event, departedAt: now, updatedAt: now }]);
    }
  }

  return {
    startRun,
    stopRun,
    finishTask,
    undoFinishTask,
    extendTask,
    acceptCatchUp,
    confirmDeparture,
  };
}

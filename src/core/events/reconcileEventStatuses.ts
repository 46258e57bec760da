import { startEvent } from '../guidedPrep/transitions';
import type { PrepEvent, TimeZone } from '../types';
import { findActiveEvent, mergeEvents } from './eventCollection';
import {
  alignOccurrence,
  findDuplicateOccurrences,
  prependNextOccurrence,
} from './recurrence';
import { getExpiresAt, markEventMissed, setEventStatus } from './status';

interface ReconcileOptions {
  now: number;
  timeZone: TimeZone;
  /** Only an event with autoStartAfter < startAt <= now starts automatically. */
  autoStartAfter: number;
}

function reconcileEvent(
  event: PrepEvent,
  now: number,
  timeZone: TimeZone,
): PrepEvent[] {
  const alignedEvent = alignOccurrence(event, now, timeZone);
  if (now >= getExpiresAt(alignedEvent)) {
    const missedEvent = markEventMissed(alignedEvent, now);
    return prependNextOccurrence(missedEvent, now, timeZone);
  }
  return alignedEvent === event ? [] : [alignedEvent];
}

/** Returns the changes that the clock causes, in the order to write them. */
export function reconcileEventStatuses(
  openEvents: PrepEvent[],
  { now, timeZone, autoStartAfter }: ReconcileOptions,
): PrepEvent[] {
  const duplicates = findDuplicateOccurrences(openEvents);
  // Cancellations come first, because a next occurrence reuses a duplicate's id.
  const changedEvents = [
    ...duplicates.map(event => setEventStatus(event, 'cancelled', now)),
    ...openEvents
      .filter(event => !duplicates.includes(event))
      .flatMap(event => reconcileEvent(event, now, timeZone)),
  ];

  const collection = mergeEvents({ openEvents, pastEvents: [] }, changedEvents);
  const dueEvent = collection.openEvents.find(
    ({ canAutoStart, startAt }) =>
      canAutoStart && autoStartAfter < startAt && startAt <= now,
  );
  if (!dueEvent || findActiveEvent(collection)) {
    return changedEvents;
  }
  return [
    ...changedEvents,
    { ...startEvent(dueEvent, now), isUnattended: true },
  ];
}

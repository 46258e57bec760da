import type { PrepEvent } from '../types';
import { isEventOpen, isEventPast } from './status';

export const MAX_PAST_EVENT_COUNT = 200;

export interface EventCollection {
  /** Planned and active events, earliest startAt first. */
  openEvents: PrepEvent[];
  /** Done and missed events, latest arrivalAt first. */
  pastEvents: PrepEvent[];
}

export const EMPTY_EVENT_COLLECTION: EventCollection = {
  openEvents: [],
  pastEvents: [],
};

/** Returns the same array if no change affects it, so that selectors stay stable. */
function mergeIntoList(
  events: PrepEvent[],
  changedEventsById: Map<string, PrepEvent>,
  belongsInList: (event: PrepEvent) => boolean,
  compareEvents: (first: PrepEvent, second: PrepEvent) => number,
): PrepEvent[] {
  const keptEvents = events.filter(event => !changedEventsById.has(event.id));
  const addedEvents = [...changedEventsById.values()].filter(belongsInList);
  if (keptEvents.length === events.length && addedEvents.length === 0) {
    return events;
  }
  return [...keptEvents, ...addedEvents].sort(compareEvents);
}

/** Inserts or replaces changedEvents by id, and removes the cancelled ones. */
export function mergeEvents(
  collection: EventCollection,
  changedEvents: PrepEvent[],
): EventCollection {
  const changedEventsById = new Map(
    changedEvents.map(event => [event.id, event]),
  );
  const openEvents = mergeIntoList(
    collection.openEvents,
    changedEventsById,
    isEventOpen,
    (first, second) =>
      first.startAt - second.startAt || first.createdAt - second.createdAt,
  );
  const pastEvents = mergeIntoList(
    collection.pastEvents,
    changedEventsById,
    isEventPast,
    (first, second) => second.arrivalAt - first.arrivalAt,
  );
  return {
    openEvents,
    pastEvents:
      pastEvents.length > MAX_PAST_EVENT_COUNT
        ? pastEvents.slice(0, MAX_PAST_EVENT_COUNT)
        : pastEvents,
  };
}

export function findEvent(
  { openEvents, pastEvents }: EventCollection,
  eventId: string,
): PrepEvent | undefined {
  const hasId = (event: PrepEvent) => event.id === eventId;
  return openEvents.find(hasId) ?? pastEvents.find(hasId);
}

export function findActiveEvent({
  openEvents,
}: EventCollection): PrepEvent | undefined {
  return openEvents.find(event => event.status === 'active');
}

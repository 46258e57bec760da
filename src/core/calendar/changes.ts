import { rescheduleEvent } from '../events/schedule';
import { DAY_MS, floorToStep, HOUR_MS, MINUTE_MS } from '../time/units';
import type { CalendarItem, PrepEvent } from '../types';
import { getImportKey, indexEventIdsByImportKey } from './offers';

export interface MovedItemChange {
  kind: 'moved';
  event: PrepEvent;
  itemStartAt: number;
  /** The arrival that keeps the user's offset from the item's start. */
  arrivalAt: number;
}

export type CalendarChange =
  MovedItemChange | { kind: 'removed'; event: PrepEvent };

/**
 * Returns the start to which an item moved from previousStartAt. The other
 * occurrences of a recurring item are at least one interval away, less an hour
 * across a DST change, so only a nearer start counts as a move.
 */
function findMovedStartAt(
  startTimes: number[],
  previousStartAt: number,
  isRecurring: boolean,
): number | undefined {
  const sortedTimes = [...new Set(startTimes)].sort(
    (first, second) => first - second,
  );
  const intervalsMs = sortedTimes
    .slice(1)
    .map((startAt, index) => startAt - sortedTimes[index]);
  const isIntervalUnknown = isRecurring && intervalsMs.length === 0;
  const maxDistanceMs =
    (isIntervalUnknown ? DAY_MS : Math.min(...intervalsMs)) - HOUR_MS;
  const getDistanceMs = (startAt: number) =>
    Math.abs(startAt - previousStartAt);
  return sortedTimes
    .filter(startAt => getDistanceMs(startAt) < maxDistanceMs)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))
    .at(0);
}

function findChange(
  event: PrepEvent,
  items: CalendarItem[],
  eventIdsByImportKey: Map<string, string>,
): CalendarChange | null {
  const { calendarEventId, calendarStartAt } = event;
  if (calendarEventId === null || calendarStartAt === null) {
    return null;
  }
  const occurrences = items.filter(
    item => item.id === calendarEventId && !item.isAllDay,
  );
  const startTimes = occurrences.map(item => item.startAt);
  if (startTimes.includes(calendarStartAt)) {
    return null;
  }
  const itemStartAt = findMovedStartAt(
    startTimes,
    calendarStartAt,
    occurrences.some(item => item.isRecurring),
  );
  if (
    itemStartAt === undefined ||
    eventIdsByImportKey.has(getImportKey(calendarEventId, itemStartAt))
  ) {
    return { kind: 'removed', event };
  }
  const shiftMs =
    floorToStep(itemStartAt, MINUTE_MS) -
    floorToStep(calendarStartAt, MINUTE_MS);
  return {
    kind: 'moved',
    event,
    itemStartAt,
    arrivalAt: event.arrivalAt + shiftMs,
  };
}

/** Compares the planned, non-repeating imports from calendarId with its items. */
export function findCalendarChanges(
  openEvents: PrepEvent[],
  calendarId: string | null,
  items: CalendarItem[],
): CalendarChange[] {
  const eventIdsByImportKey = indexEventIdsByImportKey(openEvents);
  return openEvents
    .filter(event => event.calendarId === calendarId)
    .filter(event => event.status === 'planned' && !event.recurrence)
    .flatMap(event => findChange(event, items, eventIdsByImportKey) ?? []);
}

/** Keeps the event's times and stops reporting the change. */
export function acknowledgeCalendarChange(
  change: CalendarChange,
  now: number,
): PrepEvent {
  const link =
    change.kind === 'moved'
      ? { calendarStartAt: change.itemStartAt }
      : { calendarId: null, calendarEventId: null, calendarStartAt: null };
  return { ...change.event, ...link, updatedAt: now };
}

export function applyCalendarMove(
  change: MovedItemChange,
  now: number,
): PrepEvent {
  return rescheduleEvent(
    acknowledgeCalendarChange(change, now),
    change.arrivalAt,
    now,
  );
}

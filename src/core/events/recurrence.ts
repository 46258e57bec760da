import {
  addCalendarDays,
  findNextDate,
  getLocalDate,
  getWeekday,
  toInstant,
} from '../time/localTime';
import type { LocalDate, PrepEvent, Recurrence, TimeZone } from '../types';
import { rescheduleEvent } from './schedule';
import { isEventPast, setEventStatus } from './status';
import { createPendingTask } from './tasks';

const PROJECTION_DAY_COUNT = 14;

/** An occurrence that has no stored record yet. */
interface FutureOccurrence {
  date: LocalDate;
  startAt: number;
  arrivalAt: number;
}

function advanceRecurrence(
  recurrence: Recurrence,
  now: number,
  timeZone: TimeZone,
): Recurrence {
  const earliest = { ...recurrence, date: addCalendarDays(recurrence.date, 1) };
  const date = findNextDate(earliest, recurrence.weekdays, now, timeZone);
  return { ...recurrence, date };
}

/** Moves a planned occurrence to its wall-clock time in timeZone. */
export function alignOccurrence(
  event: PrepEvent,
  now: number,
  timeZone: TimeZone,
): PrepEvent {
  if (!event.recurrence || event.status !== 'planned') {
    return event;
  }
  const arrivalAt = toInstant(event.recurrence, timeZone);
  return arrivalAt === event.arrivalAt
    ? event
    : rescheduleEvent(event, arrivalAt, now);
}

export function skipOccurrence(
  event: PrepEvent,
  now: number,
  timeZone: TimeZone,
): PrepEvent {
  const recurrence =
    event.recurrence && advanceRecurrence(event.recurrence, now, timeZone);
  return alignOccurrence({ ...event, recurrence }, now, timeZone);
}

function createNextOccurrence(
  endedEvent: PrepEvent,
  endedRecurrence: Recurrence,
  now: number,
  timeZone: TimeZone,
): PrepEvent {
  const recurrence = {
    ...advanceRecurrence(endedRecurrence, now, timeZone),
    occurrenceIndex: endedRecurrence.occurrenceIndex + 1,
  };
  const id = `${recurrence.seriesId}-${recurrence.occurrenceIndex}`;
  const event: PrepEvent = {
    ...endedEvent,
    id,
    recurrence,
    tasks: endedEvent.tasks.map((task, order) =>
      createPendingTask(task, id, order),
    ),
    calendarId: null,
    calendarEventId: null,
    calendarStartAt: null,
    canAutoStart: true,
    departedAt: null,
    createdAt: now,
  };
  return alignOccurrence(setEventStatus(event, 'planned', now), now, timeZone);
}

/**
 * Returns the records to write, in order, after an open event became changedEvent.
 * The next occurrence comes first: an interruption between the two writes then
 * leaves a duplicate, which findDuplicateOccurrences detects, and never no series.
 */
export function prependNextOccurrence(
  changedEvent: PrepEvent,
  now: number,
  timeZone: TimeZone,
): PrepEvent[] {
  const { recurrence } = changedEvent;
  return recurrence && isEventPast(changedEvent)
    ? [
        createNextOccurrence(changedEvent, recurrence, now, timeZone),
        changedEvent,
      ]
    : [changedEvent];
}

/** Returns each open occurrence whose series has an earlier open occurrence. */
export function findDuplicateOccurrences(openEvents: PrepEvent[]): PrepEvent[] {
  const lowestIndexBySeriesId = new Map<string, number>();
  for (const { recurrence } of openEvents) {
    if (recurrence) {
      const { seriesId, occurrenceIndex } = recurrence;
      const lowestIndex = lowestIndexBySeriesId.get(seriesId) ?? Infinity;
      lowestIndexBySeriesId.set(
        seriesId,
        Math.min(lowestIndex, occurrenceIndex),
      );
    }
  }
  return openEvents.filter(
    ({ recurrence }) =>
      recurrence &&
      recurrence.occurrenceIndex !==
        lowestIndexBySeriesId.get(recurrence.seriesId),
  );
}

/** Returns the open occurrence of the series to which event belongs. */
export function findOpenOccurrence(
  openEvents: PrepEvent[],
  event: PrepEvent,
): PrepEvent | undefined {
  return openEvents.find(
    ({ recurrence }) =>
      recurrence && recurrence.seriesId === event.recurrence?.seriesId,
  );
}

/** Lists the occurrences after event, up to PROJECTION_DAY_COUNT days from now. */
export function listFutureOccurrences(
  event: PrepEvent,
  now: number,
  timeZone: TimeZone,
): FutureOccurrence[] {
  const { recurrence } = event;
  if (!recurrence) {
    return [];
  }
  const today = getLocalDate(now, timeZone);
  const lastDate = addCalendarDays(today, PROJECTION_DAY_COUNT);
  const durationMs = event.arrivalAt - event.startAt;
  const occurrences: FutureOccurrence[] = [];
  for (
    let date = addCalendarDays(recurrence.date, 1);
    date <= lastDate;
    date = addCalendarDays(date, 1)
  ) {
    if (recurrence.weekdays.includes(getWeekday(date))) {
      const arrivalAt = toInstant({ ...recurrence, date }, timeZone);
      occurrences.push({ date, startAt: arrivalAt - durationMs, arrivalAt });
    }
  }
  return occurrences;
}

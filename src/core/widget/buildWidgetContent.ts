import { listFutureOccurrences } from '../events/recurrence';
import { getLeaveAt } from '../events/schedule';
import type { PrepEvent, TimeZone, WidgetContent, WidgetEntry } from '../types';

const MAX_ENTRY_COUNT = 14;

function listEventEntries(
  event: PrepEvent,
  now: number,
  timeZone: TimeZone,
): WidgetEntry[] {
  const occurrences = [
    ...(event.status === 'planned' ? [event] : []),
    ...listFutureOccurrences(event, now, timeZone),
  ];
  return occurrences.map(({ startAt, arrivalAt }) => ({
    eventId: event.id,
    title: event.title,
    startAt,
    leaveAt: getLeaveAt({ arrivalAt, commuteMin: event.commuteMin }),
    arrivalAt,
    utcOffsetMin: event.recurrence
      ? timeZone.getUtcOffsetMinutes(arrivalAt)
      : undefined,
  }));
}

export function buildWidgetContent(
  openEvents: PrepEvent[],
  now: number,
  timeZone: TimeZone,
): WidgetContent {
  const entries = openEvents
    .flatMap(event => listEventEntries(event, now, timeZone))
    .filter(entry => entry.arrivalAt > now)
    .sort((first, second) => first.startAt - second.startAt)
    .slice(0, MAX_ENTRY_COUNT);
  return { entries };
}

import type { PrepEvent, TimeZone } from '../types';
import { skipOccurrence } from './recurrence';

/** Returns an open event that overlaps the plan, itself or by a later occurrence. */
export function findOverlappingEvent(
  openEvents: PrepEvent[],
  { id, startAt, arrivalAt }: Pick<PrepEvent, 'id' | 'startAt' | 'arrivalAt'>,
  timeZone: TimeZone,
): PrepEvent | undefined {
  return openEvents.find(event => {
    const occurrence =
      event.recurrence && event.arrivalAt <= startAt
        ? skipOccurrence({ ...event, status: 'planned' }, startAt, timeZone)
        : event;
    return (
      event.id !== id &&
      occurrence.startAt < arrivalAt &&
      startAt < occurrence.arrivalAt
    );
  });
}

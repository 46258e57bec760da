import type { LocalDate } from '../types';

export type NotificationKind =
  'reminder' | 'start' | 'taskEnd' | 'taskDeadline' | 'leave';

/** occurrenceDate is given for a future occurrence of a series. */
export function getNotificationId(
  eventId: string,
  kind: NotificationKind,
  occurrenceDate?: LocalDate,
): string {
  return occurrenceDate
    ? `${eventId}:${kind}:${occurrenceDate}`
    : `${eventId}:${kind}`;
}

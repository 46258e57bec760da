import { listFutureOccurrences } from '../events/recurrence';
import {
  getLeaveAt,
  getReminderAt,
  getSlotDurationMin,
} from '../events/schedule';
import { getExpiresAt, isEventOpen } from '../events/status';
import { getPendingTasks, getRunningTask } from '../events/tasks';
import { MINUTE_MS } from '../time/units';
import type { LocalDate, PrepEvent, TimeZone } from '../types';
import type { NotificationKind } from './notificationId';

interface Occurrence {
  /** Set only for a future occurrence of a series. */
  date?: LocalDate;
  startAt: number;
  arrivalAt: number;
}

export interface NotificationTrigger {
  kind: NotificationKind;
  fireAt: number;
  event: PrepEvent;
  occurrence: Occurrence;
}

/** Listed by priority: of two entries with equal fireAt, the first is sent. */
type FireTimes = Pick<NotificationTrigger, 'kind' | 'fireAt'>[];

function getPlannedFireTimes(
  { reminderLeadMin, commuteMin }: PrepEvent,
  { startAt, arrivalAt }: Occurrence,
): FireTimes {
  return [
    { kind: 'reminder', fireAt: getReminderAt({ startAt, reminderLeadMin }) },
    { kind: 'start', fireAt: startAt },
    { kind: 'leave', fireAt: getLeaveAt({ arrivalAt, commuteMin }) },
  ];
}

function getActiveFireTimes(event: PrepEvent): FireTimes {
  const leaveAt = getLeaveAt(event);
  const pendingMin = getPendingTasks(event).reduce(
    (totalMin, task) => totalMin + getSlotDurationMin(task),
    0,
  );
  const fireTimes: FireTimes = [
    { kind: 'leave', fireAt: leaveAt },
    { kind: 'taskDeadline', fireAt: leaveAt - pendingMin * MINUTE_MS },
    { kind: 'taskEnd', fireAt: getRunningTask(event).slotEndAt },
  ];
  // An unattended event can be missed before its running task ends.
  return fireTimes.filter(({ fireAt }) => fireAt <= getExpiresAt(event));
}

function getFireTimes(event: PrepEvent): FireTimes {
  switch (event.status) {
    case 'planned':
      return getPlannedFireTimes(event, event);
    case 'active':
      return getActiveFireTimes(event);
    default:
      return [{ kind: 'leave', fireAt: getLeaveAt(event) }];
  }
}

function createTriggers(
  event: PrepEvent,
  occurrence: Occurrence,
  fireTimes: FireTimes,
): NotificationTrigger[] {
  return fireTimes
    .filter(
      entry =>
        entry === fireTimes.find(({ fireAt }) => fireAt === entry.fireAt),
    )
    .map(({ kind, fireAt }) => ({ kind, fireAt, event, occurrence }));
}

/**
 * Lists the future triggers of an event that is open or awaiting departure,
 * including those of its series, earliest first.
 */
export function listEventTriggers(
  event: PrepEvent,
  now: number,
  timeZone: TimeZone,
): NotificationTrigger[] {
  const futureOccurrences = isEventOpen(event)
    ? listFutureOccurrences(event, now, timeZone)
    : [];
  return [
    ...createTriggers(event, event, getFireTimes(event)),
    ...futureOccurrences.flatMap(occurrence =>
      createTriggers(event, occurrence, getPlannedFireTimes(event, occurrence)),
    ),
  ]
    .filter(trigger => trigger.fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt);
}

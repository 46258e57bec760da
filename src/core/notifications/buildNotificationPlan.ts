import type { EventCollection } from '../events/eventCollection';
import { isAwaitingDeparture, isEventOpen } from '../events/status';
import { getRunningTask } from '../events/tasks';
import type { NotificationOptions, TimeLocale } from '../types';
import { getNotificationId } from './notificationId';
import {
  buildNotificationText,
  type NotificationText,
} from './notificationText';
import { listEventTriggers, type NotificationTrigger } from './triggers';

/** Android allows 50 pending notifications and iOS 64. */
const MAX_PENDING_NOTIFICATION_COUNT = 48;
const RENEWAL_REQUEST = 'Open Doorby to keep reminders coming.';

export interface PlannedNotification extends NotificationText {
  id: string;
  fireAt: number;
  options: NotificationOptions;
}

function buildOptions({
  kind,
  event,
  occurrence,
}: NotificationTrigger): NotificationOptions {
  const task = kind === 'taskEnd' ? getRunningTask(event) : null;
  const isPlanned = event.status === 'planned' || occurrence.date !== undefined;
  return {
    eventId: event.id,
    actionTarget: task && { taskId: task.id, slotEndAt: task.slotEndAt },
    followsWallClock: event.recurrence !== null && isPlanned,
  };
}

/** Returns every notification that must be pending at now, earliest first. */
export function buildNotificationPlan(
  { openEvents, pastEvents }: EventCollection,
  now: number,
  timeLocale: TimeLocale,
): PlannedNotification[] {
  const triggersByEvent = [
    ...pastEvents.filter(event => isAwaitingDeparture(event, now)),
    ...openEvents,
  ].map(event => listEventTriggers(event, now, timeLocale.timeZone));
  const allTriggers = triggersByEvent
    .flat()
    .sort((first, second) => first.fireAt - second.fireAt);
  const triggers = allTriggers.slice(0, MAX_PENDING_NOTIFICATION_COUNT);

  // After each of these triggers, more are due that only an app launch can schedule.
  const finalTriggers = triggersByEvent
    .flatMap(eventTriggers => eventTriggers.slice(-1))
    .filter(({ event }) => event.recurrence && isEventOpen(event));
  if (allTriggers.length > triggers.length) {
    finalTriggers.push(triggers[triggers.length - 1]);
  }

  return triggers.map(trigger => {
    const { title, body } = buildNotificationText(trigger, timeLocale);
    return {
      id: getNotificationId(
        trigger.event.id,
        trigger.kind,
        trigger.occurrence.date,
      ),
      fireAt: trigger.fireAt,
      title,
      body: finalTriggers.includes(trigger)
        ? `${body} ${RENEWAL_REQUEST}`
        : body,
      options: buildOptions(trigger),
    };
  });
}

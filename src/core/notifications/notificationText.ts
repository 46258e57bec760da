import { getLeaveAt, getSlotDurationMin } from '../events/schedule';
import { getPendingTasks, getRunningTask } from '../events/tasks';
import { formatDurationMin } from '../time/durationFormat';
import { getLocalDate } from '../time/localTime';
import { formatClockTime } from '../time/timeFormat';
import type { PrepEvent, TimeLocale } from '../types';
import type { NotificationTrigger } from './triggers';

export interface NotificationText {
  title: string;
  body: string;
}

export function describeNextTask(event: PrepEvent): string {
  const task = getPendingTasks(event).at(0);
  return task
    ? `Next: ${task.name}, ${formatDurationMin(getSlotDurationMin(task))}.`
    : 'This is the last task.';
}

export function buildNotificationText(
  { kind, fireAt, event, occurrence }: NotificationTrigger,
  timeLocale: TimeLocale,
): NotificationText {
  const { title, reminderLeadMin, commuteMin } = event;
  const { arrivalAt } = occurrence;
  const timeText = formatClockTime(
    kind === 'leave' ? arrivalAt : getLeaveAt({ arrivalAt, commuteMin }),
    timeLocale,
    getLocalDate(fireAt, timeLocale.timeZone),
  );

  switch (kind) {
    case 'reminder':
      return {
        title:
          reminderLeadMin === 0
            ? `Start now · ${title}`
            : `Start in ${reminderLeadMin} min · ${title}`,
        body: `First up: ${event.tasks[0].name}. Leave by ${timeText}.`,
      };
    case 'start':
      return {
        title: `Start now · ${title}`,
        body: `Time to get ready. Leave by ${timeText}.`,
      };
    case 'taskEnd':
      return {
        title: `Time is up · ${getRunningTask(event).name}`,
        body: `${describeNextTask(event)} Leave by ${timeText}.`,
      };
    case 'taskDeadline':
      return {
        title: 'Move on now to leave on time',
        body: `${describeNextTask(event)} Leave by ${timeText}.`,
      };
    case 'leave':
      return {
        title: `Leave now · ${title}`,
        body: `Head out to arrive by ${timeText}.`,
      };
  }
}

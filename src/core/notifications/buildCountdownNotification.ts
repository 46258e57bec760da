import { getLeaveAt } from '../events/schedule';
import { getExpiresAt } from '../events/status';
import { getRunningTask } from '../events/tasks';
import { getLocalDate } from '../time/localTime';
import { formatClockTime } from '../time/timeFormat';
import type { CountdownNotification, PrepEvent, TimeLocale } from '../types';
import { describeNextTask } from './notificationText';

export function buildCountdownNotification(
  activeEvent: PrepEvent,
  timeLocale: TimeLocale,
): CountdownNotification {
  const task = getRunningTask(activeEvent);
  const leaveText = formatClockTime(
    getLeaveAt(activeEvent),
    timeLocale,
    getLocalDate(task.actualStartAt, timeLocale.timeZone),
  );
  return {
    eventId: activeEvent.id,
    title: task.name,
    body: `${describeNextTask(activeEvent)} Leave by ${leaveText}.`,
    actionTarget: { taskId: task.id, slotEndAt: task.slotEndAt },
    expiresAt: getExpiresAt(activeEvent),
  };
}

import * as v from 'valibot';
import type { NotificationOptions, TaskActionTarget } from '../../core/types';

const eventDataSchema = v.object({ eventId: v.string() });
const actionTargetSchema = v.object({
  taskId: v.string(),
  slotEndAt: v.pipe(v.string(), v.decimal(), v.transform(Number)),
});

/** Encodes options as the data that Notifee returns with each tap. */
export function buildNotificationData({
  eventId,
  actionTarget,
  followsWallClock,
}: NotificationOptions): Record<string, string> {
  return {
    eventId,
    // The Notifee patch gives an iOS trigger the GMT zone unless this is "true".
    followsWallClock: String(followsWallClock),
    ...(actionTarget && {
      taskId: actionTarget.taskId,
      slotEndAt: String(actionTarget.slotEndAt),
    }),
  };
}

export function parseEventId(data: unknown): string | null {
  return v.is(eventDataSchema, data) ? data.eventId : null;
}

export function parseActionTarget(data: unknown): TaskActionTarget | null {
  const result = v.safeParse(actionTargetSchema, data);
  return result.success ? result.output : null;
}

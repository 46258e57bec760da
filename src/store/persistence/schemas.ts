import * as v from 'valibot';
import { isTaskRunning } from '../../core/events/tasks';
import {
  BUFFER_LIMIT,
  COMMUTE_LIMIT,
  isInRange,
  REMINDER_LEAD_OPTIONS_MIN,
  TASK_DURATION_LIMIT,
  type IntegerRange,
} from '../../core/input/limits';
import { ALL_WEEKDAYS } from '../../core/time/localTime';

function createIntegerSchema(range: IntegerRange) {
  return v.pipe(
    v.number(),
    v.check(value => isInRange(value, range)),
  );
}

/** Stored as an ISO 8601 string and parsed to epoch milliseconds. */
const instantSchema = v.pipe(v.string(), v.transform(Date.parse), v.finite());
const nullableInstantSchema = v.nullable(instantSchema);
const nullableStringSchema = v.nullable(v.string());

const taskEntries = {
  id: v.string(),
  order: v.number(),
  name: v.string(),
  durationMin: createIntegerSchema(TASK_DURATION_LIMIT),
};

const eventTaskSchema = v.object({
  ...taskEntries,
  eventId: v.string(),
  state: v.picklist(['pending', 'running', 'done', 'skipped']),
  actualStartAt: nullableInstantSchema,
  completedAt: nullableInstantSchema,
  slotEndAt: nullableInstantSchema,
  slotDurationMin: v.nullable(v.number()),
});

const recurrenceSchema = v.object({
  seriesId: v.string(),
  occurrenceIndex: v.number(),
  weekdays: v.pipe(v.array(v.picklist(ALL_WEEKDAYS)), v.nonEmpty()),
  date: v.pipe(v.string(), v.isoDate()),
  minuteOfDay: createIntegerSchema({ min: 0, max: 1439 }),
});

export const eventSchema = v.pipe(
  v.object({
    id: v.string(),
    title: v.string(),
    arrivalAt: instantSchema,
    startAt: instantSchema,
    commuteMin: createIntegerSchema(COMMUTE_LIMIT),
    bufferMin: createIntegerSchema(BUFFER_LIMIT),
    reminderLeadMin: v.picklist(REMINDER_LEAD_OPTIONS_MIN),
    tasks: v.pipe(v.array(eventTaskSchema), v.nonEmpty()),
    routineId: nullableStringSchema,
    status: v.picklist(['planned', 'active', 'done', 'missed', 'cancelled']),
    notificationId: nullableStringSchema,
    destinationLabel: nullableStringSchema,
    travelMode: v.nullable(v.picklist(['walk', 'cycle', 'drive', 'transit'])),
    source: v.picklist(['manual', 'template', 'calendar']),
    calendarId: nullableStringSchema,
    calendarEventId: nullableStringSchema,
    calendarStartAt: nullableInstantSchema,
    recurrence: v.nullable(recurrenceSchema),
    canAutoStart: v.boolean(),
    isUnattended: v.boolean(),
    departedAt: nullableInstantSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
  }),
  v.check(
    ({ status, tasks }) => (status === 'active') === tasks.some(isTaskRunning),
    'An event has a running task if and only if status is "active"',
  ),
);

export const routineSchema = v.object({
  id: v.string(),
  name: v.string(),
  isPremium: v.boolean(),
  builtIn: v.boolean(),
  tasks: v.pipe(
    v.array(v.object({ ...taskEntries, routineId: v.string() })),
    v.nonEmpty(),
  ),
  createdAt: instantSchema,
});

export const settingsSchema = v.object({
  defaultBufferMin: createIntegerSchema(BUFFER_LIMIT),
  calendarSync: v.boolean(),
  calendarId: nullableStringSchema,
  widgetEventId: nullableStringSchema,
  acknowledgedUnreadableCount: v.number(),
});

export const entitlementSchema = v.object({
  isPro: v.boolean(),
  expiresAt: nullableInstantSchema,
  lastCheckedAt: instantSchema,
});

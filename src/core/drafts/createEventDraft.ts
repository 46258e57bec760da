import { createId } from '../../utils/createId';
import { getImportTitle } from '../calendar/offers';
import { getTotalDurationMin } from '../events/schedule';
import { isTaskFinished } from '../events/tasks';
import { normalizeDestinationLabel } from '../input/destinationLabel';
import {
  ALL_WEEKDAYS,
  findNextDate,
  getLocalDate,
  toInstant,
  toWallClockTime,
} from '../time/localTime';
import { ceilToStep, floorToStep, HOUR_MS, MINUTE_MS } from '../time/units';
import type {
  CalendarItem,
  PrepEvent,
  Routine,
  TaskDefinition,
  TaskDraft,
  Template,
  TimeZone,
} from '../types';
import { pickCopiedFields, type EventDraft } from './eventDraft';

const DEFAULT_REMINDER_LEAD_MIN = 5;
const MIN_DEFAULT_ARRIVAL_OFFSET_MS = 2 * HOUR_MS;

export interface DraftContext {
  now: number;
  timeZone: TimeZone;
  defaultBufferMin: number;
}

export function createTaskDraft({
  name,
  durationMin,
}: TaskDefinition): TaskDraft {
  return { id: createId(), name, durationMin };
}

function getDefaultArrivalAt({ now, timeZone }: DraftContext): number {
  const earliestAt = ceilToStep(now + MIN_DEFAULT_ARRIVAL_OFFSET_MS, MINUTE_MS);
  const { minuteOfDay } = toWallClockTime(earliestAt, timeZone);
  return earliestAt + (ceilToStep(minuteOfDay, 60) - minuteOfDay) * MINUTE_MS;
}

/** Returns the first instant later than afterAt whose local time is minuteOfDay. */
function getNextTimeOfDayAt(
  minuteOfDay: number,
  afterAt: number,
  timeZone: TimeZone,
): number {
  const earliest = { date: getLocalDate(afterAt, timeZone), minuteOfDay };
  const date = findNextDate(earliest, ALL_WEEKDAYS, afterAt, timeZone);
  return toInstant({ date, minuteOfDay }, timeZone);
}

export function createBlankDraft(
  context: DraftContext,
  initialArrivalAt = getDefaultArrivalAt(context),
): EventDraft {
  return {
    id: createId(),
    title: '',
    date: null,
    minuteOfDay: toWallClockTime(initialArrivalAt, context.timeZone)
      .minuteOfDay,
    initialArrivalAt,
    repeatWeekdays: [],
    tasks: [],
    routineId: null,
    commuteMin: null,
    bufferMin: context.defaultBufferMin,
    reminderLeadMin: DEFAULT_REMINDER_LEAD_MIN,
    destinationLabel: null,
    travelMode: null,
    source: 'manual',
    calendarId: null,
    calendarEventId: null,
    calendarStartAt: null,
    isActive: false,
  };
}

export function createDraftFromRoutine(
  routine: Routine,
  context: DraftContext,
): EventDraft {
  return {
    ...createBlankDraft(context),
    title: routine.name,
    tasks: routine.tasks.map(createTaskDraft),
    routineId: routine.id,
  };
}

export function createDraftFromTemplate(
  template: Template,
  tasks: TaskDefinition[],
  context: DraftContext,
): EventDraft {
  const { arrival, defaultBufferMin } = template;
  const { now, timeZone } = context;
  const readyAt =
    now + (getTotalDurationMin(tasks) + defaultBufferMin) * MINUTE_MS;
  const arrivalAt =
    arrival.kind === 'offset'
      ? floorToStep(now, MINUTE_MS) + arrival.offsetMin * MINUTE_MS
      : getNextTimeOfDayAt(arrival.minuteOfDay, readyAt - 1, timeZone);
  return {
    ...createBlankDraft(context, arrivalAt),
    title: template.title,
    tasks: tasks.map(createTaskDraft),
    routineId: template.routineId,
    bufferMin: defaultBufferMin,
    source: 'template',
  };
}

export function createDraftFromCalendarItem(
  item: CalendarItem,
  calendarId: string | null,
  context: DraftContext,
): EventDraft {
  return {
    ...createBlankDraft(context, floorToStep(item.startAt, MINUTE_MS)),
    title: getImportTitle(item),
    date: getLocalDate(item.startAt, context.timeZone),
    destinationLabel: normalizeDestinationLabel(item.location),
    source: 'calendar',
    calendarId,
    calendarEventId: item.id,
    calendarStartAt: item.startAt,
  };
}

/** Returns a new, non-repeating draft at the next occurrence of the event's time. */
export function createDraftFromPastEvent(
  event: PrepEvent,
  context: DraftContext,
): EventDraft {
  const { now, timeZone } = context;
  const { minuteOfDay } = toWallClockTime(event.arrivalAt, timeZone);
  const afterAt = Math.max(now, event.arrivalAt);
  return {
    ...createBlankDraft(
      context,
      getNextTimeOfDayAt(minuteOfDay, afterAt, timeZone),
    ),
    title: event.title,
    tasks: event.tasks.map(createTaskDraft),
    routineId: event.routineId,
    commuteMin: event.commuteMin,
    bufferMin: event.bufferMin,
    reminderLeadMin: event.reminderLeadMin,
    destinationLabel: event.destinationLabel,
    travelMode: event.travelMode,
  };
}

/** Returns a draft that edits event. Finished tasks come first. */
export function createDraftForEditing(
  event: PrepEvent,
  timeZone: TimeZone,
): EventDraft {
  // A run in progress keeps its instant, even after a change of time zone.
  const plannedTime = event.status === 'planned' ? event.recurrence : null;
  const { date, minuteOfDay } =
    plannedTime ?? toWallClockTime(event.arrivalAt, timeZone);
  const tasks = [
    ...event.tasks.filter(isTaskFinished),
    ...event.tasks.filter(task => !isTaskFinished(task)),
  ];
  return {
    ...pickCopiedFields(event),
    title: event.title,
    date,
    minuteOfDay,
    initialArrivalAt: event.arrivalAt,
    repeatWeekdays: event.recurrence?.weekdays ?? [],
    tasks: tasks.map(({ id, name, durationMin }) => ({
      id,
      name,
      durationMin,
    })),
    commuteMin: event.commuteMin,
    isActive: event.status === 'active',
  };
}

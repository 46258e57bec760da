import { normalizeName } from '../../utils/text';
import { computeStartAt, getSlotDurationMin } from '../events/schedule';
import { setEventStatus } from '../events/status';
import {
  createPendingTask,
  findRunningTask,
  isTaskFinished,
  isTaskRunning,
} from '../events/tasks';
import { startEvent } from '../guidedPrep/transitions';
import { omitTrailingBlankTask } from '../input/validation';
import { ALL_WEEKDAYS } from '../time/localTime';
import { MINUTE_MS } from '../time/units';
import type { EventTask, PrepEvent, Recurrence, TimeZone } from '../types';
import {
  pickCopiedFields,
  resolveDraftArrival,
  type DraftArrival,
  type EventDraft,
} from './eventDraft';

export type CompleteEventDraft = EventDraft & { commuteMin: number };

function buildRecurrence(
  draft: EventDraft,
  arrival: DraftArrival,
  storedEvent: PrepEvent | undefined,
): Recurrence | null {
  if (draft.repeatWeekdays.length === 0) {
    return null;
  }
  const weekdays = ALL_WEEKDAYS.filter(day =>
    draft.repeatWeekdays.includes(day),
  );
  const storedRecurrence = storedEvent?.recurrence;
  if (
    storedRecurrence &&
    draft.isActive &&
    storedEvent.arrivalAt === arrival.arrivalAt
  ) {
    return { ...storedRecurrence, weekdays };
  }
  return {
    seriesId: storedRecurrence?.seriesId ?? draft.id,
    occurrenceIndex: storedRecurrence?.occurrenceIndex ?? 0,
    weekdays,
    date: arrival.date,
    minuteOfDay: draft.minuteOfDay,
  };
}

function buildPlannedEvent(
  draft: CompleteEventDraft,
  storedEvent: PrepEvent | undefined,
  now: number,
  timeZone: TimeZone,
): PrepEvent {
  const { date, arrivalAt } = resolveDraftArrival(draft, now, timeZone);
  const tasks = omitTrailingBlankTask(draft.tasks).map((task, order) =>
    createPendingTask(
      { ...task, name: normalizeName(task.name) },
      draft.id,
      order,
    ),
  );
  const startAt = computeStartAt({ ...draft, arrivalAt, tasks });
  const event: PrepEvent = {
    ...pickCopiedFields(draft),
    title: normalizeName(draft.title),
    arrivalAt,
    startAt,
    commuteMin: draft.commuteMin,
    tasks,
    status: 'planned',
    notificationId: null,
    recurrence: buildRecurrence(draft, { date, arrivalAt }, storedEvent),
    canAutoStart: startAt > now || (storedEvent?.canAutoStart ?? true),
    isUnattended: false,
    departedAt: null,
    createdAt: storedEvent?.createdAt ?? now,
    updatedAt: now,
  };
  return setEventStatus(event, 'planned', now);
}

/** A task keeps running only if it is still the first unfinished task. */
function copyTaskProgress(
  task: EventTask,
  storedTask: EventTask | undefined,
  isFirstUnfinished: boolean,
): EventTask {
  if (!storedTask || (isTaskRunning(storedTask) && !isFirstUnfinished)) {
    return task;
  }
  const { name, durationMin } = task;
  if (durationMin === storedTask.durationMin) {
    return { ...storedTask, name };
  }
  if (!isTaskRunning(storedTask)) {
    return task;
  }
  const addedMs = (durationMin - getSlotDurationMin(storedTask)) * MINUTE_MS;
  const slotEndAt = storedTask.slotEndAt + addedMs;
  return { ...storedTask, name, durationMin, slotEndAt, slotDurationMin: null };
}

function copyRunProgress(
  event: PrepEvent,
  storedTasks: EventTask[],
  now: number,
): PrepEvent {
  const finishedTasks = storedTasks.filter(isTaskFinished);
  const unfinishedTasks = event.tasks
    .filter(task => !finishedTasks.some(({ id }) => id === task.id))
    .map((task, index) => {
      const storedTask = storedTasks.find(({ id }) => id === task.id);
      return copyTaskProgress(task, storedTask, index === 0);
    });
  const tasks = [...finishedTasks, ...unfinishedTasks].map((task, order) => ({
    ...task,
    order,
  }));
  // A task that finished during the edit keeps its stored duration.
  const startAt = computeStartAt({ ...event, tasks });
  const activeEvent = setEventStatus(
    { ...event, tasks, startAt },
    'active',
    now,
  );
  return findRunningTask(activeEvent)
    ? activeEvent
    : startEvent(activeEvent, now);
}

/** Returns the event that results from saving a valid draft over storedEvent. */
export function applyEventDraft(
  draft: CompleteEventDraft,
  storedEvent: PrepEvent | undefined,
  now: number,
  timeZone: TimeZone,
): PrepEvent {
  const event = buildPlannedEvent(draft, storedEvent, now, timeZone);
  if (storedEvent?.status !== 'active') {
    return event;
  }
  // An event that started automatically during the edit has no progress to keep.
  const isPostponed = storedEvent.isUnattended && event.startAt > now;
  return isPostponed ? event : copyRunProgress(event, storedEvent.tasks, now);
}

import { isTaskFinished } from '../events/tasks';
import { BUFFER_LIMIT, COMMUTE_LIMIT, MAX_TITLE_LENGTH } from '../input/limits';
import {
  omitTrailingBlankTask,
  validateMinutes,
  validateName,
  validateTasks,
  type TaskListErrors,
} from '../input/validation';
import type { EventTask, PrepEvent, TimeZone } from '../types';
import { resolveDraftArrival, type EventDraft } from './eventDraft';

export interface EventDraftErrors {
  title?: string;
  arrival?: string;
  tasks?: TaskListErrors;
  commute?: string;
  buffer?: string;
}

function getReadOnlyTasks(event: PrepEvent | undefined): EventTask[] {
  return event?.status === 'active' ? event.tasks.filter(isTaskFinished) : [];
}

/** Returns the ids of the tasks that an edit of event cannot change. */
export function getReadOnlyTaskIds(event: PrepEvent | undefined): string[] {
  return getReadOnlyTasks(event).map(task => task.id);
}

function validateDraftTasks(
  draft: EventDraft,
  storedEvent: PrepEvent | undefined,
): TaskListErrors | undefined {
  const readOnlyTasks = getReadOnlyTasks(storedEvent);
  const editableTasks = omitTrailingBlankTask(draft.tasks).filter(
    task => !readOnlyTasks.some(({ id }) => id === task.id),
  );
  return validateTasks(
    editableTasks.length > 0 ? [...readOnlyTasks, ...editableTasks] : [],
  );
}

/** A missing commute is not an error here: Save asks for it after the cap check. */
export function validateEventDraft(
  draft: EventDraft,
  storedEvent: PrepEvent | undefined,
  now: number,
  timeZone: TimeZone,
): EventDraftErrors {
  const { arrivalAt } = resolveDraftArrival(draft, now, timeZone);
  const isUnchangedRun =
    storedEvent?.status === 'active' && storedEvent.arrivalAt === arrivalAt;
  return {
    title: validateName(
      draft.title,
      MAX_TITLE_LENGTH,
      'Give this event a title',
    ),
    arrival:
      arrivalAt > now || isUnchangedRun
        ? undefined
        : 'That time has passed. Pick a later one.',
    tasks: validateDraftTasks(draft, storedEvent),
    commute: validateMinutes(draft.commuteMin ?? 0, COMMUTE_LIMIT),
    buffer: validateMinutes(draft.bufferMin, BUFFER_LIMIT),
  };
}

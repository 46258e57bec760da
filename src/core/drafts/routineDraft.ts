import { createId } from '../../utils/createId';
import { normalizeName, truncateCodePoints } from '../../utils/text';
import { MAX_NAME_LENGTH } from '../input/limits';
import {
  omitTrailingBlankTask,
  validateName,
  validateTasks,
  type TaskListErrors,
} from '../input/validation';
import type { Routine, TaskDraft } from '../types';
import { createTaskDraft } from './createEventDraft';
import type { EventDraft } from './eventDraft';

const COPY_SUFFIX = ' copy';

export interface RoutineDraft {
  id: string;
  name: string;
  tasks: TaskDraft[];
}

export interface RoutineDraftErrors {
  name?: string;
  tasks?: TaskListErrors;
}

export function validateRoutineName(name: string): string | undefined {
  return validateName(name, MAX_NAME_LENGTH, 'Give this routine a name');
}

export function validateRoutineDraft(draft: RoutineDraft): RoutineDraftErrors {
  return {
    name: validateRoutineName(draft.name),
    tasks: validateTasks(omitTrailingBlankTask(draft.tasks)),
  };
}

export function createRoutineCopyDraft(routine: Routine): RoutineDraft {
  const maxPrefixLength = MAX_NAME_LENGTH - COPY_SUFFIX.length;
  return {
    id: createId(),
    name: truncateCodePoints(routine.name, maxPrefixLength) + COPY_SUFFIX,
    tasks: routine.tasks.map(createTaskDraft),
  };
}

export function createRoutine(draft: RoutineDraft, createdAt: number): Routine {
  return {
    id: draft.id,
    name: normalizeName(draft.name),
    isPremium: false,
    builtIn: false,
    tasks: omitTrailingBlankTask(draft.tasks).map((task, order) => ({
      id: task.id,
      routineId: draft.id,
      order,
      name: normalizeName(task.name),
      durationMin: task.durationMin,
    })),
    createdAt,
  };
}

/** True if the draft has named tasks that differ from those of its source routine. */
export function hasEditedTasks(
  { tasks, routineId }: EventDraft,
  routines: Routine[],
): boolean {
  const serializeTasks = (taskList: TaskDraft[] = []) =>
    JSON.stringify(taskList.map(task => [task.name, task.durationMin]));
  const sourceRoutine = routines.find(({ id }) => id === routineId);
  return (
    tasks.some(task => normalizeName(task.name) !== '') &&
    serializeTasks(tasks) !== serializeTasks(sourceRoutine?.tasks)
  );
}

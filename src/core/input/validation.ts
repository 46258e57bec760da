import { countCodePoints, normalizeName } from '../../utils/text';
import type { TaskDraft } from '../types';
import {
  isInRange,
  MAX_NAME_LENGTH,
  MAX_TASK_COUNT,
  TASK_DURATION_LIMIT,
  type MinutesLimit,
} from './limits';

// Each validator returns a user-facing error message, or undefined for valid input.

export interface TaskListErrors {
  /** Concerns the list as a whole. */
  listMessage?: string;
  messagesByTaskId: Record<string, string | undefined>;
}

export function validateName(
  text: string,
  maxLength: number,
  emptyMessage: string,
): string | undefined {
  const length = countCodePoints(normalizeName(text));
  if (length === 0) {
    return emptyMessage;
  }
  return length > maxLength
    ? `Use ${maxLength} characters or fewer (this is ${length})`
    : undefined;
}

export function validateMinutes(
  minutes: number,
  limit: MinutesLimit,
): string | undefined {
  return isInRange(minutes, limit) ? undefined : limit.message;
}

/** Omits the unnamed last row that Return leaves after a named task. */
export function omitTrailingBlankTask(tasks: TaskDraft[]): TaskDraft[] {
  const hasTrailingBlankTask =
    tasks.length > 1 && normalizeName(tasks[tasks.length - 1].name) === '';
  return hasTrailingBlankTask ? tasks.slice(0, -1) : tasks;
}

function validateTaskCount(taskCount: number): string | undefined {
  if (taskCount === 0) {
    return 'Add at least one task';
  }
  return taskCount > MAX_TASK_COUNT
    ? `Use ${MAX_TASK_COUNT} tasks or fewer`
    : undefined;
}

export function validateTasks(tasks: TaskDraft[]): TaskListErrors | undefined {
  const listMessage = validateTaskCount(tasks.length);
  const messagesByTaskId = Object.fromEntries(
    tasks.map(task => [
      task.id,
      validateName(task.name, MAX_NAME_LENGTH, 'Name this task') ??
        validateMinutes(task.durationMin, TASK_DURATION_LIMIT),
    ]),
  );
  return listMessage || hasErrors(messagesByTaskId)
    ? { listMessage, messagesByTaskId }
    : undefined;
}

export function hasErrors(errorsByField: object): boolean {
  return Object.values(errorsByField).some(error => error !== undefined);
}

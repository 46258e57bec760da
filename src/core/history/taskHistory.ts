import { getNameKey } from '../../utils/text';
import type { TaskDefinition } from '../types';
import type { LearnedDurations } from './learnedDurations';

const DEFAULT_TASK_DURATION_MIN = 5;
const MAX_SUGGESTION_COUNT = 6;

export interface TaskHistory {
  /** Recent tasks, then common ones, by getNameKey(task.name). */
  knownTasks: ReadonlyMap<string, TaskDefinition>;
  learnedDurations: LearnedDurations;
}

/** Indexes the first task of each name by its name key, in the order given. */
export function indexTasksByName(
  tasks: TaskDefinition[],
): Map<string, TaskDefinition> {
  const tasksByNameKey = new Map<string, TaskDefinition>();
  for (const task of tasks) {
    const nameKey = getNameKey(task.name);
    if (!tasksByNameKey.has(nameKey)) {
      tasksByNameKey.set(nameKey, task);
    }
  }
  return tasksByNameKey;
}

export function getInitialDurationMin(
  name: string,
  history: TaskHistory,
): number {
  const nameKey = getNameKey(name);
  return (
    history.learnedDurations.get(nameKey) ??
    history.knownTasks.get(nameKey)?.durationMin ??
    DEFAULT_TASK_DURATION_MIN
  );
}

/** Returns known task names that are not among currentTasks. */
export function listSuggestedTaskNames(
  currentTasks: TaskDefinition[],
  history: TaskHistory,
): string[] {
  const currentTasksByName = indexTasksByName(currentTasks);
  return [...history.knownTasks]
    .filter(([nameKey]) => !currentTasksByName.has(nameKey))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, task]) => task.name);
}

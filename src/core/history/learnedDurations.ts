import { getNameKey } from '../../utils/text';
import { TASK_DURATION_LIMIT } from '../input/limits';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import type { EventTask, PrepEvent, TaskDefinition } from '../types';

const MIN_RUN_COUNT = 3;
const MAX_RUN_COUNT = 5;
const MIN_RUN_DURATION_MS = 20 * SECOND_MS;
const MAX_OVERRUN_MS = HOUR_MS;
const MIN_SUGGESTED_DIFFERENCE_MIN = 2;

/** Minutes by getNameKey(task.name). */
export type LearnedDurations = ReadonlyMap<string, number>;

/** Returns how long a task took, or null unless it ended with Done. */
export function getActualDurationMs(task: EventTask): number | null {
  const { state, actualStartAt, completedAt } = task;
  return state === 'done' && actualStartAt !== null && completedAt !== null
    ? completedAt - actualStartAt
    : null;
}

function getUsableDurationMs(task: EventTask): number | null {
  const durationMs = getActualDurationMs(task);
  if (durationMs === null || durationMs < MIN_RUN_DURATION_MS) {
    return null;
  }
  const wasShortened = task.slotDurationMin !== null;
  // Not measured from slotEndAt, which an extension moves past any overrun.
  const overrunMs = durationMs - task.durationMin * MINUTE_MS;
  return wasShortened || overrunMs > MAX_OVERRUN_MS ? null : durationMs;
}

function getMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  const lowerValue = sortedValues[Math.floor(middleIndex)];
  const upperValue = sortedValues[Math.ceil(middleIndex)];
  return (lowerValue + upperValue) / 2;
}

/** pastEvents must be ordered latest first. */
export function computeLearnedDurations(
  pastEvents: PrepEvent[],
): LearnedDurations {
  const runsMsByNameKey = new Map<string, number[]>();
  for (const task of pastEvents.flatMap(event => event.tasks)) {
    const durationMs = getUsableDurationMs(task);
    const nameKey = getNameKey(task.name);
    const runsMs = runsMsByNameKey.get(nameKey) ?? [];
    if (durationMs !== null && runsMs.length < MAX_RUN_COUNT) {
      runsMsByNameKey.set(nameKey, [...runsMs, durationMs]);
    }
  }

  const { min, max } = TASK_DURATION_LIMIT;
  const learnedDurations = new Map<string, number>();
  for (const [nameKey, runsMs] of runsMsByNameKey) {
    if (runsMs.length >= MIN_RUN_COUNT) {
      const medianMin = Math.round(getMedian(runsMs) / MINUTE_MS);
      learnedDurations.set(nameKey, Math.min(max, Math.max(min, medianMin)));
    }
  }
  return learnedDurations;
}

/** Returns the learned minutes if they differ enough from task.durationMin. */
export function getSuggestedDurationMin(
  task: TaskDefinition,
  learnedDurations: LearnedDurations,
): number | null {
  const learnedMin = learnedDurations.get(getNameKey(task.name));
  return learnedMin !== undefined &&
    Math.abs(learnedMin - task.durationMin) >= MIN_SUGGESTED_DIFFERENCE_MIN
    ? learnedMin
    : null;
}

/** Sets durationMin on each task with the name. Returns null if none changes. */
export function setDurationByName<Task extends TaskDefinition>(
  tasks: Task[],
  { name, durationMin }: TaskDefinition,
): Task[] | null {
  const isAffected = (task: Task) =>
    getNameKey(task.name) === getNameKey(name) &&
    task.durationMin !== durationMin;
  return tasks.some(isAffected)
    ? tasks.map(task => (isAffected(task) ? { ...task, durationMin } : task))
    : null;
}

import { getSlotDurationMin } from '../events/schedule';
import { isTaskFinished, isTaskRunning } from '../events/tasks';
import { MINUTE_MS } from '../time/units';
import type { EventTask, PrepEvent } from '../types';
import { projectRun } from './projection';
import { markEventAttended } from './transitions';

const MIN_SLOT_DURATION_MIN = 1;

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the fractional minutes left in the slot; 0 if it is finished or overrun. */
export function getRemainingSlotMin(task: EventTask, now: number): number {
  if (isTaskRunning(task)) {
    return Math.max(0, (task.slotEndAt - now) / MINUTE_MS);
  }
  return isTaskFinished(task) ? 0 : getSlotDurationMin(task);
}

/**
 * Splits reductionMin over durationsMin in proportion. Odd minutes come off the
 * longest remaining duration. Returns null if the minimum duration prevents it.
 */
function distributeReduction(
  durationsMin: number[],
  reductionMin: number,
): number[] | null {
  const capacitiesMin = durationsMin.map(durationMin =>
    Math.max(0, durationMin - MIN_SLOT_DURATION_MIN),
  );
  if (sumValues(capacitiesMin) < reductionMin) {
    return null;
  }
  const totalMin = sumValues(durationsMin);
  const reductionsMin = durationsMin.map(durationMin =>
    Math.floor((reductionMin * durationMin) / totalMin),
  );
  while (sumValues(reductionsMin) < reductionMin) {
    const resultsMin = durationsMin.map(
      (durationMin, index) => durationMin - reductionsMin[index],
    );
    reductionsMin[resultsMin.indexOf(Math.max(...resultsMin))] += 1;
  }
  return reductionsMin;
}

function shortenSlot(task: EventTask, reductionMin: number): EventTask {
  if (reductionMin === 0) {
    return task;
  }
  if (!isTaskRunning(task)) {
    return {
      ...task,
      slotDurationMin: getSlotDurationMin(task) - reductionMin,
    };
  }
  const slotEndAt = task.slotEndAt - reductionMin * MINUTE_MS;
  const slotDurationMin = Math.round(
    (slotEndAt - task.actualStartAt) / MINUTE_MS,
  );
  return { ...task, slotEndAt, slotDurationMin };
}

/**
 * Skips the pending tasks in skippedTaskIds, then shortens the unfinished slots by
 * exactly the lateness. If that is impossible, no slot is shortened.
 */
export function applyCatchUp(
  event: PrepEvent,
  skippedTaskIds: string[],
  now: number,
): PrepEvent {
  const tasks = event.tasks.map((task): EventTask => {
    const isSkipped =
      task.state === 'pending' && skippedTaskIds.includes(task.id);
    return isSkipped ? { ...task, state: 'skipped' } : task;
  });
  const reducedEvent = markEventAttended({ ...event, tasks }, now);

  const { latenessMin } = projectRun(reducedEvent, now);
  const durationsMin = tasks.map(task =>
    Math.floor(getRemainingSlotMin(task, now)),
  );
  const reductionsMin =
    latenessMin > 0 ? distributeReduction(durationsMin, latenessMin) : null;
  if (!reductionsMin) {
    return reducedEvent;
  }
  return {
    ...reducedEvent,
    tasks: tasks.map((task, index) => shortenSlot(task, reductionsMin[index])),
  };
}

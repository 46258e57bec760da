import { formatCount } from '../../utils/text';
import { formatDurationMin } from '../time/durationFormat';
import type { EventTask, PrepEvent, TaskDefinition } from '../types';
import { getTotalDurationMin } from './schedule';

/** "3 tasks · 30 min". */
export function formatTaskSummary(tasks: TaskDefinition[]): string {
  const durationText = formatDurationMin(getTotalDurationMin(tasks));
  return `${formatCount(tasks.length, 'task')} · ${durationText}`;
}

/** "Task 2 of 3". */
export function formatTaskPosition(task: EventTask, event: PrepEvent): string {
  return `Task ${task.order + 1} of ${event.tasks.length}`;
}

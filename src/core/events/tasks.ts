import type { EventTask, PrepEvent, TaskDraft } from '../types';

export interface RunningTask extends EventTask {
  actualStartAt: number;
  slotEndAt: number;
}

export function createPendingTask(
  { id, name, durationMin }: TaskDraft,
  eventId: string,
  order: number,
): EventTask {
  return {
    id,
    eventId,
    order,
    name,
    durationMin,
    state: 'pending',
    actualStartAt: null,
    completedAt: null,
    slotEndAt: null,
    slotDurationMin: null,
  };
}

export function resetTask(task: EventTask): EventTask {
  return createPendingTask(task, task.eventId, task.order);
}

export function isTaskRunning(task: EventTask): task is RunningTask {
  return (
    task.state === 'running' &&
    task.actualStartAt !== null &&
    task.slotEndAt !== null
  );
}

export function isTaskFinished(task: EventTask): boolean {
  return task.state === 'done' || task.state === 'skipped';
}

export function findRunningTask(event: PrepEvent): RunningTask | undefined {
  return event.tasks.find(isTaskRunning);
}

/** Returns the running task of an active event, which always has one. */
export function getRunningTask(event: PrepEvent): RunningTask {
  const task = findRunningTask(event);
  if (!task) {
    throw new Error(
      `Event id=${event.id} with status=${event.status} has no running task`,
    );
  }
  return task;
}

export function getPendingTasks(event: PrepEvent): EventTask[] {
  return event.tasks.filter(task => task.state === 'pending');
}

export function updateTask(
  event: PrepEvent,
  taskId: string,
  changes: Partial<EventTask>,
): PrepEvent {
  const tasks = event.tasks.map(task =>
    task.id === taskId ? { ...task, ...changes } : task,
  );
  return { ...event, tasks };
}

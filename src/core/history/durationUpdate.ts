import { findOpenOccurrence } from '../events/recurrence';
import { rescheduleEvent } from '../events/schedule';
import type { PrepEvent, Routine, TaskDefinition } from '../types';
import { setDurationByName } from './learnedDurations';

/** Each field is null if that record does not exist or would not change. */
interface DurationUpdate {
  routine: Routine | null;
  nextOccurrence: PrepEvent | null;
}

/** Applies a duration to the source routine and next occurrence of pastEvent. */
export function buildDurationUpdate(
  pastEvent: PrepEvent,
  suggestion: TaskDefinition,
  { openEvents, routines }: { openEvents: PrepEvent[]; routines: Routine[] },
  now: number,
): DurationUpdate {
  const routine = routines.find(({ id }) => id === pastEvent.routineId);
  const routineTasks = routine && setDurationByName(routine.tasks, suggestion);

  const event = findOpenOccurrence(openEvents, pastEvent);
  const eventTasks =
    event?.status === 'planned' && setDurationByName(event.tasks, suggestion);

  return {
    routine: routineTasks ? { ...routine, tasks: routineTasks } : null,
    nextOccurrence: eventTasks
      ? rescheduleEvent({ ...event, tasks: eventTasks }, event.arrivalAt, now)
      : null,
  };
}

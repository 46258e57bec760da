import { createRoutine } from '../core/drafts/routineDraft';
import type { Routine } from '../core/types';

interface BuiltInRoutineDefinition {
  id: string;
  name: string;
  /** Minutes by task name, in task order. */
  taskDurationsMin: Record<string, number>;
}

export function createBuiltInRoutine(
  { id, name, taskDurationsMin }: BuiltInRoutineDefinition,
  isPremium: boolean,
): Routine {
  const tasks = Object.entries(taskDurationsMin).map(
    ([taskName, durationMin], index) => ({
      id: `${id}-${index}`,
      name: taskName,
      durationMin,
    }),
  );
  return { ...createRoutine({ id, name, tasks }, 0), builtIn: true, isPremium };
}

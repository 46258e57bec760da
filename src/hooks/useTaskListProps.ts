import { useMemo } from 'react';
import type { TaskListEditorProps } from '../components/common';
import { useServices, useStoreValue } from '../contexts';
import { indexTasksByName } from '../core/history/taskHistory';
import type { TaskDefinition } from '../core/types';
import { COMMON_TASKS } from '../data/commonTasks';
import { useLearnedDurations } from './useLearnedDurations';
import { useRecentEvents } from './useRecentEvents';

/** Returns the props of TaskListEditor that come from the store and the device. */
export function useTaskListProps(): Pick<
  TaskListEditorProps,
  'history' | 'onDragStart'
> {
  const { device } = useServices();
  const recentEvents = useRecentEvents();
  const routines = useStoreValue(state => state.routines);
  const learnedDurations = useLearnedDurations();
  const knownTasks = useMemo(() => {
    const usedTasks = [...recentEvents, ...routines].flatMap<TaskDefinition>(
      ({ tasks }) => tasks,
    );
    return indexTasksByName([...usedTasks, ...COMMON_TASKS]);
  }, [recentEvents, routines]);

  return {
    history: { knownTasks, learnedDurations },
    onDragStart: () => device.triggerHaptic('selection'),
  };
}

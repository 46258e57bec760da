import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { createTaskDraft } from '../../../core/drafts/createEventDraft';
import {
  getInitialDurationMin,
  type TaskHistory,
} from '../../../core/history/taskHistory';
import { MAX_TASK_COUNT } from '../../../core/input/limits';
import type { TaskDraft } from '../../../core/types';
import { moveItem } from '../../../utils/arrays';

function isUnnamed(task: TaskDraft): boolean {
  return task.name.trim() === '';
}

export type TaskListEditing = ReturnType<typeof useTaskListEditing>;

export function useTaskListEditing(
  tasks: TaskDraft[],
  history: TaskHistory,
  onChange: (tasks: TaskDraft[]) => void,
) {
  const [addedTaskId, setAddedTaskId] = useState<string | null>(null);
  // An added task takes the duration known for its name until the user sets one.
  const autoDurationIdsRef = useRef(new Set<string>());

  function createTask(name: string): TaskDraft {
    const task = createTaskDraft({
      name,
      durationMin: getInitialDurationMin(name, history),
    });
    setAddedTaskId(task.id);
    return task;
  }

  function updateTask(taskId: string, changes: Partial<TaskDraft>) {
    onChange(
      tasks.map(task => (task.id === taskId ? { ...task, ...changes } : task)),
    );
  }

  function insertBlankTask(index: number) {
    const task = createTask('');
    autoDurationIdsRef.current.add(task.id);
    onChange([...tasks.slice(0, index), task, ...tasks.slice(index)]);
  }

  function appendNamedTask(name: string) {
    onChange([...tasks.filter(task => !isUnnamed(task)), createTask(name)]);
  }

  function renameTask(taskId: string, name: string) {
    const durationMin = getInitialDurationMin(name, history);
    updateTask(
      taskId,
      autoDurationIdsRef.current.has(taskId) ? { name, durationMin } : { name },
    );
  }

  function setTaskDuration(taskId: string, durationMin: number) {
    autoDurationIdsRef.current.delete(taskId);
    updateTask(taskId, { durationMin });
  }

  function removeTask(taskId: string) {
    onChange(tasks.filter(task => task.id !== taskId));
  }

  function moveTask(fromIndex: number, toIndex: number) {
    if (toIndex !== fromIndex && toIndex >= 0 && toIndex < tasks.length) {
      onChange(moveItem(tasks, fromIndex, toIndex));
    }
  }

  /** Return adds the next task; on an unnamed task it ends the entry. */
  function handleReturnKey(index: number) {
    if (isUnnamed(tasks[index])) {
      Keyboard.dismiss();
      removeTask(tasks[index].id);
    } else if (tasks.length < MAX_TASK_COUNT) {
      insertBlankTask(index + 1);
    } else {
      Keyboard.dismiss();
    }
  }

  return {
    addedTaskId,
    insertBlankTask,
    appendNamedTask,
    renameTask,
    setTaskDuration,
    removeTask,
    moveTask,
    handleReturnKey,
  };
}

import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { getSuggestedDurationMin } from '../../../core/history/learnedDurations';
import {
  listSuggestedTaskNames,
  type TaskHistory,
} from '../../../core/history/taskHistory';
import { MAX_TASK_COUNT } from '../../../core/input/limits';
import type { TaskListErrors } from '../../../core/input/validation';
import type { TaskDraft } from '../../../core/types';
import { Column, FieldMessage, Panel } from '../../ui';
import { TaskListFooter } from './TaskListFooter';
import { TaskRow } from './TaskRow';
import { useDragReorder } from './useDragReorder';
import { useTaskListEditing } from './useTaskListEditing';

export interface TaskListEditorHandle {
  /** Returns false if no task has an error. */
  focusFirstInvalidTask(errors: TaskListErrors | undefined): boolean;
}

export interface TaskListEditorProps {
  tasks: TaskDraft[];
  history: TaskHistory;
  errors: TaskListErrors | undefined;
  footerAction?: ReactNode;
  onChange(tasks: TaskDraft[]): void;
  onDragStart(): void;
  ref?: Ref<TaskListEditorHandle>;
}

export function TaskListEditor({
  tasks,
  history,
  errors,
  footerAction,
  onChange,
  onDragStart,
  ref,
}: TaskListEditorProps) {
  const [inputsByTaskId] = useState(new Map<string, TextInput | null>());
  const editing = useTaskListEditing(tasks, history, onChange);
  const reorder = useDragReorder({
    rowIds: tasks.map(task => task.id),
    onDragStart,
    onReorder: editing.moveTask,
  });
  const isAddingTasks = tasks.length === 0 || editing.addedTaskId !== null;

  const callbacksRef = useRef({ ...editing, ...reorder });
  useLayoutEffect(() => {
    callbacksRef.current = { ...editing, ...reorder };
  });

  useImperativeHandle(ref, () => ({
    focusFirstInvalidTask(taskErrors) {
      const task = tasks.find(({ id }) => taskErrors?.messagesByTaskId[id]);
      if (task) {
        inputsByTaskId.get(task.id)?.focus();
      }
      return task !== undefined;
    },
  }));

  return (
    <Column>
      <FieldMessage message={errors?.listMessage} />
      <Panel style={styles.panel}>
        {tasks.map((task, index) => (
          <TaskRow
            key={task.id}
            task={task}
            index={index}
            taskCount={tasks.length}
            suggestedMin={getSuggestedDurationMin(
              task,
              history.learnedDurations,
            )}
            errorMessage={errors?.messagesByTaskId[task.id]}
            shouldAutoFocus={
              task.id === editing.addedTaskId && task.name === ''
            }
            isDragged={index === reorder.draggedIndex}
            translateY={reorder.getTranslateY(index)}
            callbacksRef={callbacksRef}
            inputsByTaskId={inputsByTaskId}
          />
        ))}
        <TaskListFooter
          isFull={tasks.length >= MAX_TASK_COUNT}
          suggestedNames={
            isAddingTasks ? listSuggestedTaskNames(tasks, history) : []
          }
          action={footerAction}
          onAddBlank={() => editing.insertBlankTask(tasks.length)}
          onAddNamed={editing.appendNamedTask}
        />
      </Panel>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 0, paddingVertical: 0 },
});

import { useRef, type RefObject } from 'react';
import type {
  ScreenScrollViewHandle,
  TaskListEditorHandle,
} from '../components/common';
import { hasErrors, type TaskListErrors } from '../core/input/validation';

export interface FormRefs {
  scrollViewRef: RefObject<ScreenScrollViewHandle | null>;
  taskListRef: RefObject<TaskListEditorHandle | null>;
}

/** For a form whose validated fields are at the top, followed by a task list. */
export function useFormErrorFocus() {
  const scrollViewRef = useRef<ScreenScrollViewHandle>(null);
  const taskListRef = useRef<TaskListEditorHandle>(null);

  function scrollToFirstError({
    tasks,
    ...fieldErrors
  }: {
    tasks?: TaskListErrors;
  }) {
    if (
      hasErrors(fieldErrors) ||
      !taskListRef.current?.focusFirstInvalidTask(tasks)
    ) {
      scrollViewRef.current?.scrollToTop();
    }
  }

  return { formRefs: { scrollViewRef, taskListRef }, scrollToFirstError };
}

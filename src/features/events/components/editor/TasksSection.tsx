import type { Ref } from 'react';
import {
  TaskListEditor,
  TitledSection,
  type TaskListEditorHandle,
} from '../../../../components/common';
import {
  AppIcon,
  Column,
  ListRow,
  RowPanel,
  ToneBadge,
} from '../../../../components/ui';
import { faCheck } from '../../../../components/ui/icons';
import type { EventDraft } from '../../../../core/drafts/eventDraft';
import { getTotalDurationMin } from '../../../../core/events/schedule';
import {
  omitTrailingBlankTask,
  type TaskListErrors,
} from '../../../../core/input/validation';
import { formatDurationMin } from '../../../../core/time/durationFormat';
import { useTaskListProps } from '../../../../hooks';
import type { UpdateDraft } from '../../hooks/useEventDraft';
import { RoutinePicker } from './RoutinePicker';
import { SaveAsRoutineButton } from './SaveAsRoutineButton';

interface TasksSectionProps {
  draft: EventDraft;
  readOnlyTaskIds: string[];
  errors: TaskListErrors | undefined;
  taskListRef: Ref<TaskListEditorHandle>;
  onChange: UpdateDraft;
}

export function TasksSection({
  draft,
  readOnlyTaskIds,
  errors,
  taskListRef,
  onChange,
}: TasksSectionProps) {
  const taskListProps = useTaskListProps();
  const readOnlyTasks = draft.tasks.filter(task =>
    readOnlyTaskIds.includes(task.id),
  );
  const editableTasks = draft.tasks.filter(
    task => !readOnlyTaskIds.includes(task.id),
  );
  const totalMin = getTotalDurationMin(omitTrailingBlankTask(draft.tasks));
  return (
    <TitledSection
      title={
        totalMin > 0
          ? `Get ready · ${formatDurationMin(totalMin)}`
          : 'Get ready'
      }
      action={
        !draft.isActive && <RoutinePicker draft={draft} onChange={onChange} />
      }
    >
      <Column gap="s">
        {readOnlyTasks.length > 0 && (
          <RowPanel>
            {readOnlyTasks.map(task => (
              <ListRow
                key={task.id}
                title={task.name}
                titleColor="textSecondary"
                leading={<AppIcon icon={faCheck} color="textSecondary" />}
                trailing={<ToneBadge text="Finished" />}
              />
            ))}
          </RowPanel>
        )}
        <TaskListEditor
          ref={taskListRef}
          tasks={editableTasks}
          errors={errors}
          footerAction={
            draft.tasks.length > 0 && (
              <SaveAsRoutineButton draft={draft} onChange={onChange} />
            )
          }
          onChange={tasks => onChange({ tasks: [...readOnlyTasks, ...tasks] })}
          {...taskListProps}
        />
      </Column>
    </TitledSection>
  );
}

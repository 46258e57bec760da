import {
  AppBar,
  ScreenLayout,
  ScreenScrollView,
  TaskListEditor,
  TitledSection,
  type TaskListEditorProps,
} from '../../../components/common';
import { AppButton, LabeledInput, RowPanel } from '../../../components/ui';
import type {
  RoutineDraft,
  RoutineDraftErrors,
} from '../../../core/drafts/routineDraft';
import { formatTaskSummary } from '../../../core/events/taskSummary';
import { omitTrailingBlankTask } from '../../../core/input/validation';
import type { FormRefs } from '../../../hooks';

interface RoutineEditorScreenViewProps {
  title: string;
  draft: RoutineDraft;
  errors: RoutineDraftErrors;
  taskListProps: Pick<TaskListEditorProps, 'history' | 'onDragStart'>;
  formRefs: FormRefs;
  isSaving: boolean;
  onChange(changes: Partial<RoutineDraft>): void;
  onSave(): void;
  onBack(): void;
}

export function RoutineEditorScreenView({
  draft,
  errors,
  formRefs,
  onChange,
  ...props
}: RoutineEditorScreenViewProps) {
  return (
    <ScreenLayout
      appBar={<AppBar title={props.title} onBack={props.onBack} />}
      footer={
        <AppButton
          label="Save"
          isBusy={props.isSaving}
          onPress={props.onSave}
        />
      }
    >
      <ScreenScrollView ref={formRefs.scrollViewRef}>
        <RowPanel>
          <LabeledInput
            label="Routine name"
            placeholder="What is it for?"
            multiline
            variant="title"
            value={draft.name}
            errorMessage={errors.name}
            onChangeText={name => onChange({ name })}
          />
        </RowPanel>
        <TitledSection
          title={
            draft.tasks.length > 0
              ? formatTaskSummary(omitTrailingBlankTask(draft.tasks))
              : 'Tasks'
          }
        >
          <TaskListEditor
            ref={formRefs.taskListRef}
            tasks={draft.tasks}
            errors={errors.tasks}
            onChange={tasks => onChange({ tasks })}
            {...props.taskListProps}
          />
        </TitledSection>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

import {
  AppBar,
  ScreenLayout,
  ScreenScrollView,
} from '../../../components/common';
import { LabeledInput, RowPanel } from '../../../components/ui';
import type { DraftArrival, EventDraft } from '../../../core/drafts/eventDraft';
import type { EventDraftErrors } from '../../../core/drafts/validateEventDraft';
import type { FormRefs, LocalClock } from '../../../hooks';
import { ArrivalField } from '../components/editor/ArrivalField';
import {
  CommutePrompt,
  CommuteSection,
  type CommutePromptProps,
} from '../components/editor/CommuteSection';
import { EditorFooter } from '../components/editor/EditorFooter';
import { ReminderSection } from '../components/editor/ReminderSection';
import { RepeatField } from '../components/editor/RepeatField';
import { TasksSection } from '../components/editor/TasksSection';
import type { UpdateDraft } from '../hooks/useEventDraft';

interface EventEditorScreenViewProps {
  title: string;
  draft: EventDraft;
  arrival: DraftArrival;
  clock: LocalClock;
  errors: EventDraftErrors;
  readOnlyTaskIds: string[];
  formRefs: FormRefs;
  commutePrompt: CommutePromptProps;
  isSaving: boolean;
  onChange: UpdateDraft;
  onEstimateCommute(): void;
  onSave(): void;
  onBack(): void;
}

export function EventEditorScreenView({
  draft,
  arrival,
  clock,
  errors,
  formRefs,
  onChange,
  ...props
}: EventEditorScreenViewProps) {
  return (
    <ScreenLayout
      appBar={<AppBar title={props.title} onBack={props.onBack} />}
      footer={
        <EditorFooter
          draft={draft}
          arrival={arrival}
          clock={clock}
          isSaving={props.isSaving}
          onSave={props.onSave}
        />
      }
    >
      <ScreenScrollView ref={formRefs.scrollViewRef}>
        <RowPanel>
          <LabeledInput
            label="Title"
            placeholder="Where are you going?"
            variant="title"
            value={draft.title}
            errorMessage={errors.title}
            onChangeText={title => onChange({ title })}
          />
          <ArrivalField
            date={arrival.date}
            minuteOfDay={draft.minuteOfDay}
            clock={clock}
            errorMessage={errors.arrival}
            onChange={onChange}
          />
          <RepeatField
            weekdays={draft.repeatWeekdays}
            onChange={repeatWeekdays => onChange({ repeatWeekdays })}
          />
        </RowPanel>
        <TasksSection
          draft={draft}
          readOnlyTaskIds={props.readOnlyTaskIds}
          errors={errors.tasks}
          taskListRef={formRefs.taskListRef}
          onChange={onChange}
        />
        <CommuteSection
          draft={draft}
          onChange={onChange}
          onEstimate={props.onEstimateCommute}
        />
        <ReminderSection
          leadMin={draft.reminderLeadMin}
          onChange={reminderLeadMin => onChange({ reminderLeadMin })}
        />
      </ScreenScrollView>
      <CommutePrompt {...props.commutePrompt} />
    </ScreenLayout>
  );
}

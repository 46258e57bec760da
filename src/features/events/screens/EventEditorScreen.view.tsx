import {
  AppBar,
  ScreenLayout,
  ScreenScrollView,
} from '../../../components/common';
import { AppButton, LabeledInput, RowPanel } from '../../../components/ui';
import type { DraftArrival, EventDraft } from '../../../core/drafts/eventDraft';
import type { EventDraftErrors } from '../../../core/drafts/validateEventDraft';
import type { FormRefs, LocalClock } from '../../../hooks';
import { useIsLargeText } from '../../../theme';
import { ArrivalField } from '../components/editor/ArrivalField';
import {
  CommutePrompt,
  CommuteSection,
  type CommutePromptProps,
} from '../components/editor/CommuteSection';
import { ReminderSection } from '../components/editor/ReminderSection';
import { RepeatField } from '../components/editor/RepeatField';
import { SchedulePreview } from '../components/editor/SchedulePreview';
import { TasksSection } from '../components/editor/TasksSection';
import type { UpdateDraft } from '../hooks/useEventDraft';
import { styles } from './EventEditorScreen.styles';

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
  // With large text, a pinned preview would leave no room above the keyboard.
  const isLargeText = useIsLargeText();
  const previewProps = { draft, arrival, clock };
  const saveButton = (
    <AppButton
      label="Save"
      isBusy={props.isSaving}
      onPress={props.onSave}
      style={styles.saveButton}
    />
  );
  return (
    <ScreenLayout
      appBar={<AppBar title={props.title} onBack={props.onBack} />}
      footer={
        isLargeText ? (
          saveButton
        ) : (
          <SchedulePreview {...previewProps}>{saveButton}</SchedulePreview>
        )
      }
    >
      <ScreenScrollView ref={formRefs.scrollViewRef}>
        <RowPanel>
          <LabeledInput
            label="Title"
            placeholder="Where are you going?"
            variant="title"
            multiline
            value={draft.title}
            errorMessage={errors.title}
            onChangeText={title => onChange({ title })}
          />
          <ArrivalField
            {...arrival}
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
        {isLargeText && <SchedulePreview {...previewProps} />}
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
      <CommutePrompt
        {...props.commutePrompt}
        onEstimate={props.onEstimateCommute}
      />
    </ScreenLayout>
  );
}

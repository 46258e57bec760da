import { useState } from 'react';
import { validateRoutineName } from '../../core/drafts/routineDraft';
import { DURATIONS_MS } from '../../theme';
import { AppButton, LabeledInput, RowPanel } from '../ui';
import { BottomSheet, SheetBody } from './BottomSheet';
import type { OverlayControl } from './Overlay';

interface RoutineNameSheetProps extends OverlayControl {
  title: string;
  initialName: string;
  /** Resolves to an error message for the user, or to undefined on success. */
  onSubmit(name: string): Promise<string | undefined>;
}

function RoutineNameForm({
  initialName,
  onSubmit,
  onClose,
}: RoutineNameSheetProps) {
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  async function handleSubmit() {
    setIsSaving(true);
    const message = validateRoutineName(name) ?? (await onSubmit(name));
    setIsSaving(false);
    setErrorMessage(message);
    if (!message) {
      onClose();
    }
  }

  return (
    <SheetBody
      footer={
        <AppButton
          label="Save routine"
          isBusy={isSaving}
          onPress={handleSubmit}
        />
      }
    >
      <RowPanel>
        <LabeledInput
          label="Routine name"
          placeholder="What is it for?"
          multiline
          variant="title"
          value={name}
          errorMessage={errorMessage}
          autoFocus
          autoFocusDelayMs={DURATIONS_MS.overlayEnter}
          onChangeText={setName}
          onSubmitEditing={handleSubmit}
        />
      </RowPanel>
    </SheetBody>
  );
}

export function RoutineNameSheet(props: RoutineNameSheetProps) {
  return (
    <BottomSheet
      title={props.title}
      isOpen={props.isOpen}
      onClose={props.onClose}
    >
      <RoutineNameForm {...props} />
    </BottomSheet>
  );
}

import { useState } from 'react';
import {
  RoutineNameSheet,
  useOverlayControl,
} from '../../../../components/modals';
import { TextButton } from '../../../../components/ui';
import { useActions, useToast } from '../../../../contexts';
import type { EventDraft } from '../../../../core/drafts/eventDraft';
import { MAX_NAME_LENGTH } from '../../../../core/input/limits';
import { SAVE_FAILURE_MESSAGE } from '../../../../store/saveFailureMessage';
import { createId } from '../../../../utils/createId';
import { truncateCodePoints } from '../../../../utils/text';
import type { UpdateDraft } from '../../hooks/useEventDraft';

export function SaveAsRoutineButton({
  draft,
  onChange,
}: {
  draft: EventDraft;
  onChange: UpdateDraft;
}) {
  const { saveRoutine } = useActions();
  const showToast = useToast();
  const [sheet, openSheet] = useOverlayControl();
  // One id for each opening of the sheet, so that a double tap saves one routine.
  const [routineId, setRoutineId] = useState(createId);

  function handleOpen() {
    setRoutineId(createId());
    openSheet();
  }

  async function handleSubmit(name: string) {
    switch (await saveRoutine({ id: routineId, name, tasks: draft.tasks })) {
      case 'invalid':
        return `First give each task a name of ${MAX_NAME_LENGTH} characters or fewer`;
      case 'writeFailed':
        return SAVE_FAILURE_MESSAGE;
      case 'saved':
        onChange({ routineId });
        showToast('Added to your routines');
        return undefined;
    }
  }

  return (
    <>
      <TextButton label="Save as routine" onPress={handleOpen} />
      <RoutineNameSheet
        title="Name this routine"
        initialName={truncateCodePoints(draft.title, MAX_NAME_LENGTH)}
        onSubmit={handleSubmit}
        {...sheet}
      />
    </>
  );
}

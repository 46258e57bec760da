import { useState } from 'react';
import { useOverlayControl } from '../../../components/modals';
import { useActions, useToast } from '../../../contexts';
import {
  resolveDraftArrival,
  type EventDraft,
} from '../../../core/drafts/eventDraft';
import {
  getReadOnlyTaskIds,
  validateEventDraft,
} from '../../../core/drafts/validateEventDraft';
import {
  useDiscardConfirmation,
  useExclusiveCallback,
  useFormErrorFocus,
  useLocalClock,
} from '../../../hooks';
import { createShowSavedEventAction } from '../../../navigation/stackActions';
import type { ScreenProps } from '../../../navigation/types';
import { SAVE_FAILURE_MESSAGE } from '../../../store/saveFailureMessage';
import { useEventDraft } from '../hooks/useEventDraft';
import { EventEditorScreenView } from './EventEditorScreen.view';

export function EventEditorScreen({
  navigation,
  route,
}: ScreenProps<'EventEditor'>) {
  const { saveEvent } = useActions();
  const showToast = useToast();
  const clock = useLocalClock();
  const { draft, storedEvent, hasChanges, updateDraft } = useEventDraft(
    route.params,
    clock,
  );
  const markAsSaved = useDiscardConfirmation(hasChanges);
  const { formRefs, scrollToFirstError } = useFormErrorFocus();
  const [commutePrompt, openCommutePrompt] = useOverlayControl();
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const errors = validateEventDraft(
    draft,
    storedEvent,
    clock.now,
    clock.timeZone,
  );

  const [saveDraft, isSaving] = useExclusiveCallback(
    async (savedDraft: EventDraft) => {
      switch (await saveEvent(savedDraft)) {
        case 'invalid':
          setAreErrorsVisible(true);
          scrollToFirstError(errors);
          break;
        case 'capExceeded':
          navigation.navigate('Paywall', { reason: 'eventCap' });
          break;
        case 'commuteRequired':
          openCommutePrompt();
          break;
        case 'writeFailed':
          showToast(SAVE_FAILURE_MESSAGE);
          break;
        case 'saved':
          markAsSaved();
          navigation.dispatch(state =>
            createShowSavedEventAction(state, route.key, savedDraft.id),
          );
          break;
      }
    },
  );

  function handleCommutePromptSubmit(commuteMin: number) {
    updateDraft({ commuteMin });
    saveDraft({ ...draft, commuteMin });
  }

  return (
    <EventEditorScreenView
      title={storedEvent ? 'Edit event' : 'New event'}
      draft={draft}
      arrival={resolveDraftArrival(draft, clock.now, clock.timeZone)}
      clock={clock}
      errors={areErrorsVisible ? errors : { arrival: errors.arrival }}
      readOnlyTaskIds={getReadOnlyTaskIds(storedEvent)}
      formRefs={formRefs}
      commutePrompt={{ ...commutePrompt, onChange: handleCommutePromptSubmit }}
      isSaving={isSaving}
      onChange={updateDraft}
      onEstimateCommute={() =>
        navigation.navigate('Commute', {
          destinationLabel: draft.destinationLabel,
          travelMode: draft.travelMode,
        })
      }
      onSave={() => saveDraft(draft)}
      onBack={navigation.goBack}
    />
  );
}

import { useState } from 'react';
import { useActions, useToast } from '../../../contexts';
import { validateRoutineDraft } from '../../../core/drafts/routineDraft';
import {
  useDiscardConfirmation,
  useExclusiveCallback,
  useFormErrorFocus,
  useTaskListProps,
} from '../../../hooks';
import { createCloseRouteAction } from '../../../navigation/stackActions';
import type { ScreenProps } from '../../../navigation/types';
import { SAVE_FAILURE_MESSAGE } from '../../../store/saveFailureMessage';
import { RoutineEditorScreenView } from './RoutineEditorScreen.view';

export function RoutineEditorScreen({
  navigation,
  route,
}: ScreenProps<'RoutineEditor'>) {
  const [initialDraft] = useState(route.params.draft);
  const { saveRoutine } = useActions();
  const showToast = useToast();
  const taskListProps = useTaskListProps();
  const { formRefs, scrollToFirstError } = useFormErrorFocus();
  const [draft, setDraft] = useState(initialDraft);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const markAsSaved = useDiscardConfirmation(
    JSON.stringify(draft) !== JSON.stringify(initialDraft),
  );
  const errors = validateRoutineDraft(draft);

  const [saveDraft, isSaving] = useExclusiveCallback(async () => {
    switch (await saveRoutine(draft)) {
      case 'invalid':
        setAreErrorsVisible(true);
        scrollToFirstError(errors);
        break;
      case 'writeFailed':
        showToast(SAVE_FAILURE_MESSAGE);
        break;
      case 'saved':
        markAsSaved();
        navigation.dispatch(state => createCloseRouteAction(state, route.key));
        break;
    }
  });

  return (
    <RoutineEditorScreenView
      title={initialDraft.name === '' ? 'New routine' : 'Edit routine'}
      draft={draft}
      errors={areErrorsVisible ? errors : {}}
      taskListProps={taskListProps}
      formRefs={formRefs}
      isSaving={isSaving}
      onChange={changes => setDraft({ ...draft, ...changes })}
      onSave={saveDraft}
      onBack={navigation.goBack}
    />
  );
}

import {
  useActions,
  useConfirmation,
  useStoreValue,
  useToast,
} from '../../../contexts';
import { createDraftFromRoutine } from '../../../core/drafts/createEventDraft';
import { createRoutineCopyDraft } from '../../../core/drafts/routineDraft';
import type { Routine } from '../../../core/types';
import { useAppNavigation, useOpenEventEditor } from '../../../hooks';
import { SAVE_FAILURE_MESSAGE } from '../../../store/saveFailureMessage';

export type RoutineCommands = ReturnType<typeof useRoutineCommands>;

export function useRoutineCommands() {
  const navigation = useAppNavigation();
  const actions = useActions();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const openEventEditor = useOpenEventEditor();
  const isPro = useStoreValue(state => state.isPro);

  async function renameRoutine(routine: Routine, name: string) {
    const result = await actions.saveRoutine({ ...routine, name });
    return result === 'saved' ? undefined : SAVE_FAILURE_MESSAGE;
  }

  async function duplicateRoutine(routine: Routine) {
    const result = await actions.saveRoutine(createRoutineCopyDraft(routine));
    showToast(
      result === 'saved' ? 'Copy added to your routines' : SAVE_FAILURE_MESSAGE,
    );
  }

  async function deleteRoutine(routine: Routine) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this routine?',
      message: `Events you've planned from ${routine.name} keep their tasks.`,
      confirmLabel: 'Delete routine',
      isDestructive: true,
    });
    if (isConfirmed) {
      actions.deleteRoutine(routine.id);
    }
  }

  return {
    isPro,
    renameRoutine,
    duplicateRoutine,
    deleteRoutine,
    editRoutine: (routine: Routine) =>
      navigation.navigate('RoutineEditor', { draft: routine }),
    planRoutine: (routine: Routine) =>
      openEventEditor(context => createDraftFromRoutine(routine, context)),
    openPaywall: () => navigation.navigate('Paywall', { reason: 'routine' }),
  };
}

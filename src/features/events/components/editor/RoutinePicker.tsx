import { RoutineRow, TitledSection } from '../../../../components/common';
import {
  BottomSheet,
  SheetBody,
  useOverlayControl,
} from '../../../../components/modals';
import { AppText, DividedList, TextButton } from '../../../../components/ui';
import { useConfirmation, useStoreValue } from '../../../../contexts';
import { createTaskDraft } from '../../../../core/drafts/createEventDraft';
import type { EventDraft } from '../../../../core/drafts/eventDraft';
import { hasEditedTasks } from '../../../../core/drafts/routineDraft';
import type { Routine } from '../../../../core/types';
import { BUILT_IN_ROUTINES } from '../../../../data/builtInRoutines';
import { PREMIUM_ROUTINES } from '../../../../data/premiumRoutines';
import { useAppNavigation } from '../../../../hooks';
import type { UpdateDraft } from '../../hooks/useEventDraft';

export function RoutinePicker({
  draft,
  onChange,
}: {
  draft: EventDraft;
  onChange: UpdateDraft;
}) {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const routines = useStoreValue(state => state.routines);
  const isPro = useStoreValue(state => state.isPro);
  const [sheet, openSheet] = useOverlayControl();

  async function handleSelect(routine: Routine) {
    sheet.onClose();
    if (routine.isPremium && !isPro) {
      navigation.navigate('Paywall', { reason: 'routine' });
      return;
    }
    const canReplace =
      !hasEditedTasks(draft, [...routines, ...BUILT_IN_ROUTINES]) ||
      (await requestConfirmation({
        title: 'Replace your tasks?',
        message: `The tasks of ${routine.name} will replace the ones you've entered.`,
        confirmLabel: 'Replace',
      }));
    if (canReplace) {
      onChange({
        routineId: routine.id,
        tasks: routine.tasks.map(createTaskDraft),
      });
    }
  }

  function renderRoutines(listedRoutines: Routine[]) {
    return (
      <DividedList>
        {listedRoutines.map(routine => (
          <RoutineRow
            key={routine.id}
            routine={routine}
            isPro={isPro}
            onPress={handleSelect}
          />
        ))}
      </DividedList>
    );
  }

  return (
    <>
      <TextButton label="Use a routine" onPress={openSheet} />
      <BottomSheet title="Choose a routine" {...sheet}>
        <SheetBody>
          {routines.length > 0 ? (
            <TitledSection title="Yours">
              {renderRoutines(routines)}
            </TitledSection>
          ) : (
            <AppText color="textSecondary">
              You have none of your own yet. Add some tasks, then tap Save as
              routine.
            </AppText>
          )}
          <TitledSection title="Premium pack">
            {renderRoutines(PREMIUM_ROUTINES)}
          </TitledSection>
        </SheetBody>
      </BottomSheet>
    </>
  );
}

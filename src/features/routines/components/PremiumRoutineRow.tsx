import { getTaskIcon, RoutineRow } from '../../../components/common';
import {
  BottomSheet,
  SheetBody,
  useOverlayControl,
} from '../../../components/modals';
import {
  AppButton,
  AppIcon,
  AppText,
  DividedList,
  ListRow,
} from '../../../components/ui';
import { faLock } from '../../../components/ui/icons';
import { formatDurationMin } from '../../../core/time/durationFormat';
import type { Routine } from '../../../core/types';
import type { RoutineItemProps } from './RoutineCard';

/** Anyone can read a premium routine; using or duplicating it needs Pro. */
export function PremiumRoutineRow({ routine, commands }: RoutineItemProps) {
  const [sheet, openSheet] = useOverlayControl();

  function runCommand(command: (routine: Routine) => void) {
    sheet.onClose();
    command(routine);
  }

  const footer = commands.isPro ? (
    <>
      <AppButton
        label="Plan"
        onPress={() => runCommand(commands.planRoutine)}
      />
      <AppButton
        label="Duplicate"
        variant="secondary"
        onPress={() => runCommand(commands.duplicateRoutine)}
      />
    </>
  ) : (
    <AppButton
      label="Unlock with Pro"
      icon={faLock}
      onPress={() => runCommand(commands.openPaywall)}
    />
  );

  return (
    <>
      <RoutineRow
        routine={routine}
        isPro={commands.isPro}
        onPress={openSheet}
      />
      <BottomSheet title={routine.name} {...sheet}>
        <SheetBody footer={footer}>
          <DividedList>
            {routine.tasks.map(task => (
              <ListRow
                key={task.id}
                title={task.name}
                leading={<AppIcon icon={getTaskIcon(task.name)} color="pro" />}
                trailing={
                  <AppText variant="detail" color="textSecondary">
                    {formatDurationMin(task.durationMin)}
                  </AppText>
                }
              />
            ))}
          </DividedList>
        </SheetBody>
      </BottomSheet>
    </>
  );
}

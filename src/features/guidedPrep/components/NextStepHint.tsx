import { StyleSheet } from 'react-native';
import { BottomSheet, useOverlayControl } from '../../../components/modals';
import { AppButton, AppText, Column } from '../../../components/ui';
import { faForwardFast } from '../../../components/ui/icons';
import { getSlotDurationMin } from '../../../core/events/schedule';
import { getPendingTasks } from '../../../core/events/tasks';
import { projectRun } from '../../../core/guidedPrep/projection';
import { formatDurationMin } from '../../../core/time/durationFormat';
import type { PrepEvent } from '../../../core/types';
import { useClockValue } from '../../../hooks';
import { SIZES } from '../../../theme';
import { CatchUpForm } from './CatchUpForm';

function NextTaskText({ event }: { event: PrepEvent }) {
  const task = getPendingTasks(event).at(0);
  return (
    <AppText color="textSecondary" align="center">
      {'Next: '}
      <AppText color="textSecondary" weight="bold">
        {task?.name ?? 'out of the door'}
      </AppText>
      {task && ` · ${formatDurationMin(getSlotDurationMin(task))}`}
    </AppText>
  );
}

/** Shows the next task, or offers Catch up while the run is late. */
export function NextStepHint({ event }: { event: PrepEvent }) {
  const isLate = useClockValue(now => projectRun(event, now).latenessMin > 0);
  const [sheet, openSheet] = useOverlayControl();
  return (
    <Column align="center" justify="center" style={styles.container}>
      {isLate ? (
        <AppButton
          label="Catch up and leave on time"
          icon={faForwardFast}
          variant="secondary"
          size="small"
          onPress={openSheet}
        />
      ) : (
        <NextTaskText event={event} />
      )}
      <BottomSheet title="Catch up" {...sheet}>
        <CatchUpForm event={event} onApplied={sheet.onClose} />
      </BottomSheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: SIZES.touchTarget },
});

import { getTaskIcon } from '../../../components/common';
import { AppText, IconTile, ListRow, ValueChip } from '../../../components/ui';
import { getRemainingSlotMin } from '../../../core/guidedPrep/catchUp';
import { formatDurationMin } from '../../../core/time/durationFormat';
import type { EventTask } from '../../../core/types';

interface CatchUpRowProps {
  task: EventTask;
  /** The task as it would be after Apply. */
  previewTask: EventTask;
  now: number;
  canSkip: boolean;
  onToggleSkip(): void;
}

export function CatchUpRow({
  task,
  previewTask,
  now,
  canSkip,
  onToggleSkip,
}: CatchUpRowProps) {
  const currentMin = Math.round(getRemainingSlotMin(task, now));
  const previewMin = Math.round(getRemainingSlotMin(previewTask, now));
  const isSkipped = previewTask.state === 'skipped';
  const leading = (
    <IconTile
      icon={getTaskIcon(task.name)}
      tone={isSkipped ? 'neutral' : 'accent'}
    />
  );

  if (canSkip) {
    return (
      <ListRow
        title={task.name}
        subtitle={isSkipped ? 'Not today' : formatDurationMin(previewMin)}
        leading={leading}
        trailing={
          <ValueChip
            role="checkbox"
            showsCheckmark
            text="Skip"
            aria-label={`Skip ${task.name}`}
            isChecked={isSkipped}
            onPress={onToggleSkip}
          />
        }
      />
    );
  }
  const isShortened = previewMin < currentMin;
  return (
    <ListRow
      title={task.name}
      subtitle={
        isShortened ? `Instead of ${formatDurationMin(currentMin)}` : null
      }
      leading={leading}
      trailing={
        <AppText
          variant="label"
          weight="bold"
          color={isShortened ? 'accent' : 'textSecondary'}
        >
          {previewMin > 0 ? formatDurationMin(previewMin) : 'Finish now'}
        </AppText>
      }
    />
  );
}

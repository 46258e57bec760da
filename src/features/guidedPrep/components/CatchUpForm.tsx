import { useState } from 'react';
import { NoticeCard } from '../../../components/common';
import { SheetBody } from '../../../components/modals';
import { AppButton, DividedList } from '../../../components/ui';
import { faCheck, faClock } from '../../../components/ui/icons';
import { useActions } from '../../../contexts';
import { getLeaveAt } from '../../../core/events/schedule';
import { getPendingTasks, isTaskFinished } from '../../../core/events/tasks';
import { applyCatchUp } from '../../../core/guidedPrep/catchUp';
import {
  formatRunMargin,
  getProjectedArrivalAt,
  projectRun,
} from '../../../core/guidedPrep/projection';
import { formatClockTime } from '../../../core/time/timeFormat';
import { SECOND_MS } from '../../../core/time/units';
import type { PrepEvent } from '../../../core/types';
import { useCurrentTime, useLocalClock } from '../../../hooks';
import { toggleItem } from '../../../utils/arrays';
import { CatchUpRow } from './CatchUpRow';
import { ShareLatenessButton } from './ShareLatenessButton';

function CatchUpOutcome({ preview, now }: { preview: PrepEvent; now: number }) {
  const clock = useLocalClock();
  const projection = projectRun(preview, now);
  if (projection.latenessMin === 0) {
    const leaveText = formatClockTime(getLeaveAt(preview), clock, clock.today);
    return (
      <NoticeCard
        icon={faCheck}
        tone="green"
        title={`You can still leave by ${leaveText}`}
        message="Just for today. Your plan stays as it is."
      />
    );
  }
  const arrivalText = formatClockTime(
    getProjectedArrivalAt(preview, now),
    clock,
    clock.today,
  );
  return (
    <NoticeCard
      icon={faClock}
      tone="amber"
      title={`You'd arrive at ${arrivalText}, ${formatRunMargin(projection)}`}
      message={
        getPendingTasks(preview).length > 0
          ? "Shorter tasks won't be enough. Pick any to skip, or let them know."
          : "Shorter tasks won't be enough. A quick message helps."
      }
    />
  );
}

export function CatchUpForm({
  event,
  onApplied,
}: {
  event: PrepEvent;
  onApplied(): void;
}) {
  const { acceptCatchUp } = useActions();
  const now = useCurrentTime(SECOND_MS);
  const [skippedTaskIds, setSkippedTaskIds] = useState<string[]>([]);
  const preview = applyCatchUp(event, skippedTaskIds, now);
  const isOnTime = projectRun(preview, now).latenessMin === 0;
  const hasSkippedTasks = skippedTaskIds.length > 0;

  function handleApply() {
    acceptCatchUp(event.id, skippedTaskIds);
    onApplied();
  }

  return (
    <SheetBody
      footer={
        <>
          {(isOnTime || hasSkippedTasks) && (
            <AppButton label="Apply" onPress={handleApply} />
          )}
          {!isOnTime && <ShareLatenessButton event={preview} />}
        </>
      }
    >
      <CatchUpOutcome preview={preview} now={now} />
      <DividedList>
        {event.tasks.map(
          (task, index) =>
            !isTaskFinished(task) && (
              <CatchUpRow
                key={task.id}
                task={task}
                previewTask={preview.tasks[index]}
                now={now}
                canSkip={
                  task.state === 'pending' && (!isOnTime || hasSkippedTasks)
                }
                onToggleSkip={() =>
                  setSkippedTaskIds(toggleItem(skippedTaskIds, task.id))
                }
              />
            ),
        )}
      </DividedList>
    </SheetBody>
  );
}

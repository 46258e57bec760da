import { View } from 'react-native';
import { SegmentBar } from '../../../components/common';
import { getSlotDurationMin } from '../../../core/events/schedule';
import { isTaskFinished, isTaskRunning } from '../../../core/events/tasks';
import { getTaskCountdown } from '../../../core/guidedPrep/countdown';
import { SECOND_MS } from '../../../core/time/units';
import type { EventTask, PrepEvent } from '../../../core/types';
import { useCurrentTime } from '../../../hooks';

function getProgressRatio(task: EventTask, now: number): number {
  if (isTaskRunning(task)) {
    return 1 - getTaskCountdown(task, now).remainingRatio;
  }
  return isTaskFinished(task) ? 1 : 0;
}

export function RunProgressBar({ event: { tasks } }: { event: PrepEvent }) {
  const now = useCurrentTime(SECOND_MS);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Tasks finished"
      aria-valuemin={0}
      aria-valuemax={tasks.length}
      aria-valuenow={tasks.filter(isTaskFinished).length}
    >
      <SegmentBar
        segments={tasks.map(task => ({
          durationMin: getSlotDurationMin(task),
          color: 'track',
          progressRatio: getProgressRatio(task, now),
        }))}
      />
    </View>
  );
}

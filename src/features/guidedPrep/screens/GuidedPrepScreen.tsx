import { useAnnouncement } from '../../../components/ui';
import { useActions, useConfirmation, useServices } from '../../../contexts';
import { findRunningTask, type RunningTask } from '../../../core/events/tasks';
import type { TaskOutcome } from '../../../core/guidedPrep/transitions';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/units';
import type { PrepEvent } from '../../../core/types';
import { useCurrentTime, useScreenEvent } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useCountdownLevel } from '../hooks/useCountdownLevel';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { GuidedPrepScreenView } from './GuidedPrepScreen.view';
import { TimeToLeaveScreen } from './TimeToLeaveScreen';

/** How long "Time to leave" waits for "I'm leaving" after the user is due to arrive. */
const DEPARTURE_TIMEOUT_MS = HOUR_MS;

function isRunInProgress(event: PrepEvent, now: number): boolean {
  if (event.status !== 'done') {
    return event.status === 'active';
  }
  const expiresAt =
    Math.max(event.arrivalAt, event.updatedAt) + DEPARTURE_TIMEOUT_MS;
  return event.departedAt === null && now < expiresAt;
}

export function GuidedPrepScreen({
  navigation,
  route,
}: ScreenProps<'GuidedPrep'>) {
  const { eventId } = route.params;
  const { finishTask, extendTask, stopRun, confirmDeparture } = useActions();
  const { device } = useServices();
  const requestConfirmation = useConfirmation();
  const runUnlessDoubleTap = useDoubleTapGuard();
  const now = useCurrentTime(MINUTE_MS);
  const event = useScreenEvent(eventId, storedEvent =>
    isRunInProgress(storedEvent, now),
  );
  const runningTask = event && findRunningTask(event);
  const level = useCountdownLevel(runningTask);
  useAnnouncement(runningTask?.name ?? 'Time to leave');
  useKeepAwake(runningTask !== undefined);

  function handleFinishTask(task: RunningTask, outcome: TaskOutcome) {
    runUnlessDoubleTap(() => {
      device.triggerHaptic(outcome === 'done' ? 'success' : 'selection');
      finishTask(task, outcome);
    });
  }

  async function handleStop() {
    const isConfirmed = await requestConfirmation({
      title: 'Stop getting ready?',
      message: 'The countdown ends and your tasks reset.',
      confirmLabel: 'Stop and reset',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (isConfirmed) {
      stopRun(eventId);
    }
  }

  if (!event) {
    return null;
  }
  if (!runningTask) {
    return (
      <TimeToLeaveScreen
        event={event}
        onLeave={() => confirmDeparture(eventId)}
      />
    );
  }
  return (
    <GuidedPrepScreenView
      event={event}
      task={runningTask}
      level={level}
      onFinishTask={outcome => handleFinishTask(runningTask, outcome)}
      onExtend={() => extendTask(runningTask)}
      onStop={handleStop}
      onOpenTimeline={() => navigation.replace('Timeline', { eventId })}
    />
  );
}

import { getProjectedArrivalAt } from '../../../core/guidedPrep/projection';
import type { PrepEvent } from '../../../core/types';
import { useAppNavigation, useLocalClock, useRunSummary } from '../../../hooks';
import { TimeToLeaveScreenView } from './TimeToLeaveScreen.view';

export function TimeToLeaveScreen({
  event,
  onLeave,
}: {
  event: PrepEvent;
  onLeave(): void;
}) {
  const navigation = useAppNavigation();
  const clock = useLocalClock();
  const summary = useRunSummary(event);
  return (
    <TimeToLeaveScreenView
      event={event}
      clock={clock}
      projectedArrivalAt={getProjectedArrivalAt(event, clock.now)}
      summary={summary}
      onLeave={onLeave}
      onClose={navigation.goBack}
    />
  );
}

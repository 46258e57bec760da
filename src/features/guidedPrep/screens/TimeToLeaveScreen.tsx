import { getProjectedArrivalAt } from '../../../core/guidedPrep/projection';
import type { PrepEvent } from '../../../core/types';
import {
  useAppNavigation,
  useClockValue,
  useLocalClock,
  useRunSummary,
} from '../../../hooks';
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
  const projectedArrivalAt = useClockValue(now =>
    getProjectedArrivalAt(event, now),
  );
  const summary = useRunSummary(event);
  return (
    <TimeToLeaveScreenView
      event={event}
      clock={clock}
      projectedArrivalAt={projectedArrivalAt}
      summary={summary}
      onLeave={onLeave}
      onClose={navigation.goBack}
    />
  );
}

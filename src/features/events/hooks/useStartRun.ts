import type { ConfirmationText } from '../../../components/modals';
import { useConfirmation, useServices, useStore } from '../../../contexts';
import { findActiveEvent } from '../../../core/events/eventCollection';
import { formatTimeRemaining } from '../../../core/time/durationFormat';
import { HOUR_MS } from '../../../core/time/units';
import type { PrepEvent } from '../../../core/types';

const EARLY_START_THRESHOLD_MS = HOUR_MS;

function getStartConfirmation(
  event: PrepEvent,
  activeEvent: PrepEvent | undefined,
  now: number,
): ConfirmationText | null {
  if (event.status === 'active') {
    return null;
  }
  if (activeEvent) {
    return {
      title: 'Switch to this event?',
      message: `You're getting ready for ${activeEvent.title}. That will stop, and its tasks will reset.`,
      confirmLabel: 'Switch',
    };
  }
  if (event.startAt - now > EARLY_START_THRESHOLD_MS) {
    return {
      title: 'Start this early?',
      message: `You don't need to start for another ${formatTimeRemaining(event.startAt - now)}.`,
      confirmLabel: 'Start anyway',
    };
  }
  return null;
}

/** Returns a function that starts or resumes an event and opens Guided Prep. */
export function useStartRun() {
  const store = useStore();
  const { clock } = useServices();
  const requestConfirmation = useConfirmation();

  return async function startRun(event: PrepEvent) {
    const activeEvent = findActiveEvent(store.getState());
    const confirmation = getStartConfirmation(
      event,
      activeEvent,
      clock.getCurrentTime(),
    );
    if (!confirmation || (await requestConfirmation(confirmation))) {
      store.actions.startRun(event.id);
      store.actions.requestEventNavigation(event.id);
    }
  };
}

import { findEvent } from '../../core/events/eventCollection';
import { findOpenOccurrence } from '../../core/events/recurrence';
import type { ActionContext } from '../createActionContext';

export function createNavigationActions({ getState, setState }: ActionContext) {
  /**
   * Asks the navigator to open an event. Notifications and widget entries of future
   * occurrences carry the id of an earlier occurrence, which is missed by the time
   * they are tapped, so a missed occurrence resolves to the open one of its series.
   */
  function requestEventNavigation(eventId: string): void {
    const state = getState();
    const event = findEvent(state, eventId);
    const openOccurrence =
      event?.status === 'missed'
        ? findOpenOccurrence(state.openEvents, event)
        : undefined;
    setState({
      navigationRequest: {
        eventId: openOccurrence?.id ?? eventId,
        cause: 'open',
      },
    });
  }

  function clearNavigationRequest(): void {
    setState({ navigationRequest: null });
  }

  return { requestEventNavigation, clearNavigationRequest };
}

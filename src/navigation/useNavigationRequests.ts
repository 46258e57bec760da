import type { NavigationContainerRef } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { OverlayContext } from '../components/modals';
import { useStore, useStoreValue } from '../contexts';
import { findEvent } from '../core/events/eventCollection';
import { isAwaitingDeparture } from '../core/events/status';
import {
  createOpenEventAction,
  createReturnAction,
  isEventRoute,
} from './stackActions';
import type { RouteParams } from './types';

/**
 * Executes the store's navigation requests. onStartDeferred receives an event
 * that started while the user was on a screen that must not be interrupted.
 */
export function useNavigationRequests(
  navigation: NavigationContainerRef<RouteParams>,
  onStartDeferred: (eventId: string) => void,
): void {
  const store = useStore();
  const { closeAllOverlays } = useContext(OverlayContext);
  const request = useStoreValue(state => state.navigationRequest);

  useEffect(() => {
    const stack = navigation.getRootState();
    if (!request || !stack) {
      return;
    }
    store.actions.clearNavigationRequest();
    const state = store.getState();
    const event = findEvent(state, request.eventId);
    if (!event) {
      closeAllOverlays();
      navigation.dispatch(createReturnAction(stack));
      return;
    }

    const topRoute = stack.routes[stack.index];
    const isRun =
      event.status === 'active' ||
      isAwaitingDeparture(event, state.reconciledAt);
    const routeName = isRun ? 'GuidedPrep' : 'Timeline';
    if (isEventRoute(topRoute, routeName, event.id)) {
      return;
    }
    const canInterrupt =
      topRoute.name === 'EventList' ||
      isEventRoute(topRoute, 'Timeline', event.id);
    if (request.cause === 'open' || canInterrupt) {
      closeAllOverlays();
      navigation.dispatch(createOpenEventAction(stack, routeName, event.id));
    } else {
      onStartDeferred(event.id);
    }
  }, [request, navigation, store, closeAllOverlays, onStartDeferred]);
}

import { reconcileEventStatuses } from '../core/events/reconcileEventStatuses';
import { isProActive } from '../core/pro/entitlement';
import { commitEvents } from './commits';
import type { ActionContext } from './createActionContext';
import { readTimeLocale } from './readTimeLocale';
import type { NavigationRequest } from './state';

/**
 * Brings the state up to date with the clock and the device settings.
 * autoStartCause selects which due event may start: any for "open", one whose
 * startAt passed since the previous call for "startTime", and none if omitted.
 */
export function reconcileState(
  context: ActionContext,
  autoStartCause?: NavigationRequest['cause'],
): void {
  const state = context.getState();
  if (state.loadStatus !== 'ready') {
    return;
  }
  const now = context.getCurrentTime();
  const timeLocale = readTimeLocale(context.services, state.timeLocale);
  const isPro = isProActive(state.entitlement, now);
  context.setState({ timeLocale, isPro, reconciledAt: now });

  const autoStartAfterByCause = {
    open: -Infinity,
    startTime: state.reconciledAt,
  };
  const changedEvents = reconcileEventStatuses(state.openEvents, {
    now,
    timeZone: timeLocale.timeZone,
    autoStartAfter: autoStartCause
      ? autoStartAfterByCause[autoStartCause]
      : now,
  });
  if (changedEvents.length > 0) {
    commitEvents(context, changedEvents);
  }

  const startedEvent = changedEvents.find(event => event.status === 'active');
  if (startedEvent && autoStartCause) {
    context.setState({
      navigationRequest: { eventId: startedEvent.id, cause: autoStartCause },
    });
  }
}

/** In the foreground, also starts an event whose startAt passed since reconciledAt. */
export function reconcileElapsedTime(context: ActionContext): void {
  const isInForeground = context.services.device.isInForeground();
  reconcileState(context, isInForeground ? 'startTime' : undefined);
}

import type { NotificationResponse } from '../services/Notifier';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../utils/createEmitter';
import { createActions, type StoreActions } from './actions/createActions';
import { applyNotificationResponse } from './applyNotificationResponse';
import { createActionContext } from './createActionContext';
import { reconcileElapsedTime } from './reconcileState';
import type { StoreState } from './state';
import { createNotificationSubscriber } from './subscribers/createNotificationSubscriber';
import { createWidgetSubscriber } from './subscribers/createWidgetSubscriber';

export interface Store {
  getState(): StoreState;
  subscribe(listener: () => void): Unsubscribe;
  actions: StoreActions;
  /**
   * Resolves once the state matches the clock, and storage, the notifier and the
   * widget match the state. A background task awaits it before it ends.
   */
  synchronizeDevice(): Promise<void>;
  /** Removes the store's listeners from the services. */
  dispose(): void;
}

/** Creates the store, connects it to the services and starts loading. */
export function createStore(services: Services): Store {
  const context = createActionContext(services);
  const actions = createActions(context);
  const { updateNotifications, invalidatePendingIds } =
    createNotificationSubscriber(context);
  const updateWidget = createWidgetSubscriber(context);

  async function synchronizeDevice(): Promise<void> {
    await Promise.all([
      actions.loadData(),
      actions.refreshNotificationAccess(),
    ]);
    reconcileElapsedTime(context);
    invalidatePendingIds();
    await Promise.all([updateNotifications(), updateWidget()]);
    await context.recordWriter.flushQueue();
  }

  async function handleNotificationResponse(
    response: NotificationResponse,
  ): Promise<void> {
    await actions.loadData();
    reconcileElapsedTime(context);
    applyNotificationResponse(response, context.getState(), actions);
    await synchronizeDevice();
  }

  // Timers stop in the background, so leaving the app is the last chance for a retry.
  function handleForegroundChange(isInForeground: boolean): void {
    actions.handleForegroundChange(isInForeground);
    invalidatePendingIds();
    updateNotifications();
    updateWidget();
  }

  const unsubscribers = [
    context.subscribe(updateNotifications),
    context.subscribe(updateWidget),
    services.clock.subscribeToTicks(actions.handleClockTick),
    services.device.subscribeToForegroundChanges(handleForegroundChange),
    services.billing.subscribeToTransactions(actions.refreshEntitlement),
    services.notifier.subscribeToResponses(handleNotificationResponse),
  ];
  actions.loadData();
  actions.refreshNotificationAccess();

  return {
    getState: context.getState,
    subscribe: context.subscribe,
    actions,
    synchronizeDevice,
    dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe()),
  };
}

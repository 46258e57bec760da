import { findActiveEvent } from '../core/events/eventCollection';
import { getRunningTask } from '../core/events/tasks';
import type { NotificationResponse } from '../services/Notifier';
import type { StoreActions } from './actions/createActions';
import type { StoreState } from './state';

export function applyNotificationResponse(
  response: NotificationResponse,
  state: StoreState,
  actions: StoreActions,
): void {
  if (response.action !== 'open') {
    const { taskId, slotEndAt } = response.actionTarget;
    const task = { id: taskId, eventId: response.eventId };
    const activeEvent = findActiveEvent(state);
    if (response.action === 'done') {
      actions.finishTask(task, 'done');
    } else if (
      activeEvent &&
      getRunningTask(activeEvent).slotEndAt === slotEndAt
    ) {
      // An extension changes slotEndAt, so a repeated response extends only once.
      actions.extendTask(task);
    }
  }
  actions.requestEventNavigation(response.eventId);
}

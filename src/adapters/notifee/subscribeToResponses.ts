import notifee, { type EventDetail } from '@notifee/react-native';
import type { NotificationResponse } from '../../services/Notifier';
import type { Unsubscribe } from '../../utils/createEmitter';
import { ignoreError } from '../../utils/ignoreError';
import { parseActionTarget, parseEventId } from './notificationData';
import { isTaskActionId } from './taskActions';

function parseResponse({
  notification,
  pressAction,
}: EventDetail): NotificationResponse | null {
  const eventId = parseEventId(notification?.data);
  // Only a tap has pressAction. A delivery, a dismissal and the old intent that
  // Android replays on a launch from Recents have none.
  if (!pressAction || !eventId) {
    return null;
  }
  const actionTarget = parseActionTarget(notification?.data);
  return actionTarget && isTaskActionId(pressAction.id)
    ? { action: pressAction.id, eventId, actionTarget }
    : { action: 'open', eventId };
}

/**
 * Must be called while the bundle loads, since Android runs the background
 * handler without mounting a component. Notifee keeps only the latest one.
 */
export function subscribeToResponses(
  listener: (response: NotificationResponse) => Promise<void>,
): Unsubscribe {
  // Notifee cannot unregister a background handler.
  let isSubscribed = true;

  async function reportResponse(detail: EventDetail | null): Promise<void> {
    const response = detail && parseResponse(detail);
    if (response && isSubscribed) {
      await listener(response);
    }
  }

  notifee.onBackgroundEvent(({ detail }) => reportResponse(detail));
  const unsubscribeFromForeground = notifee.onForegroundEvent(({ detail }) =>
    reportResponse(detail),
  );
  notifee.getInitialNotification().then(reportResponse, ignoreError);

  return () => {
    isSubscribed = false;
    unsubscribeFromForeground();
  };
}

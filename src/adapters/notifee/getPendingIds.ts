import notifee, { type Trigger } from '@notifee/react-native';
import { Platform } from 'react-native';
import { HOUR_MS } from '../../core/time/units';

/** Android delivers an inexact alarm within this time after it is due. */
const MAX_ALARM_DELAY_MS = HOUR_MS;

function isAwaitingDelivery(trigger: Trigger): boolean {
  const delayMs = 'timestamp' in trigger ? Date.now() - trigger.timestamp : -1;
  return delayMs >= 0 && delayMs < MAX_ALARM_DELAY_MS;
}

/** Omits a late alarm, which has left the plan and would otherwise be cancelled. */
export async function getPendingIds(): Promise<string[]> {
  if (Platform.OS !== 'android') {
    return notifee.getTriggerNotificationIds();
  }
  const triggerNotifications = await notifee.getTriggerNotifications();
  return triggerNotifications
    .filter(({ trigger }) => !isAwaitingDelivery(trigger))
    .flatMap(({ notification }) => notification.id ?? []);
}

import {
  AndroidCategory,
  AndroidDefaults,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  CountdownNotification,
  NotificationOptions,
} from '../../core/types';
import { COUNTDOWN_CHANNEL, REMINDER_CHANNEL } from './channels';
import { buildNotificationData } from './notificationData';
import { ANDROID_TASK_ACTIONS, IOS_TASK_CATEGORY } from './taskActions';

export const COUNTDOWN_NOTIFICATION_ID = 'countdown';

/** Notifee renders text as HTML on Android and verbatim on iOS. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

function buildCommonAndroidOptions(body: string): NotificationAndroid {
  return {
    smallIcon: 'ic_notification',
    color: '#1344FF',
    // Without pressAction a tap does not open the app.
    pressAction: { id: 'default' },
    // The default style truncates body to one line. BIGTEXT throws if it is empty.
    style: body
      ? { type: AndroidStyle.BIGTEXT, text: escapeText(body) }
      : undefined,
  };
}

export function buildReminderPayload(
  id: string,
  title: string,
  body: string,
  options?: NotificationOptions,
): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: options && buildNotificationData(options),
    android: {
      ...buildCommonAndroidOptions(body),
      ...(options?.actionTarget && { actions: ANDROID_TASK_ACTIONS }),
      channelId: REMINDER_CHANNEL.id,
      // Do Not Disturb allows this category by default.
      category: AndroidCategory.ALARM,
      showTimestamp: true,
      // Android 7 has no channels and reads these from the notification.
      importance: REMINDER_CHANNEL.importance,
      sound: REMINDER_CHANNEL.sound,
    },
    ios: {
      ...(options?.actionTarget && { categoryId: IOS_TASK_CATEGORY.id }),
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: { banner: true, list: true, sound: true },
    },
  };
}

export function buildCountdownPayload(
  { eventId, title, body, actionTarget }: CountdownNotification,
  timeoutMs: number,
): Notification {
  return {
    id: COUNTDOWN_NOTIFICATION_ID,
    title: escapeText(title),
    body: escapeText(body),
    data: buildNotificationData({
      eventId,
      actionTarget,
      followsWallClock: false,
    }),
    android: {
      ...buildCommonAndroidOptions(body),
      actions: ANDROID_TASK_ACTIONS,
      channelId: COUNTDOWN_CHANNEL.id,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: actionTarget.slotEndAt,
      timeoutAfter: timeoutMs,
      // Omits sound and vibration on Android 7. Notifee rejects an empty list.
      defaults: [AndroidDefaults.LIGHTS],
    },
  };
}

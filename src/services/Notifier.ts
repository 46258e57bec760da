import type {
  CountdownNotification,
  NotificationOptions,
  TaskActionTarget,
} from '../core/types';
import type { Unsubscribe } from '../utils/createEmitter';

export type NotificationPermissionStatus =
  'undetermined' | 'granted' | 'denied';

export type NotificationResponse =
  | { action: 'open'; eventId: string }
  | {
      action: 'done' | 'extend';
      eventId: string;
      actionTarget: TaskActionTarget;
    };

export interface Notifier {
  /**
   * Replaces any pending notification with the same id. title and body are
   * plain text. Resolves to id, or to null if permission is not granted or
   * fireAt has passed.
   */
  schedule(
    id: string,
    fireAt: number,
    title: string,
    body: string,
    options?: NotificationOptions,
  ): Promise<string | null>;
  cancel(id: string): Promise<void>;
  /** Removes every pending and every displayed notification. */
  cancelAll(): Promise<void>;
  getPendingIds(): Promise<string[]>;
  /** Displays or replaces the countdown; null removes it. No effect on iOS. */
  setCountdown(countdown: CountdownNotification | null): Promise<void>;
  getPermissionStatus(): Promise<NotificationPermissionStatus>;
  requestPermission(): Promise<NotificationPermissionStatus>;
  /** Always true on iOS. */
  hasExactAlarmAccess(): Promise<boolean>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /**
   * Reports taps from the foreground, the background and a cold start. One tap
   * can be reported more than once. A background task stays alive until the
   * promise returned by listener settles.
   */
  subscribeToResponses(
    listener: (response: NotificationResponse) => Promise<void>,
  ): Unsubscribe;
}

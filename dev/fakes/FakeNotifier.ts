import type {
  CountdownNotification,
  NotificationOptions,
} from '../../src/core/types';
import type { Clock } from '../../src/services/Clock';
import type {
  NotificationPermissionStatus,
  NotificationResponse,
  Notifier,
} from '../../src/services/Notifier';
import { CallGate } from './CallGate';

export interface FakeNotification {
  id: string;
  fireAt: number;
  title: string;
  body: string;
  options?: NotificationOptions;
}

type ResponseListener = (response: NotificationResponse) => Promise<void>;

/** Delivers each pending notification at the first clock tick from its fireAt. */
export class FakeNotifier implements Notifier {
  permissionStatus: NotificationPermissionStatus = 'undetermined';
  grantsPermission = true;
  hasExactAlarms = true;
  countdown: CountdownNotification | null = null;
  deliveredNotifications: FakeNotification[] = [];
  openedSettings: ('notifications' | 'exactAlarms')[] = [];
  /** Controls scheduling and cancelling. */
  gate = new CallGate();
  /** While it hangs, the permission dialog is open. */
  permissionGate = new CallGate();
  private pendingById = new Map<string, FakeNotification>();
  private responseListener: ResponseListener | null = null;
  private clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
    clock.subscribeToTicks(() => this.deliverDueNotifications());
  }

  private deliverDueNotifications() {
    for (const notification of this.getPendingNotifications()) {
      if (notification.fireAt <= this.clock.getCurrentTime()) {
        this.pendingById.delete(notification.id);
        this.deliveredNotifications.push(notification);
      }
    }
  }

  async schedule(
    id: string,
    fireAt: number,
    title: string,
    body: string,
    options?: NotificationOptions,
  ) {
    await this.gate.admitCall();
    if (
      this.permissionStatus !== 'granted' ||
      fireAt <= this.clock.getCurrentTime()
    ) {
      return null;
    }
    this.pendingById.set(id, { id, fireAt, title, body, options });
    return id;
  }

  async cancel(id: string) {
    await this.gate.admitCall();
    this.pendingById.delete(id);
  }

  async cancelAll() {
    await this.gate.admitCall();
    this.pendingById.clear();
    this.deliveredNotifications = [];
    this.countdown = null;
  }

  async getPendingIds() {
    await this.gate.admitCall();
    return [...this.pendingById.keys()];
  }

  async setCountdown(countdown: CountdownNotification | null) {
    await this.gate.admitCall();
    this.countdown = countdown;
  }

  async getPermissionStatus() {
    return this.permissionStatus;
  }

  async requestPermission() {
    await this.permissionGate.admitCall();
    this.permissionStatus = this.grantsPermission ? 'granted' : 'denied';
    return this.permissionStatus;
  }

  async hasExactAlarmAccess() {
    return this.hasExactAlarms;
  }

  async openNotificationSettings() {
    this.openedSettings.push('notifications');
  }

  async openExactAlarmSettings() {
    this.openedSettings.push('exactAlarms');
  }

  subscribeToResponses(listener: ResponseListener) {
    this.responseListener = listener;
    return () => {
      this.responseListener = null;
    };
  }

  getPendingNotifications(): FakeNotification[] {
    return [...this.pendingById.values()].sort(
      (first, second) => first.fireAt - second.fireAt,
    );
  }

  /** Simulates a tap on a notification or on one of its actions. */
  async sendResponse(response: NotificationResponse) {
    await this.responseListener?.(response);
  }
}

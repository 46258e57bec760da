import type { Unsubscribe } from '../utils/createEmitter';

export type HapticKind = 'success' | 'warning' | 'selection';

export interface DeviceService {
  uses24HourClock(): boolean;
  /** ISO 3166-1 alpha-2 code, or an empty string if the device has no region. */
  getRegionCode(): string;
  setKeepAwake(isEnabled: boolean): void;
  triggerHaptic(kind: HapticKind): void;
  /** The iOS "inactive" state counts as foreground. */
  isInForeground(): boolean;
  /** Calls listener only when the result of isInForeground() changes. */
  subscribeToForegroundChanges(
    listener: (isInForeground: boolean) => void,
  ): Unsubscribe;
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  openAppSettings(): Promise<void>;
  /** Opens the system share sheet. */
  shareText(message: string): Promise<void>;
}

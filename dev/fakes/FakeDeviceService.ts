import type {
  DeviceService,
  HapticKind,
} from '../../src/services/DeviceService';
import { createEmitter } from '../../src/utils/createEmitter';

export class FakeDeviceService implements DeviceService {
  is24HourClock = true;
  regionCode = 'IE';
  initialUrl: string | null = null;
  isKeptAwake = false;
  haptics: HapticKind[] = [];
  sharedMessages: string[] = [];
  settingsOpenCount = 0;
  private isForeground = true;
  private foregroundEmitter = createEmitter<boolean>();
  private urlEmitter = createEmitter<string>();

  subscribeToForegroundChanges = this.foregroundEmitter.subscribe;
  subscribeToUrls = this.urlEmitter.subscribe;
  openUrl = this.urlEmitter.emit;

  uses24HourClock() {
    return this.is24HourClock;
  }

  getRegionCode() {
    return this.regionCode;
  }

  setKeepAwake(isEnabled: boolean) {
    this.isKeptAwake = isEnabled;
  }

  triggerHaptic(kind: HapticKind) {
    this.haptics.push(kind);
  }

  isInForeground() {
    return this.isForeground;
  }

  async getInitialUrl() {
    return this.initialUrl;
  }

  async openAppSettings() {
    this.settingsOpenCount += 1;
  }

  async shareText(message: string) {
    this.sharedMessages.push(message);
  }

  setForeground(isForeground: boolean) {
    if (isForeground !== this.isForeground) {
      this.isForeground = isForeground;
      this.foregroundEmitter.emit(isForeground);
    }
  }

  /** Simulates leaving the app and returning to it. */
  reopenApp() {
    this.setForeground(false);
    this.setForeground(true);
  }
}

import type { Coordinates } from '../../src/core/types';
import { LocationError, type Locator } from '../../src/services/Locator';
import { CallGate } from './CallGate';

export const LOCATION_ACCESS_STATES = [
  'granted',
  'denied',
  'unavailable',
] as const;

export class FakeLocator implements Locator {
  /** King's Cross, London. */
  position: Coordinates = { lat: 51.5308, lng: -0.1238 };
  access: (typeof LOCATION_ACCESS_STATES)[number] = 'granted';
  positionGate = new CallGate();
  /** While it hangs, the permission dialog is open. */
  permissionGate = new CallGate();

  async requestPermission() {
    await this.permissionGate.admitCall();
    if (this.access !== 'granted') {
      throw new LocationError(this.access);
    }
  }

  async getCurrentPosition() {
    await this.positionGate.admitCall();
    return this.position;
  }
}

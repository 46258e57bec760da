import type { Coordinates } from '../core/types';

export type LocationFailureReason = 'denied' | 'unavailable' | 'timeout';

export class LocationError extends Error {
  readonly reason: LocationFailureReason;

  constructor(reason: LocationFailureReason) {
    super(`Location request failed with reason=${reason}`);
    this.reason = reason;
  }
}

export interface Locator {
  /**
   * Shows the permission dialog if necessary and resolves once access is
   * granted. Rejects with LocationError otherwise.
   */
  requestPermission(): Promise<void>;
  /** Shows no dialog. Rejects with LocationError. */
  getCurrentPosition(): Promise<Coordinates>;
}

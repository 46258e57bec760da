import type { Unsubscribe } from '../utils/createEmitter';

export interface Clock {
  /** Epoch milliseconds. */
  getCurrentTime(): number;
  getTimeZoneId(): string;
  /** Offset of the current time zone at instant; positive east of Greenwich. */
  getUtcOffsetMinutes(instant: number): number;
  /** Calls listener at each whole second. */
  subscribeToTicks(listener: () => void): Unsubscribe;
}

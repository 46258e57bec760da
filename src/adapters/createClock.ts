import type { Clock } from '../services/Clock';
import type { Unsubscribe } from '../utils/createEmitter';
import { startSecondTimer } from '../utils/startSecondTimer';
import NativeDoorbyDevice from './specs/NativeDoorbyDevice';

export function createClock(): Clock {
  // One timer serves all listeners, so React batches a tick into one render.
  const listeners = new Set<() => void>();
  let stopTimer: Unsubscribe | null = null;

  function emitTick(): void {
    [...listeners].forEach(listener => listener());
  }

  return {
    getCurrentTime: () => Date.now(),
    getTimeZoneId: () => NativeDoorbyDevice.getTimeZoneId(),
    getUtcOffsetMinutes: instant =>
      NativeDoorbyDevice.getUtcOffsetMinutes(instant),
    subscribeToTicks(listener) {
      listeners.add(listener);
      stopTimer ??= startSecondTimer(Date.now, emitTick);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stopTimer?.();
          stopTimer = null;
        }
      };
    },
  };
}

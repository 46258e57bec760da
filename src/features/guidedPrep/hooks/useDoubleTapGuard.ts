import { useRef } from 'react';
import { useServices } from '../../../contexts';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that runs an action unless one ran within the interval. */
export function useDoubleTapGuard() {
  const { clock } = useServices();
  const lastRunAtRef = useRef(-Infinity);

  return function runUnlessDoubleTap(action: () => void) {
    const now = clock.getCurrentTime();
    if (Math.abs(now - lastRunAtRef.current) >= DOUBLE_TAP_INTERVAL_MS) {
      lastRunAtRef.current = now;
      action();
    }
  };
}

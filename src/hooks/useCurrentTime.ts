import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../contexts';
import { floorToStep, SECOND_MS } from '../core/time/units';

/** Re-renders only on a clock tick that changes the primitive result of deriveValue. */
export function useClockValue<Value extends string | number | boolean>(
  deriveValue: (now: number) => Value,
): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => clock.subscribeToTicks(listener),
    [clock],
  );
  return useSyncExternalStore(subscribe, () =>
    deriveValue(floorToStep(clock.getCurrentTime(), SECOND_MS)),
  );
}

/** Returns the current time rounded down to stepMs, and re-renders once per step. */
export function useCurrentTime(stepMs: number): number {
  return useClockValue(now => floorToStep(now, stepMs));
}

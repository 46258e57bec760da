import type { Unsubscribe } from './createEmitter';

/** Calls listener each time getCurrentTime() reaches a whole second. */
export function startSecondTimer(
  getCurrentTime: () => number,
  listener: () => void,
): Unsubscribe {
  let timeoutId = scheduleTick();

  function scheduleTick(): ReturnType<typeof setTimeout> {
    const delayMs = 1000 - (getCurrentTime() % 1000);
    return setTimeout(() => {
      timeoutId = scheduleTick();
      listener();
    }, delayMs);
  }

  return () => clearTimeout(timeoutId);
}

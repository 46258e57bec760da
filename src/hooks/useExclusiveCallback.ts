import { useRef, useState } from 'react';

/** Wraps callback so that a call is ignored while the previous one is pending. */
export function useExclusiveCallback<Args extends unknown[]>(
  callback: (...args: Args) => Promise<void>,
): [run: (...args: Args) => Promise<void>, isPending: boolean] {
  // The ref also covers a second call before the state has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runCallback(...args: Args) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await callback(...args);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runCallback, isPending];
}

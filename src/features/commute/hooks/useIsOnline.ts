import { useEffect, useState } from 'react';
import { useServices } from '../../../contexts';

/** Returns null until connectivityMonitor.isOnline() has settled. */
export function useIsOnline(): boolean | null {
  const { connectivityMonitor } = useServices();
  const [isOnline, setIsOnline] = useState<boolean | null>(null);
  useEffect(() => {
    connectivityMonitor.isOnline().then(setIsOnline, () => setIsOnline(true));
    return connectivityMonitor.subscribeToChanges(setIsOnline);
  }, [connectivityMonitor]);
  return isOnline;
}

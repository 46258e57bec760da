import type { Unsubscribe } from '../utils/createEmitter';

/** Reports the operating system's network state and makes no request. */
export interface ConnectivityMonitor {
  isOnline(): Promise<boolean>;
  subscribeToChanges(listener: (isOnline: boolean) => void): Unsubscribe;
}

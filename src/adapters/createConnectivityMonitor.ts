import type { ConnectivityMonitor } from '../services/ConnectivityMonitor';
import NativeDoorbyConnectivity from './specs/NativeDoorbyConnectivity';

export function createConnectivityMonitor(): ConnectivityMonitor {
  return {
    isOnline: () => NativeDoorbyConnectivity.isOnline(),
    subscribeToChanges(listener) {
      let isSubscribed = true;
      let wasOnline: boolean | null = null;

      // The native event also fires on a handover between two working networks.
      async function reportChange(): Promise<void> {
        const isOnline = await NativeDoorbyConnectivity.isOnline();
        if (isSubscribed && isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      }

      const subscription =
        NativeDoorbyConnectivity.onConnectivityChange(reportChange);
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}

import { AppState, Linking, Share, type AppStateStatus } from 'react-native';
import type { DeviceService } from '../services/DeviceService';
import NativeDoorbyDevice from './specs/NativeDoorbyDevice';

function isForegroundState(appState: AppStateStatus): boolean {
  return appState === 'active' || appState === 'inactive';
}

export function createDevice(): DeviceService {
  return {
    uses24HourClock: () => NativeDoorbyDevice.uses24HourClock(),
    getRegionCode: () => NativeDoorbyDevice.getRegionCode(),
    setKeepAwake: isEnabled => NativeDoorbyDevice.setKeepAwake(isEnabled),
    triggerHaptic: kind => NativeDoorbyDevice.triggerHaptic(kind),
    isInForeground: () => isForegroundState(AppState.currentState),
    subscribeToForegroundChanges(listener) {
      let wasInForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', appState => {
        const isInForeground = isForegroundState(appState);
        if (isInForeground !== wasInForeground) {
          wasInForeground = isInForeground;
          listener(isInForeground);
        }
      });
      return () => subscription.remove();
    },
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    subscribeToUrls(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
    openAppSettings: () => Linking.openSettings(),
    async shareText(message) {
      await Share.share({ message });
    },
  };
}

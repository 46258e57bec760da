import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getTimeZoneId(): string;
  getUtcOffsetMinutes(epochMs: number): number;
  uses24HourClock(): boolean;
  getRegionCode(): string;
  setKeepAwake(isEnabled: boolean): void;
  /** kind is "success", "warning" or "selection". */
  triggerHaptic(kind: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorbyDevice');

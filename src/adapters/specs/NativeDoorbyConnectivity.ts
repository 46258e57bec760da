import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  isOnline(): Promise<boolean>;
  /** Signals that the result of isOnline() may have changed. */
  readonly onConnectivityChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorbyConnectivity');

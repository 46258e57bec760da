import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** contentJson is a serialised WidgetContent. */
  writeContent(contentJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorbyWidget');

import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Resolves to "granted", "denied", or "unavailable" if location services are
   * off. iOS shows its permission dialog if necessary. Android only reports the
   * state, because PermissionsAndroid shows the dialog.
   */
  requestAccess(): Promise<string>;
  /**
   * biasJson is {lat, lng, radiusMeters, south, west, north, east}: one region
   * as a circle for iOS and as a box for Android. Resolves to the JSON of
   * {addressParts: string[], lat, lng} with the most specific part first, or to
   * null if nothing matches.
   */
  geocode(query: string, biasJson: string | null): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorbyLocation');

import { PermissionsAndroid, Platform } from 'react-native';
import { LocationError } from '../services/Locator';
import NativeDoorbyLocation from './specs/NativeDoorbyLocation';

async function requestAccess(): Promise<string> {
  // Checked first: with approximate location granted, requestMultiple would
  // ask for precise location again.
  const accessStatus = await NativeDoorbyLocation.requestAccess();
  if (Platform.OS !== 'android' || accessStatus !== 'denied') {
    return accessStatus;
  }
  await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ]);
  return NativeDoorbyLocation.requestAccess();
}

export async function requestLocationPermission(): Promise<void> {
  const accessStatus = await requestAccess().catch(() => 'unavailable');
  if (accessStatus !== 'granted') {
    throw new LocationError(
      accessStatus === 'denied' ? 'denied' : 'unavailable',
    );
  }
}

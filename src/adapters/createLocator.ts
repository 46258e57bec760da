import type { Locator } from '../services/Locator';
import { getCurrentPosition } from './getCurrentPosition';
import { requestLocationPermission } from './requestLocationPermission';

export function createLocator(): Locator {
  return { requestPermission: requestLocationPermission, getCurrentPosition };
}

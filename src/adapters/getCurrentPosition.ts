import Geolocation from '@react-native-community/geolocation';
import { MINUTE_MS, SECOND_MS } from '../core/time/units';
import type { Coordinates } from '../core/types';
import { LocationError, type LocationFailureReason } from '../services/Locator';

const POSITION_OPTIONS = {
  // High accuracy fails if only approximate location is granted.
  enableHighAccuracy: false,
  // Android updates an approximate position only once in 10 minutes.
  maximumAge: 10 * MINUTE_MS,
  timeout: 8 * SECOND_MS,
};

const FAILURE_REASONS_BY_CODE: Record<number, LocationFailureReason> = {
  1: 'denied',
  2: 'unavailable',
  3: 'timeout',
};

export function getCurrentPosition(): Promise<Coordinates> {
  Geolocation.setRNConfiguration({ skipPermissionRequests: true });
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code }) =>
        reject(
          new LocationError(FAILURE_REASONS_BY_CODE[code] ?? 'unavailable'),
        ),
      POSITION_OPTIONS,
    );
  });
}

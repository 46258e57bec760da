import { getDistanceKm } from '../core/commute/distance';
import { findPlacesByName } from '../data/gazetteer';
import type { Geocoder } from '../services/Geocoder';

// Beyond this distance a name such as "University" more likely means something
// local that only deviceGeocoder can resolve.
const NEARBY_RADIUS_KM = 100;

export function createGazetteerGeocoder(deviceGeocoder: Geocoder): Geocoder {
  return {
    async geocode(query, origin) {
      const places = findPlacesByName(query, origin);
      const nearbyPlace = places.find(
        place => origin && getDistanceKm(origin, place) <= NEARBY_RADIUS_KM,
      );
      if (nearbyPlace) {
        return nearbyPlace;
      }
      const devicePlace = await deviceGeocoder.geocode(query, origin);
      return devicePlace ?? places[0] ?? null;
    },
  };
}

import type { Coordinates, GeocodedPlace } from '../core/types';

export interface Geocoder {
  /**
   * Prefers matches near origin. Resolves to null if nothing matches query, and
   * rejects if the lookup fails.
   */
  geocode(query: string, origin?: Coordinates): Promise<GeocodedPlace | null>;
}

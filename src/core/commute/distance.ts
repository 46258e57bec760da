import type { Coordinates } from '../types';

const EARTH_RADIUS_KM = 6371;
const KM_PER_MILE = 1.609344;
const MILE_REGION_CODES = ['US', 'GB'];

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  // For antipodal points, rounding can exceed 1, where Math.asin returns NaN.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** "7.5 km", "344 km" or "4.7 mi". regionCode is an ISO 3166-1 alpha-2 code. */
export function formatDistance(distanceKm: number, regionCode: string): string {
  const usesMiles = MILE_REGION_CODES.includes(regionCode);
  const distance = usesMiles ? distanceKm / KM_PER_MILE : distanceKm;
  const fractionDigits = Number(distance.toFixed(1)) < 10 ? 1 : 0;
  return `${distance.toFixed(fractionDigits)} ${usesMiles ? 'mi' : 'km'}`;
}

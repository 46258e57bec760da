import type { Coordinates } from '../core/types';

const RADIUS_METERS = 100_000;
const RADIUS_LATITUDE_DEGREES = 0.9;

/** One region, as a circle for iOS and as a bounding box for Android. */
interface BiasRegion extends Coordinates {
  radiusMeters: number;
  south: number;
  west: number;
  north: number;
  east: number;
}

/**
 * The box is clamped at the poles and the antimeridian, because Android throws
 * for a latitude outside -90..90 or a longitude outside -180..180.
 */
export function buildBiasRegion({ lat, lng }: Coordinates): BiasRegion {
  const radiusLongitudeDegrees =
    RADIUS_LATITUDE_DEGREES / Math.cos((lat * Math.PI) / 180);
  return {
    lat,
    lng,
    radiusMeters: RADIUS_METERS,
    south: Math.max(-90, lat - RADIUS_LATITUDE_DEGREES),
    west: Math.max(-180, lng - radiusLongitudeDegrees),
    north: Math.min(90, lat + RADIUS_LATITUDE_DEGREES),
    east: Math.min(180, lng + radiusLongitudeDegrees),
  };
}

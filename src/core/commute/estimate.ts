import type { TravelMode } from '../types';

export const TRAVEL_MODES: TravelMode[] = ['walk', 'cycle', 'drive', 'transit'];

export const PARKING_MIN = 5;

const SPEED_KMH: Record<TravelMode, number> = {
  walk: 5,
  cycle: 15,
  drive: 40,
  transit: 25,
};
const DETOUR_FACTOR = 1.3;
const TRANSIT_WAIT_MIN = 5;

/** distanceKm is the straight-line distance. */
export function estimateCommuteMinutes(
  distanceKm: number,
  mode: TravelMode,
): number {
  // DETOUR_FACTOR * 60 is exactly 78. Another order of operations leaves a
  // floating-point error that Math.ceil turns into an extra minute.
  const travelMin = Math.ceil(
    (distanceKm * (DETOUR_FACTOR * 60)) / SPEED_KMH[mode],
  );
  return mode === 'transit' ? travelMin + TRANSIT_WAIT_MIN : travelMin;
}

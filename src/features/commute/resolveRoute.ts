import { getDistanceKm } from '../../core/commute/distance';
import type { Coordinates, GeocodedPlace } from '../../core/types';
import type { Geocoder } from '../../services/Geocoder';
import { LocationError } from '../../services/Locator';
import { TimeoutError } from '../../utils/rejectOnTimeout';
import { normalizeName } from '../../utils/text';

export type LookupFailure =
  | 'offline'
  | 'locationDenied'
  | 'locationOff'
  | 'originNotFound'
  | 'destinationNotFound'
  | 'timeout'
  | 'lookupFailed';

export interface ResolvedRoute {
  status: 'resolved';
  /** Null for the current location. */
  originLabel: string | null;
  destination: GeocodedPlace;
  distanceKm: number;
}

export type RouteLookup =
  | { status: 'idle' | 'locating' | 'geocoding' }
  | { status: 'failed'; failure: LookupFailure }
  | ResolvedRoute;

/** The contents of a place field. */
export interface PlaceInput {
  text: string;
  /** Set if text is the label of a suggestion that the user picked. */
  place?: GeocodedPlace;
}

const FAILURES_BY_LOCATION_REASON = {
  denied: 'locationDenied',
  unavailable: 'locationOff',
  timeout: 'timeout',
} as const;

export function getLookupFailure(error: unknown): LookupFailure {
  if (error instanceof LocationError) {
    return FAILURES_BY_LOCATION_REASON[error.reason];
  }
  return error instanceof TimeoutError ? 'timeout' : 'lookupFailed';
}

/** originInput is a typed place, or the coordinates of the current location. */
export async function resolveRoute(
  geocoder: Geocoder,
  originInput: PlaceInput | Coordinates,
  destinationInput: PlaceInput,
): Promise<RouteLookup> {
  function resolvePlace({ text, place }: PlaceInput, bias?: Coordinates) {
    return place ?? geocoder.geocode(normalizeName(text), bias);
  }

  const origin: (Coordinates & { label?: string }) | null =
    'text' in originInput ? await resolvePlace(originInput) : originInput;
  if (!origin) {
    return { status: 'failed', failure: 'originNotFound' };
  }
  const destination = await resolvePlace(destinationInput, origin);
  if (!destination) {
    return { status: 'failed', failure: 'destinationNotFound' };
  }
  return {
    status: 'resolved',
    originLabel: origin.label ?? null,
    destination,
    distanceKm: getDistanceKm(origin, destination),
  };
}

import type { Coordinates, GeocodedPlace } from '../../core/types';
import { findMatches, type Match } from './findMatches';
import { parseRegions } from './parseRegions';
import { buildSearchIndex, type SearchIndex } from './searchIndex';

const MAX_SUGGESTION_COUNT = 5;

let cachedSearchIndex: SearchIndex | undefined;

function getSearchIndex(): SearchIndex {
  cachedSearchIndex ??= buildSearchIndex(parseRegions());
  return cachedSearchIndex;
}

function toGeocodedPlace({ place }: Match): GeocodedPlace {
  return {
    label: `${place.names[0]}, ${place.regionLabel}`,
    lat: place.lat,
    lng: place.lng,
    isApproximate: true,
  };
}

/** Parses and indexes the data once, so that the first search does not. */
export function loadGazetteer(): void {
  getSearchIndex();
}

/** Ranks near and large places first. query needs at least two characters. */
export function suggestPlaces(
  query: string,
  origin?: Coordinates,
): GeocodedPlace[] {
  return findMatches(getSearchIndex(), query, origin)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(toGeocodedPlace);
}

/**
 * Returns the places that the whole query names ("Portland", "Portland, US"),
 * near and large places first. A label names exactly one place.
 */
export function findPlacesByName(
  query: string,
  origin?: Coordinates,
): GeocodedPlace[] {
  const matches = findMatches(getSearchIndex(), query, origin);
  const labelMatch = matches.find(match => match.kind === 'label');
  if (labelMatch) {
    return [toGeocodedPlace(labelMatch)];
  }
  return matches
    .filter(match => match.kind === 'wholeName')
    .map(toGeocodedPlace);
}

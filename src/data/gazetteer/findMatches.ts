import { getDistanceKm } from '../../core/commute/distance';
import type { Coordinates } from '../../core/types';
import {
  getCandidateEntries,
  PREFIX_LENGTH,
  type IndexEntry,
  type Place,
  type SearchIndex,
} from './searchIndex';
import { getSearchKey } from './searchKey';

/**
 * label: "Portland, Oregon, United States".
 * wholeName: "Portland" or "Portland, OR".
 * partial: "Portl" or "Portland, Ore".
 */
type MatchKind = 'label' | 'wholeName' | 'partial';

export interface Match {
  place: Place;
  kind: MatchKind;
  score: number;
}

// A whole name outranks a partial match unless that is much nearer or larger:
// in London, "can" is the start of Canary Wharf rather than the airport CAN.
const WEIGHT_BY_KIND: Record<MatchKind, number> = {
  label: Infinity,
  wholeName: 100,
  partial: 1,
};
// Distance is clamped to this range, so that population alone ranks the places
// within a city and those beyond any commute.
const MIN_RANKING_DISTANCE_KM = 10;
const MAX_RANKING_DISTANCE_KM = 600;

function matchesWholeName(
  { nameKey, place }: IndexEntry,
  queryKey: string,
): boolean {
  return (
    queryKey === nameKey ||
    (queryKey.startsWith(`${nameKey} `) &&
      place.regionKeys.includes(queryKey.slice(nameKey.length + 1)))
  );
}

/**
 * True if queryWords start words of the name, in order, and any remaining
 * queryWords start the region.
 */
function matchesPartially(
  { nameKey, place }: IndexEntry,
  queryWords: string[],
): boolean {
  let matchedCount = 0;
  for (const nameWord of nameKey.split(' ')) {
    if (nameWord.startsWith(queryWords[matchedCount])) {
      matchedCount += 1;
    }
    if (matchedCount === queryWords.length) {
      return true;
    }
  }
  if (matchedCount === 0) {
    return false;
  }
  const regionPrefix = queryWords.slice(matchedCount).join(' ');
  return place.regionKeys.some(key => key.startsWith(regionPrefix));
}

function getMatchKind(
  entry: IndexEntry,
  queryKey: string,
  queryWords: string[],
): MatchKind | null {
  if (matchesWholeName(entry, queryKey)) {
    const labelKey = `${entry.nameKey} ${entry.place.regionKeys[0]}`;
    return !entry.isAlias && queryKey === labelKey ? 'label' : 'wholeName';
  }
  return matchesPartially(entry, queryWords) ? 'partial' : null;
}

/** A gravity model: population divided by the squared distance. */
function getPlaceScore(place: Place, origin?: Coordinates): number {
  if (!origin) {
    return place.populationThousands;
  }
  const distanceKm = Math.min(
    Math.max(getDistanceKm(origin, place), MIN_RANKING_DISTANCE_KM),
    MAX_RANKING_DISTANCE_KM,
  );
  return place.populationThousands / distanceKm ** 2;
}

/** Returns the best match of each place that query matches, best first. */
export function findMatches(
  searchIndex: SearchIndex,
  query: string,
  origin?: Coordinates,
): Match[] {
  const queryKey = getSearchKey(query);
  if (queryKey.length < PREFIX_LENGTH) {
    return [];
  }
  const queryWords = queryKey.split(' ');
  const matchByPlace = new Map<Place, Match>();
  for (const entry of getCandidateEntries(searchIndex, queryWords[0])) {
    const kind = getMatchKind(entry, queryKey, queryWords);
    if (!kind) {
      continue;
    }
    const { place } = entry;
    const score = WEIGHT_BY_KIND[kind] * getPlaceScore(place, origin);
    if (score > (matchByPlace.get(place)?.score ?? 0)) {
      matchByPlace.set(place, { place, kind, score });
    }
  }
  return Array.from(matchByPlace.values()).sort(
    (first, second) => second.score - first.score,
  );
}

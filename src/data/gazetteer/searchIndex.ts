import type { Coordinates } from '../../core/types';
import type { Region } from './parseRegions';
import { getSearchKeys } from './searchKey';

export const PREFIX_LENGTH = 2;

export interface Place extends Coordinates {
  /** The name in the label, then its aliases. */
  names: string[];
  populationThousands: number;
  regionLabel: string;
  /** The search key of regionLabel, then those of its aliases. */
  regionKeys: string[];
}

/** One name of a place. */
export interface IndexEntry {
  place: Place;
  nameKey: string;
  isAlias: boolean;
}

/** Lists each entry under the first PREFIX_LENGTH characters of its words. */
export type SearchIndex = Map<string, IndexEntry[]>;

function buildEntries(region: Region): IndexEntry[] {
  const regionKeys = getSearchKeys(region.names);
  const places = region.rows.map(
    ([name, lat, lng, populationThousands, aliases = []]): Place => ({
      names: [name, ...aliases],
      lat,
      lng,
      populationThousands,
      regionLabel: region.names[0],
      regionKeys,
    }),
  );
  const nameKeys = getSearchKeys(places.flatMap(place => place.names));
  const entries: IndexEntry[] = [];
  for (const place of places) {
    for (const name of place.names) {
      entries.push({
        place,
        nameKey: nameKeys[entries.length],
        isAlias: name !== place.names[0],
      });
    }
  }
  return entries;
}

export function buildSearchIndex(regions: Region[]): SearchIndex {
  const searchIndex: SearchIndex = new Map();
  for (const entry of regions.flatMap(buildEntries)) {
    for (const word of entry.nameKey.split(' ')) {
      const prefix = word.slice(0, PREFIX_LENGTH);
      const entries = searchIndex.get(prefix);
      if (entries) {
        entries.push(entry);
      } else {
        searchIndex.set(prefix, [entry]);
      }
    }
  }
  return searchIndex;
}

/** Includes every entry that has a word starting with word. */
export function getCandidateEntries(
  searchIndex: SearchIndex,
  word: string,
): IndexEntry[] {
  return searchIndex.get(word.slice(0, PREFIX_LENGTH)) ?? [];
}

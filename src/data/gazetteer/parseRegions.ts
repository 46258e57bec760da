import gazetteer from './gazetteer.json';

type PlaceRow = [
  name: string,
  lat: number,
  lng: number,
  populationThousands: number,
  aliases?: string[],
];

/** A country, a US state or a nation of the UK. */
export interface Region {
  /** What can follow a place's name in a query. Labels use the first. */
  names: string[];
  rows: PlaceRow[];
}

// scripts/generateGazetteer.mjs stores the regions as one string, so that
// importing them at start-up allocates no rows.
export function parseRegions(): Region[] {
  return JSON.parse(gazetteer.regionsJson);
}

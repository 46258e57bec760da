import { useEffect, useState } from 'react';
import type { Coordinates, GeocodedPlace } from '../../../core/types';
import { loadGazetteer, suggestPlaces } from '../../../data/gazetteer';

const DEBOUNCE_DELAY_MS = 150;
/** Parsing takes several frames, so it waits for the screen transition to end. */
const PRELOAD_DELAY_MS = 500;

export function usePlaceSuggestions(
  query: string,
  origin: Coordinates | undefined,
): GeocodedPlace[] {
  const [suggestions, setSuggestions] = useState<GeocodedPlace[]>([]);

  useEffect(() => {
    const timeoutId = setTimeout(loadGazetteer, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setSuggestions(query ? suggestPlaces(query, origin) : []),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [query, origin]);

  return query ? suggestions : [];
}

import { useMemo } from 'react';
import { useStoreValue } from '../contexts';
import { getLocalDate } from '../core/time/localTime';
import { MINUTE_MS } from '../core/time/units';
import type { LocalDate, TimeLocale } from '../core/types';
import { useCurrentTime } from './useCurrentTime';

export interface LocalClock extends TimeLocale {
  /** Rounded down to a minute. */
  now: number;
  today: LocalDate;
}

/** Re-renders each minute, and when the time zone or the clock format changes. */
export function useLocalClock(): LocalClock {
  const timeLocale = useStoreValue(state => state.timeLocale);
  const now = useCurrentTime(MINUTE_MS);
  return useMemo(
    () => ({
      ...timeLocale,
      now,
      today: getLocalDate(now, timeLocale.timeZone),
    }),
    [timeLocale, now],
  );
}

import type { TimeLocale } from '../core/types';
import type { Services } from '../services/Services';

/** Returns previousLocale itself unless the zone or the clock format changed. */
export function readTimeLocale(
  { clock, device }: Services,
  previousLocale?: TimeLocale,
): TimeLocale {
  const id = clock.getTimeZoneId();
  const uses24HourClock = device.uses24HourClock();
  if (
    previousLocale?.timeZone.id === id &&
    previousLocale.uses24HourClock === uses24HourClock
  ) {
    return previousLocale;
  }
  return {
    timeZone: {
      id,
      getUtcOffsetMinutes: instant => clock.getUtcOffsetMinutes(instant),
    },
    uses24HourClock,
  };
}

import type { TimeZone } from '../../src/core/types';

const OFFSET_PATTERN = /GMT([+-])(\d\d):(\d\d)/;

/** Reads offsets from Intl, which is complete in browsers and Node but not in Hermes. */
export function createIntlTimeZone(id: string): TimeZone {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: id,
    timeZoneName: 'longOffset',
  });
  return {
    id,
    getUtcOffsetMinutes(instant) {
      const [, sign, hours = 0, minutes = 0] =
        OFFSET_PATTERN.exec(formatter.format(instant)) ?? [];
      const offsetMin = Number(hours) * 60 + Number(minutes);
      return sign === '-' ? -offsetMin : offsetMin;
    },
  };
}

// Hermes caches the time zone at start-up, so Date's local-time methods are wrong
// after a zone change. Every conversion uses TimeZone.getUtcOffsetMinutes.
import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import type { LocalDate, TimeZone, WallClockTime, Weekday } from '../types';
import { DAY_MS, MINUTE_MS } from './units';

export const ALL_WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5, 6, 7];
export const MONDAY_TO_FRIDAY: Weekday[] = [1, 2, 3, 4, 5];

/** Returns midnight UTC of date, for calendar arithmetic with date-fns. */
export function toUtcDate(date: LocalDate): UTCDate {
  return new UTCDate(date);
}

export function fromUtcDate(utcDate: UTCDate): LocalDate {
  return formatISO(utcDate, { representation: 'date' });
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return fromUtcDate(addDays(toUtcDate(date), dayCount));
}

export function getWeekday(date: LocalDate): Weekday {
  return getISODay(toUtcDate(date)) as Weekday;
}

export function toWallClockTime(
  instant: number,
  timeZone: TimeZone,
): WallClockTime {
  const offsetMs = timeZone.getUtcOffsetMinutes(instant) * MINUTE_MS;
  const shiftedDate = new UTCDate(instant + offsetMs);
  return {
    date: fromUtcDate(shiftedDate),
    minuteOfDay: shiftedDate.getUTCHours() * 60 + shiftedDate.getUTCMinutes(),
  };
}

export function getLocalDate(instant: number, timeZone: TimeZone): LocalDate {
  return toWallClockTime(instant, timeZone).date;
}

/** A time in a DST gap moves forward; one in an overlap is the earlier instant. */
export function toInstant(
  { date, minuteOfDay }: WallClockTime,
  timeZone: TimeZone,
): number {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const earlierOffsetMin = timeZone.getUtcOffsetMinutes(wallClockMs - DAY_MS);
  const laterOffsetMin = timeZone.getUtcOffsetMinutes(wallClockMs + DAY_MS);
  const validOffsetMin = [earlierOffsetMin, laterOffsetMin].find(
    offsetMin =>
      timeZone.getUtcOffsetMinutes(wallClockMs - offsetMin * MINUTE_MS) ===
      offsetMin,
  );
  return wallClockMs - (validOffsetMin ?? earlierOffsetMin) * MINUTE_MS;
}

/**
 * Returns the first date, not before earliest.date, that is one of weekdays and
 * on which earliest.minuteOfDay is later than now.
 */
export function findNextDate(
  earliest: WallClockTime,
  weekdays: Weekday[],
  now: number,
  timeZone: TimeZone,
): LocalDate {
  if (weekdays.length === 0) {
    throw new RangeError('weekdays must not be empty');
  }
  const { minuteOfDay } = earliest;
  const today = getLocalDate(now, timeZone);
  let date = earliest.date > today ? earliest.date : today;
  while (
    !weekdays.includes(getWeekday(date)) ||
    toInstant({ date, minuteOfDay }, timeZone) <= now
  ) {
    date = addCalendarDays(date, 1);
  }
  return date;
}

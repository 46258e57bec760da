import { addMonths } from 'date-fns/addMonths';
import type { LocalDate, Weekday } from '../types';
import {
  addCalendarDays,
  fromUtcDate,
  getWeekday,
  toUtcDate,
} from './localTime';

const WEEK_COUNT = 6;
const SUNDAY_FIRST_REGION_CODES =
  'BR CA CO HK ID IL IN JP KR MX PE PH PT SA SG TH TW US ZA'.split(' ');

export function getFirstWeekday(regionCode: string): Weekday {
  return SUNDAY_FIRST_REGION_CODES.includes(regionCode) ? 7 : 1;
}

/** Returns the first day of the month that is monthOffset months after date. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return fromUtcDate(
    addMonths(toUtcDate(`${date.slice(0, 7)}-01`), monthOffset),
  );
}

/** Returns six full weeks from the week of monthStart, so the row count is constant. */
export function buildMonthGrid(
  monthStart: LocalDate,
  firstWeekday: Weekday,
): LocalDate[][] {
  const leadingDayCount = (getWeekday(monthStart) - firstWeekday + 7) % 7;
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) =>
      addCalendarDays(monthStart, weekIndex * 7 + dayIndex - leadingDayCount),
    ),
  );
}

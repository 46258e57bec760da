import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { padTwoDigits } from '../../utils/text';
import type { LocalDate, TimeLocale, Weekday } from '../types';
import {
  ALL_WEEKDAYS,
  MONDAY_TO_FRIDAY,
  toUtcDate,
  toWallClockTime,
} from './localTime';

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

const WEEKDAY_SET_NAMES = new Map([
  [ALL_WEEKDAYS.join(), 'Every day'],
  [MONDAY_TO_FRIDAY.join(), 'Weekdays'],
  ['6,7', 'Weekends'],
]);

function getDayOffset(date: LocalDate, referenceDate: LocalDate): number {
  return differenceInCalendarDays(toUtcDate(date), toUtcDate(referenceDate));
}

/** "08:00" or "8:00 AM". */
export function formatMinuteOfDay(
  minuteOfDay: number,
  uses24HourClock: boolean,
): string {
  const hour = Math.floor(minuteOfDay / 60);
  const minuteText = padTwoDigits(minuteOfDay % 60);
  return uses24HourClock
    ? `${padTwoDigits(hour)}:${minuteText}`
    : `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "08:00", or "Mon 23:30" if referenceDate is given and instant is not on it. */
export function formatClockTime(
  instant: number,
  { timeZone, uses24HourClock }: TimeLocale,
  referenceDate?: LocalDate,
): string {
  const { date, minuteOfDay } = toWallClockTime(instant, timeZone);
  const timeText = formatMinuteOfDay(minuteOfDay, uses24HourClock);
  if (referenceDate === undefined || date === referenceDate) {
    return timeText;
  }
  const isWithinWeek = Math.abs(getDayOffset(date, referenceDate)) < 7;
  return `${format(toUtcDate(date), isWithinWeek ? 'EEE' : 'd MMM')} ${timeText}`;
}

/** "Mon 11 Jan", with the year if it differs from that of today. */
export function formatCalendarDate(date: LocalDate, today: LocalDate): string {
  const isCurrentYear = isSameYear(toUtcDate(date), toUtcDate(today));
  return format(toUtcDate(date), isCurrentYear ? 'EEE d MMM' : 'EEE d MMM y');
}

/** "Yesterday", "Today", "Tomorrow" or "Mon 11 Jan". */
export function formatDay(date: LocalDate, today: LocalDate): string {
  return (
    RELATIVE_DAY_NAMES.get(getDayOffset(date, today)) ??
    formatCalendarDate(date, today)
  );
}

/** "Today, Mon 11 Jan" or "Fri 15 Jan". */
export function formatDayWithDate(date: LocalDate, today: LocalDate): string {
  const relativeName = RELATIVE_DAY_NAMES.get(getDayOffset(date, today));
  const dateText = formatCalendarDate(date, today);
  return relativeName ? `${relativeName}, ${dateText}` : dateText;
}

/** "Every day", "Weekdays", "Weekends", "Mondays" or "Mon, Wed, Fri". */
export function formatWeekdays(weekdays: Weekday[]): string {
  const sortedWeekdays = ALL_WEEKDAYS.filter(day => weekdays.includes(day));
  if (sortedWeekdays.length === 1) {
    return `${WEEKDAY_NAMES[sortedWeekdays[0]]}s`;
  }
  return (
    WEEKDAY_SET_NAMES.get(sortedWeekdays.join()) ??
    sortedWeekdays.map(day => WEEKDAY_NAMES[day].slice(0, 3)).join(', ')
  );
}

/** "January 2027". */
export function formatMonth(date: LocalDate): string {
  return format(toUtcDate(date), 'MMMM y');
}

/** "Monday 11 January". */
export function formatSpokenDate(date: LocalDate): string {
  return format(toUtcDate(date), 'EEEE d MMMM');
}

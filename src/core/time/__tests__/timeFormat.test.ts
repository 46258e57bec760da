import { createIntlTimeZone } from '../../../../dev/fakes/createIntlTimeZone';
import {
  BASE_DATE,
  BASE_TIME_LOCALE,
  parseTime,
} from '../../../../dev/fixtures/time';
import {
  formatClockTime,
  formatDay,
  formatMinuteOfDay,
  formatWeekdays,
} from '../timeFormat';

describe('formatMinuteOfDay', () => {
  it.each([
    [0, '00:00'],
    [480, '08:00'],
    [1439, '23:59'],
  ])('formats minute %d as %s on a 24-hour clock', (minuteOfDay, expected) => {
    expect(formatMinuteOfDay(minuteOfDay, true)).toBe(expected);
  });

  it.each([
    [0, '12:00 AM'],
    [485, '8:05 AM'],
    [720, '12:00 PM'],
    [1439, '11:59 PM'],
  ])('formats minute %d as %s on a 12-hour clock', (minuteOfDay, expected) => {
    expect(formatMinuteOfDay(minuteOfDay, false)).toBe(expected);
  });
});

describe('formatClockTime', () => {
  it.each([
    ['2027-01-11', '23:30'],
    ['2027-01-12', 'Mon 23:30'],
    ['2027-01-05', 'Mon 23:30'],
    ['2027-01-04', '11 Jan 23:30'],
  ])(
    'formats Monday 23:30 relative to %s as "%s"',
    (referenceDate, expected) => {
      expect(
        formatClockTime(parseTime('23:30'), BASE_TIME_LOCALE, referenceDate),
      ).toBe(expected);
    },
  );

  it('formats an instant in the time zone of the locale', () => {
    const timeLocale = {
      timeZone: createIntlTimeZone('America/New_York'),
      uses24HourClock: true,
    };

    expect(formatClockTime(parseTime('09:00'), timeLocale)).toBe('04:00');
  });
});

describe('formatDay', () => {
  it.each([
    ['2027-01-10', 'Yesterday'],
    ['2027-01-11', 'Today'],
    ['2027-01-12', 'Tomorrow'],
    ['2027-01-13', 'Wed 13 Jan'],
    ['2026-12-31', 'Thu 31 Dec 2026'],
  ])('formats %s as "%s"', (date, expected) => {
    expect(formatDay(date, BASE_DATE)).toBe(expected);
  });
});

describe('formatWeekdays', () => {
  it.each([
    [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
    [[1, 2, 3, 4, 5], 'Weekdays'],
    [[7, 6], 'Weekends'],
    [[3], 'Wednesdays'],
    [[5, 1, 3], 'Mon, Wed, Fri'],
  ])('formats %j as "%s"', (weekdays, expected) => {
    expect(formatWeekdays(weekdays)).toBe(expected);
  });
});

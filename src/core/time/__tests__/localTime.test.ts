import fc from 'fast-check';
import { createIntlTimeZone } from '../../../../dev/fakes/createIntlTimeZone';
import { BASE_TIME_ZONE, parseTime } from '../../../../dev/fixtures/time';
import {
  addCalendarDays,
  ALL_WEEKDAYS,
  findNextDate,
  MONDAY_TO_FRIDAY,
  toInstant,
  toWallClockTime,
} from '../localTime';
import { MINUTE_MS } from '../units';

function convertToUtc(timeZoneId, date, timeText) {
  const instant = parseTime(timeText, date, createIntlTimeZone(timeZoneId));
  return `${new Date(instant).toISOString().slice(0, 16)}Z`;
}

describe('toInstant', () => {
  it.each([
    ['America/New_York', '2027-03-14', '03:30', '2027-03-14T07:30Z'],
    ['Asia/Kolkata', '2027-01-11', '09:00', '2027-01-11T03:30Z'],
    ['Asia/Kathmandu', '2027-01-11', '00:00', '2027-01-10T18:15Z'],
    ['America/St_Johns', '2027-01-11', '23:00', '2027-01-12T02:30Z'],
    ['Pacific/Kiritimati', '2027-01-01', '09:00', '2026-12-31T19:00Z'],
  ])('converts %s %s %s to %s', (timeZoneId, date, timeText, expected) => {
    expect(convertToUtc(timeZoneId, date, timeText)).toBe(expected);
  });

  it.each([
    ['America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30Z'],
    ['America/Havana', '2027-03-14', '00:00', '2027-03-14T05:00Z'],
    ['Australia/Lord_Howe', '2027-10-03', '02:15', '2027-10-02T15:45Z'],
    ['Pacific/Chatham', '2027-09-26', '03:00', '2027-09-25T14:15Z'],
  ])(
    'moves a time in a DST gap forward: %s %s %s',
    (timeZoneId, date, timeText, expected) => {
      expect(convertToUtc(timeZoneId, date, timeText)).toBe(expected);
    },
  );

  it.each([
    ['Europe/London', '2027-10-31', '01:30', '2027-10-31T00:30Z'],
    ['America/Havana', '2027-11-07', '00:30', '2027-11-07T04:30Z'],
    ['Australia/Lord_Howe', '2027-04-04', '01:45', '2027-04-03T14:45Z'],
  ])(
    'takes the earlier instant in a DST overlap: %s %s %s',
    (timeZoneId, date, timeText, expected) => {
      expect(convertToUtc(timeZoneId, date, timeText)).toBe(expected);
    },
  );
});

describe('toWallClockTime', () => {
  it.each([
    ['Europe/London', '2027-01-11', 1200],
    ['America/St_Johns', '2027-01-11', 990],
    ['Asia/Kathmandu', '2027-01-12', 105],
  ])('reads 20:00Z in %s as %s, minute %d', (timeZoneId, date, minuteOfDay) => {
    expect(
      toWallClockTime(parseTime('20:00'), createIntlTimeZone(timeZoneId)),
    ).toEqual({ date, minuteOfDay });
  });

  it.each([
    ['America/New_York', '2027-03-14T07:00Z', 0],
    ['America/New_York', '2027-11-07T06:00Z', 60],
    ['Europe/London', '2027-10-31T01:00Z', 60],
    ['America/Havana', '2027-03-14T05:00Z', 0],
    ['Australia/Lord_Howe', '2027-04-03T15:00Z', 30],
    ['Pacific/Chatham', '2027-04-03T14:00Z', 60],
    ['Asia/Kathmandu', '2027-01-01T00:00Z', 0],
  ])(
    'round-trips through toInstant in %s around %s',
    (timeZoneId, transitionText, overlapMin) => {
      const timeZone = createIntlTimeZone(timeZoneId);
      const elapsedMinutes = fc.oneof(
        fc.integer({ min: -90, max: 90 }),
        fc.integer({ min: -2880, max: 2880 }),
      );

      fc.assert(
        fc.property(elapsedMinutes, elapsedMin => {
          const instant = Date.parse(transitionText) + elapsedMin * MINUTE_MS;
          const isRepeatedTime = elapsedMin >= 0 && elapsedMin < overlapMin;

          expect(toInstant(toWallClockTime(instant, timeZone), timeZone)).toBe(
            isRepeatedTime ? instant - overlapMin * MINUTE_MS : instant,
          );
        }),
      );
    },
  );
});

describe('addCalendarDays', () => {
  it.each([
    ['2027-03-28', '2027-03-29'],
    ['2027-10-31', '2027-11-01'],
    ['2027-12-31', '2028-01-01'],
    ['2028-02-28', '2028-02-29'],
  ])('follows %s with %s', (date, expected) => {
    expect(addCalendarDays(date, 1)).toBe(expected);
  });
});

describe('findNextDate', () => {
  const FRIDAY_MORNING = { date: '2027-01-15', minuteOfDay: 540 };

  it.each([
    [
      'the earliest date if it is in the future',
      '2027-01-11T07:00Z',
      ALL_WEEKDAYS,
      '2027-01-15',
    ],
    [
      'today until the time arrives',
      '2027-01-15T08:59Z',
      ALL_WEEKDAYS,
      '2027-01-15',
    ],
    [
      'tomorrow once the time arrives',
      '2027-01-15T09:00Z',
      ALL_WEEKDAYS,
      '2027-01-16',
    ],
    [
      'only a listed weekday',
      '2027-01-15T09:00Z',
      MONDAY_TO_FRIDAY,
      '2027-01-18',
    ],
  ])('returns %s', (_title, nowText, weekdays, expected) => {
    expect(
      findNextDate(
        FRIDAY_MORNING,
        weekdays,
        Date.parse(nowText),
        BASE_TIME_ZONE,
      ),
    ).toBe(expected);
  });

  it('throws if weekdays is empty', () => {
    expect(() =>
      findNextDate(FRIDAY_MORNING, [], parseTime('07:00'), BASE_TIME_ZONE),
    ).toThrow(RangeError);
  });
});

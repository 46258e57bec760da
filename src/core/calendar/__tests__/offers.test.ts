import {
  buildCalendarItem,
  buildEvent,
} from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import { getImportTitle, listCalendarOffers } from '../offers';

const NOW = parseTime('07:00');
const WEEKDAY_ITEMS = [11, 12, 13, 14, 15].map(day =>
  buildCalendarItem({ startAt: parseTime('14:30', `2027-01-${day}`) }),
);

describe('listCalendarOffers', () => {
  it.each([
    ['2027-01-11T07:00:00Z', 0],
    ['2027-01-11T07:00:01Z', 1],
    ['2027-01-18T07:00:00Z', 1],
    ['2027-01-18T07:00:01Z', 0],
  ])('for an item at %s makes %d offers', (startText, expectedCount) => {
    const item = buildCalendarItem({ startAt: Date.parse(startText) });

    expect(listCalendarOffers([item], [], NOW)).toHaveLength(expectedCount);
  });

  it.each([
    ['an all-day item', { id: 'holiday', isAllDay: true }],
    ['an item with an invalid date', { id: 'invalid', startAt: NaN }],
    ['a duplicate item', {}],
  ])('omits %s and keeps the others', (_title, overrides) => {
    const items = [buildCalendarItem(overrides), buildCalendarItem()];

    expect(listCalendarOffers(items, [], NOW)).toMatchObject([
      { item: { id: 'dentist' } },
    ]);
  });

  it('offers each of five occurrences that share an id, by start', () => {
    const offers = listCalendarOffers([...WEEKDAY_ITEMS].reverse(), [], NOW);

    expect(offers.map(({ item }) => item)).toEqual(WEEKDAY_ITEMS);
  });

  it('leaves four of five occurrences to import after one is imported', () => {
    const event = buildEvent({
      calendarEventId: 'dentist',
      calendarStartAt: parseTime('14:30', '2027-01-12'),
    });

    const offers = listCalendarOffers(WEEKDAY_ITEMS, [event], NOW);

    expect(offers.map(offer => offer.importedEventId)).toEqual([
      null,
      'work',
      null,
      null,
      null,
    ]);
  });
});

describe('getImportTitle', () => {
  it.each(['', ' \n'])('replaces the blank title %j', title => {
    expect(getImportTitle(buildCalendarItem({ title }))).toBe('Calendar event');
  });

  it('cuts a title to 60 code points', () => {
    expect(getImportTitle(buildCalendarItem({ title: '🎂'.repeat(300) }))).toBe(
      '🎂'.repeat(60),
    );
  });
});

import { buildMonthGrid, getMonthStart } from '../monthGrid';

describe('getMonthStart', () => {
  it.each([
    ['2027-01-31', 1, '2027-02-01'],
    ['2027-01-11', -1, '2026-12-01'],
  ])('moves from %s by %d months to %s', (date, monthOffset, expected) => {
    expect(getMonthStart(date, monthOffset)).toBe(expected);
  });
});

describe('buildMonthGrid', () => {
  it.each([
    ['2027-01-01', 1, ['2026-12-28', '2027-02-07']],
    ['2027-01-01', 7, ['2026-12-27', '2027-02-06']],
    ['2027-02-01', 1, ['2027-02-01', '2027-03-14']],
  ])(
    'spans six weeks around %s from weekday %d',
    (monthStart, firstWeekday, expectedRange) => {
      const weeks = buildMonthGrid(monthStart, firstWeekday);

      expect([weeks[0][0], weeks[5][6]]).toEqual(expectedRange);
    },
  );
});

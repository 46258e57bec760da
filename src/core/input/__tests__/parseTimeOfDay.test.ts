import { parseTimeOfDay } from '../parseTimeOfDay';

describe('parseTimeOfDay', () => {
  it.each([
    '930',
    '0930',
    '9:30',
    '09:30',
    '9.30',
    '9,30',
    '9 30',
    '9:30am',
    '9:30\u202fAM',
    '９：３０',
  ])('parses %j as 09:30', text => {
    expect(parseTimeOfDay(text)).toBe(570);
  });

  it.each(['2130', '21h30', '9.30 pm', '930p', '9:30 P.M.', '21:30 pm'])(
    'parses %j as 21:30',
    text => {
      expect(parseTimeOfDay(text)).toBe(1290);
    },
  );

  it.each([
    ['0', 0],
    ['12am', 0],
    ['9', 540],
    ['9h', 540],
    ['12', 720],
    ['12pm', 720],
  ])('parses the full hour %j as minute %d', (text, expected) => {
    expect(parseTimeOfDay(text)).toBe(expected);
  });

  it.each([
    ['9:30', 'PM', 1290],
    ['12:30', 'AM', 30],
    ['9:30 am', 'PM', 570],
    ['09:30', 'PM', 570],
    ['21:30', 'AM', 1290],
  ])(
    'parses %j with the default period %s as minute %d',
    (text, period, expected) => {
      expect(parseTimeOfDay(text, period)).toBe(expected);
    },
  );

  it.each(['', '24:00', '9:60', '9:5', '12345', '-9', '13 am', 'soon'])(
    'rejects %j',
    text => {
      expect(parseTimeOfDay(text)).toBeNull();
    },
  );
});

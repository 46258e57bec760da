import { BUFFER_LIMIT, COMMUTE_LIMIT, TASK_DURATION_LIMIT } from '../limits';
import { parseDurationMinutes, validateMinutesInput } from '../parseDuration';

const LIMITS = {
  task: TASK_DURATION_LIMIT,
  commute: COMMUTE_LIMIT,
  buffer: BUFFER_LIMIT,
};

describe('parseDurationMinutes', () => {
  it.each([
    '15',
    ' 15 ',
    '15m',
    '15 MINS',
    '１５',
    '015',
    '15 min.',
    '15 minutes',
    '15\u00a0min',
    '0:15',
    '.25h',
    '١٥',
    '۱۵',
    '१५',
  ])('parses %j as 15', text => {
    expect(parseDurationMinutes(text)).toBe(15);
  });

  it.each([
    '1h30',
    '1 hr 30 min',
    '1:30',
    '1.5h',
    '1,5h',
    '1h 30',
    '1H30M',
    '1 hour and 30 minutes',
    '1 hr, 30 min',
    '1.50 hours',
    '１：３０',
  ])('parses %j as 90', text => {
    expect(parseDurationMinutes(text)).toBe(90);
  });

  it('parses whole hours', () => {
    expect(parseDurationMinutes('2 hours')).toBe(120);
  });

  it('parses decimal hours with no floating-point error', () => {
    expect(parseDurationMinutes('2.05h')).toBe(123);
  });
});

describe('validateMinutesInput', () => {
  it.each([
    '',
    ' ',
    '1.5',
    '-5',
    '1:75',
    '1e2',
    '0x10',
    '1 30',
    '1:5',
    '1h75',
    '1.33h',
    '10-15',
    '30s',
    'ten',
  ])('rejects %j with the format hint', text => {
    expect(validateMinutesInput(text, COMMUTE_LIMIT)).toEqual({
      isValid: false,
      message: 'Try 15 or 1h 30',
    });
  });

  it.each([
    ['task', '1', 1],
    ['task', '4h', 240],
    ['commute', '0', 0],
    ['commute', '600', 600],
    ['buffer', '0', 0],
    ['buffer', '120', 120],
  ])('accepts a %s of %j', (field, text, minutes) => {
    expect(validateMinutesInput(text, LIMITS[field])).toEqual({
      isValid: true,
      minutes,
    });
  });

  it.each([
    ['task', '0', 'Enter between 1 minute and 4 hours'],
    ['task', '241', 'Enter between 1 minute and 4 hours'],
    ['commute', '601', 'Enter between 0 minutes and 10 hours'],
    ['buffer', '2h01', 'Enter between 0 minutes and 2 hours'],
  ])('rejects a %s of %j with its range', (field, text, message) => {
    expect(validateMinutesInput(text, LIMITS[field])).toEqual({
      isValid: false,
      message,
    });
  });
});

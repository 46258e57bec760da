import {
  formatCompactDuration,
  formatLeaveCountdown,
  formatTaskCountdown,
  formatTimeRemaining,
} from '../durationFormat';

describe('formatTaskCountdown', () => {
  it.each([
    [300_001, '5:01'],
    [300_000, '5:00'],
    [120_001, '2:01'],
    [120_000, '2:00'],
    [0, '0:00'],
    [-1000, '+0:01'],
    [3_599_000, '59:59'],
    [3_599_001, '1:00:00'],
    [-3_661_000, '+1:01:01'],
  ])('formats %d ms as %s', (remainingMs, expected) => {
    expect(formatTaskCountdown(remainingMs)).toBe(expected);
  });
});

describe('formatLeaveCountdown', () => {
  it.each([
    [3_900_000, '1h 05m'],
    [1_344_000, '22m 24s'],
    [1, '0m 01s'],
    [0, 'Leave now'],
    [-60_000, 'Leave now'],
  ])('formats %d ms as "%s"', (remainingMs, expected) => {
    expect(formatLeaveCountdown(remainingMs)).toBe(expected);
  });
});

describe('formatTimeRemaining', () => {
  it.each([
    [1000, '1 min'],
    [3_600_000, '1 h'],
    [3_601_000, '1 h 1 min'],
    [86_400_000, '1 day'],
    [145_800_000, '1 day 16 h'],
    [172_800_000, '2 days'],
  ])('formats %d ms as "%s"', (remainingMs, expected) => {
    expect(formatTimeRemaining(remainingMs)).toBe(expected);
  });
});

describe('formatCompactDuration', () => {
  it.each([
    [0, '0 min'],
    [120, '2 h'],
    [65, '1 h 05'],
  ])('formats %d minutes as "%s"', (durationMin, expected) => {
    expect(formatCompactDuration(durationMin)).toBe(expected);
  });
});

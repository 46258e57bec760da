import { buildEvent, runEvent } from '../../../../dev/fixtures/builders';
import { parseTime } from '../../../../dev/fixtures/time';
import { getRunningTask } from '../../events/tasks';
import { getCountdownLevel, getTaskCountdown } from '../countdown';
import { extendRunningTask } from '../transitions';

describe('getCountdownLevel', () => {
  it.each([
    [300_001, 'green'],
    [300_000, 'amber'],
    [120_001, 'amber'],
    [120_000, 'red'],
    [0, 'red'],
    [-1000, 'overrun'],
  ])('rates %d ms of 10 minutes as %s', (remainingMs, expected) => {
    expect(getCountdownLevel(remainingMs, 600_000)).toBe(expected);
  });
});

describe('getTaskCountdown', () => {
  it('measures the remaining time against the extended slot', () => {
    const event = extendRunningTask(runEvent(buildEvent()), parseTime('08:05'));

    expect(
      getTaskCountdown(getRunningTask(event), parseTime('08:08:30')),
    ).toEqual({ remainingMs: 510_000, remainingRatio: 0.5, level: 'amber' });
  });

  it.each([
    ['07:50', 1],
    ['08:20', 0],
  ])('clamps the ratio at %s, outside the slot, to %d', (nowText, expected) => {
    const task = getRunningTask(runEvent(buildEvent()));

    expect(getTaskCountdown(task, parseTime(nowText)).remainingRatio).toBe(
      expected,
    );
  });
});

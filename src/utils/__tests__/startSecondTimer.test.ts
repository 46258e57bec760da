import { startSecondTimer } from '../startSecondTimer';

describe('startSecondTimer', () => {
  it('ticks on whole seconds of the clock', () => {
    jest.setSystemTime(1750);
    const tickTimes = [];
    startSecondTimer(Date.now, () => tickTimes.push(Date.now()));

    jest.advanceTimersByTime(2500);

    expect(tickTimes).toEqual([2000, 3000, 4000]);
  });

  it('can be stopped by its own listener', () => {
    const listener = jest.fn(() => stopTimer());
    const stopTimer = startSecondTimer(Date.now, listener);

    jest.advanceTimersByTime(5000);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

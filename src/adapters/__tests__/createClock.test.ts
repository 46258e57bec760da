import { createClock } from '../createClock';
import NativeDoorbyDevice from '../specs/NativeDoorbyDevice';

jest.mock('../specs/NativeDoorbyDevice', () => ({
  getTimeZoneId: jest.fn(),
  getUtcOffsetMinutes: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers({ now: 1799654400400 });
});

it('ticks at each whole second', () => {
  const clock = createClock();
  const tickTimes = [];
  clock.subscribeToTicks(() => tickTimes.push(clock.getCurrentTime()));

  jest.advanceTimersByTime(2000);

  expect(tickTimes).toEqual([1799654401000, 1799654402000]);
});

it('uses one timer for all listeners', () => {
  const clock = createClock();

  clock.subscribeToTicks(jest.fn());
  clock.subscribeToTicks(jest.fn());

  expect(jest.getTimerCount()).toBe(1);
});

it('keeps ticking while a listener remains', () => {
  const clock = createClock();
  const listener = jest.fn();
  const unsubscribeOther = clock.subscribeToTicks(jest.fn());
  clock.subscribeToTicks(listener);

  unsubscribeOther();
  jest.advanceTimersByTime(1000);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('stops the timer when the last listener unsubscribes', () => {
  const unsubscribe = createClock().subscribeToTicks(jest.fn());

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});

it('restarts the timer for a later listener', () => {
  const clock = createClock();
  const listener = jest.fn();
  const unsubscribe = clock.subscribeToTicks(jest.fn());
  unsubscribe();

  clock.subscribeToTicks(listener);
  jest.advanceTimersByTime(1000);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a time zone change without a restart', () => {
  const clock = createClock();
  NativeDoorbyDevice.getTimeZoneId.mockReturnValue('Europe/London');
  clock.getTimeZoneId();

  NativeDoorbyDevice.getTimeZoneId.mockReturnValue('Asia/Tokyo');

  expect(clock.getTimeZoneId()).toBe('Asia/Tokyo');
});

it('reads the UTC offset for the given instant', () => {
  createClock().getUtcOffsetMinutes(1814400000000);

  expect(NativeDoorbyDevice.getUtcOffsetMinutes).toHaveBeenCalledWith(
    1814400000000,
  );
});

import { rejectOnTimeout, TimeoutError } from '../rejectOnTimeout';

describe('rejectOnTimeout', () => {
  it('resolves with a value that arrives before the timeout', async () => {
    const result = rejectOnTimeout(
      new Promise(resolve => setTimeout(resolve, 7999, 'value')),
      8000,
    );

    jest.advanceTimersByTime(7999);

    await expect(result).resolves.toBe('value');
  });

  it('rejects with the error of the promise', async () => {
    const result = rejectOnTimeout(Promise.reject(new Error('Offline')), 8000);

    await expect(result).rejects.toThrow('Offline');
  });

  it('rejects with TimeoutError at the timeout', async () => {
    const result = rejectOnTimeout(new Promise(() => {}), 8000);

    jest.advanceTimersByTime(8000);

    await expect(result).rejects.toBeInstanceOf(TimeoutError);
  });

  it('clears its timer when the promise settles', async () => {
    rejectOnTimeout(Promise.resolve(), 8000);

    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });
});

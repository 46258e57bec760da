import { createSerialQueue } from '../createSerialQueue';

describe('createSerialQueue', () => {
  it.each([
    [99, 0],
    [100, 1],
  ])(
    'waits for a 100 ms operation: after %d ms the next has run %d times',
    async (elapsedMs, expectedCallCount) => {
      const runSerially = createSerialQueue();
      const nextOperation = jest.fn();
      runSerially(() => new Promise(resolve => setTimeout(resolve, 100)));
      runSerially(nextOperation);

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(nextOperation).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  it('rejects only the operation that failed', async () => {
    const runSerially = createSerialQueue();

    const results = await Promise.allSettled([
      runSerially(() => Promise.reject(new Error('Write failed'))),
      runSerially(() => Promise.resolve('saved')),
    ]);

    expect(results).toEqual([
      { status: 'rejected', reason: new Error('Write failed') },
      { status: 'fulfilled', value: 'saved' },
    ]);
  });
});

import fc from 'fast-check';

fc.configureGlobal({ seed: 20270111 });

// Timers are fake in every test. FakeClock's would otherwise tick in later tests.
afterEach(() => jest.clearAllTimers());

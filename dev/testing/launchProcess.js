import { createStore } from '../../src/store/createStore';
import { flushPromises } from './launchStore';

/** Returns service with every method call routed through invokeMethod. */
function interceptCalls(service, invokeMethod) {
  return new Proxy(service, {
    get:
      (target, methodName) =>
      (...args) =>
        invokeMethod(() => target[methodName](...args), { methodName, args }),
  });
}

export function isStorageWrite({ methodName }) {
  return methodName === 'setItem' || methodName === 'removeItems';
}

/**
 * Launches the store as an operating system runs it: it receives no clock tick in the
 * background, and once killed it makes no call and receives no result.
 * shouldKillAfter({ methodName, args }) is asked after each successful async call.
 */
export async function launchProcess(services, shouldKillAfter = () => false) {
  const { billing, clock, device, notifier, storage, widgetWriter } = services;
  let isAlive = true;

  function invokeWhileAlive(invoke, call) {
    if (!isAlive) {
      return new Promise(() => {});
    }
    const result = invoke();
    if (!result?.then) {
      return result;
    }
    return new Promise((resolve, reject) => {
      result.then(
        value => {
          if (isAlive && shouldKillAfter(call)) {
            kill();
          } else if (isAlive) {
            resolve(value);
          }
        },
        error => isAlive && reject(error),
      );
    });
  }

  const store = createStore({
    ...services,
    billing: interceptCalls(billing, invokeWhileAlive),
    notifier: interceptCalls(notifier, invokeWhileAlive),
    storage: interceptCalls(storage, invokeWhileAlive),
    widgetWriter: interceptCalls(widgetWriter, invokeWhileAlive),
    clock: {
      getCurrentTime: () => clock.getCurrentTime(),
      getTimeZoneId: () => clock.getTimeZoneId(),
      getUtcOffsetMinutes: instant => clock.getUtcOffsetMinutes(instant),
      subscribeToTicks: listener =>
        clock.subscribeToTicks(() => device.isInForeground() && listener()),
    },
  });

  function kill() {
    isAlive = false;
    store.dispose();
  }

  await flushPromises();
  return { store, services, kill, isAlive: () => isAlive };
}

import { createStore } from '../../src/store/createStore';
import { buildEvent, runEvent } from '../fixtures/builders';
import { createSeededServices } from '../fixtures/seedServices';
import { parseTime } from '../fixtures/time';

/** Runs every promise callback that does not wait for a timer. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Launches the store with no screens. Takes a DeviceSeed. */
export function launchStore(seed) {
  return launchStoreWithServices(createSeededServices(seed));
}

/** Simulates a new process on the device that services represent. */
export async function launchStoreWithServices(services) {
  const store = createStore(services);
  await flushPromises();
  return { store, services };
}

export async function relaunchStore({ store, services }) {
  await flushPromises();
  store.dispose();
  return launchStoreWithServices(services);
}

/** Launches the store at 08:05, during the first task of the base event. */
export function launchDuringRun(otherEvents = []) {
  return launchStore({
    now: parseTime('08:05'),
    events: [runEvent(buildEvent()), ...otherEvents],
  });
}

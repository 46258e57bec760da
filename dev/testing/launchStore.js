import { createStore } from '../../src/store/createStore';
import { createSeededServices } from '../fixtures/seedServices';

/** Runs every promise callback that does not wait for a timer. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Launches the store with no screens. Takes a DeviceSeed. */
export function launchStore(seed) {
  return launchStoreOn(createSeededServices(seed));
}

/** Simulates a new process on the device that services represent. */
export async function launchStoreOn(services) {
  const store = createStore(services);
  await flushPromises();
  return { store, services };
}

export async function relaunchStore({ store, services }) {
  await flushPromises();
  store.dispose();
  return launchStoreOn(services);
}

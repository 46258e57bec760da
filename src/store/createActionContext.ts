import { floorToStep, SECOND_MS } from '../core/time/units';
import type { Services } from '../services/Services';
import {
  createSerialQueue,
  type SerialQueue,
} from '../utils/createSerialQueue';
import {
  createStateContainer,
  type StateContainer,
} from './createStateContainer';
import {
  createRecordWriter,
  type RecordWriter,
} from './persistence/createRecordWriter';
import { readTimeLocale } from './readTimeLocale';
import { createInitialState } from './state';

/** The dependencies that all actions and subscribers share. */
export interface ActionContext extends StateContainer {
  services: Services;
  recordWriter: RecordWriter;
  /**
   * Serialises the saves and "Delete all data". A save changes the state only after
   * its write, so a concurrent cap check or deletion would not see it.
   */
  runExclusively: SerialQueue;
  /** Whole seconds, so that every countdown changes on the same clock tick. */
  getCurrentTime(): number;
  /** Runs a request that can cover the app with a system dialog. */
  runSystemDialog<Result>(request: () => Promise<Result>): Promise<Result>;
  /**
   * True if a runSystemDialog request is pending. A dialog covers the app once, so
   * each request is reported once, even if it never settles.
   */
  consumeDialogRequests(): boolean;
}

export function createActionContext(services: Services): ActionContext {
  const container = createStateContainer(
    createInitialState(readTimeLocale(services)),
  );
  const dialogRequests = new Set<() => Promise<unknown>>();

  return {
    ...container,
    services,
    recordWriter: createRecordWriter(services.storage, container),
    runExclusively: createSerialQueue(),
    getCurrentTime: () =>
      floorToStep(services.clock.getCurrentTime(), SECOND_MS),
    async runSystemDialog(request) {
      dialogRequests.add(request);
      try {
        return await request();
      } finally {
        dialogRequests.delete(request);
      }
    },
    consumeDialogRequests() {
      const hasRequests = dialogRequests.size > 0;
      dialogRequests.clear();
      return hasRequests;
    },
  };
}

import { floorToStep, SECOND_MS } from '../core/time/units';
import type { Services } from '../services/Services';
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
  /** Whole seconds, so that every countdown changes on the same clock tick. */
  getCurrentTime(): number;
  /** Runs a request that can cover the app with a system dialog. */
  runSystemDialog<Result>(request: () => Promise<Result>): Promise<Result>;
  isSystemDialogOpen(): boolean;
}

export function createActionContext(services: Services): ActionContext {
  const container = createStateContainer(
    createInitialState(readTimeLocale(services)),
  );
  let openDialogCount = 0;

  return {
    ...container,
    services,
    recordWriter: createRecordWriter(services.storage, container),
    getCurrentTime: () =>
      floorToStep(services.clock.getCurrentTime(), SECOND_MS),
    async runSystemDialog(request) {
      openDialogCount += 1;
      try {
        return await request();
      } finally {
        openDialogCount -= 1;
      }
    },
    isSystemDialogOpen: () => openDialogCount > 0,
  };
}

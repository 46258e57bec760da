import { floorToStep, MINUTE_MS } from '../../core/time/units';
import { rejectOnTimeout } from '../../utils/rejectOnTimeout';
import type { ActionContext } from '../createActionContext';
import { loadPersistedState } from '../persistence/loadPersistedState';
import { getEventKey } from '../persistence/records';
import { reconcileElapsedTime, reconcileState } from '../reconcileState';

const LOAD_TIMEOUT_MS = 15_000;

/** onForeground runs after a load in the foreground and on each return to it. */
export function createLifecycleActions(
  context: ActionContext,
  onForeground: () => void,
) {
  const { getState, setState, getCurrentTime, recordWriter, services } =
    context;
  let currentLoad: Promise<void> | null = null;
  // Android reports a permission dialog as a move to the background.
  let wasCoveredByDialog = false;

  async function runLoad(): Promise<void> {
    setState({ loadStatus: 'loading' });
    const result = await rejectOnTimeout(
      loadPersistedState(services.storage),
      LOAD_TIMEOUT_MS,
    ).catch(() => null);
    if (!result) {
      currentLoad = null;
      setState({ loadStatus: 'failed' });
      return;
    }

    setState({ ...result.state, loadStatus: 'ready' });
    if (result.obsoleteEventIds.length > 0) {
      recordWriter.enqueueRemoval(result.obsoleteEventIds.map(getEventKey));
    }
    if (services.device.isInForeground()) {
      reconcileState(context, 'open');
      onForeground();
    } else {
      reconcileState(context);
    }
  }

  /** Loads the stored data once. A call after a failure retries. Never rejects. */
  function loadData(): Promise<void> {
    currentLoad ??= runLoad();
    return currentLoad;
  }

  function handleForegroundChange(isInForeground: boolean): void {
    if (!isInForeground) {
      wasCoveredByDialog = context.consumeDialogRequests();
      recordWriter.flushQueue();
    } else if (getState().loadStatus === 'ready') {
      reconcileState(context, wasCoveredByDialog ? undefined : 'open');
      onForeground();
    } else {
      // Retries a load that failed in the background, where no Retry button exists.
      loadData();
    }
  }

  function handleClockTick(): void {
    const { hasWriteFailure, reconciledAt } = getState();
    if (hasWriteFailure) {
      recordWriter.flushQueue();
    }
    // startAt and arrivalAt are whole minutes, so other ticks cross no boundary.
    if (
      floorToStep(getCurrentTime(), MINUTE_MS) !==
      floorToStep(reconciledAt, MINUTE_MS)
    ) {
      reconcileElapsedTime(context);
    }
  }

  return { loadData, handleForegroundChange, handleClockTick };
}

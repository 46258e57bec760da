import { createSerialQueue } from '../../utils/createSerialQueue';
import { ignoreError } from '../../utils/ignoreError';
import type { ActionContext } from '../createActionContext';

/** Applies the latest state and never rejects. The next call retries a failure. */
export type Subscriber = () => Promise<void>;

/** Runs applyState serially, once for any number of calls made while it is queued. */
export function createSubscriber(
  { getState }: ActionContext,
  applyState: () => Promise<void>,
): Subscriber {
  const runSerially = createSerialQueue();
  let queuedRun: Promise<void> | null = null;

  return () => {
    queuedRun ??= runSerially(async () => {
      queuedRun = null;
      if (getState().loadStatus === 'ready') {
        await applyState();
      }
    }).catch(ignoreError);
    return queuedRun;
  };
}

import { ignoreError } from '../../utils/ignoreError';
import { commitSettings } from '../commits';
import type { ActionContext } from '../createActionContext';
import { isUserDataKey } from '../persistence/records';
import { CALENDAR_OFF_STATE, EMPTY_PERSISTED_STATE } from '../state';

export function createSettingsActions(context: ActionContext) {
  const { getState, setState, recordWriter, services } = context;

  function setDefaultBuffer(defaultBufferMin: number): void {
    commitSettings(context, { defaultBufferMin });
  }

  function acknowledgeUnreadableRecords(): void {
    const acknowledgedUnreadableCount = getState().unreadableKeys.length;
    commitSettings(context, { acknowledgedUnreadableCount });
  }

  /**
   * Keeps the entitlement. Resolves to "queued" if storage failed, in which case the
   * removal is retried like any other queued write.
   */
  async function deleteAllData(): Promise<'deleted' | 'queued'> {
    const { entitlement, unreadableKeys } = getState();
    recordWriter.enqueueUserDataRemoval();
    setState({
      ...EMPTY_PERSISTED_STATE,
      entitlement,
      unreadableKeys: unreadableKeys.filter(key => !isUserDataKey(key)),
      calendar: CALENDAR_OFF_STATE,
      undoSnapshot: null,
    });
    // The notification subscriber tracks neither displayed notifications nor the test reminder.
    services.notifier.cancelAll().catch(ignoreError);
    await recordWriter.flushQueue();
    return getState().hasWriteFailure ? 'queued' : 'deleted';
  }

  return {
    setDefaultBuffer,
    acknowledgeUnreadableRecords,
    deleteAllData: () => context.runExclusively(deleteAllData),
  };
}

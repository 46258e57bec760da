import { isProActive } from '../../core/pro/entitlement';
import type {
  BillingEntitlement,
  PurchaseResult,
} from '../../services/Billing';
import { ignoreError } from '../../utils/ignoreError';
import type { ActionContext } from '../createActionContext';
import { ENTITLEMENT_KEY } from '../persistence/records';

export function createBillingActions(
  context: ActionContext,
  onProChange: () => void,
) {
  const { getState, setState, getCurrentTime, recordWriter, runSystemDialog } =
    context;
  const { billing } = context.services;
  // A slow check must not replace the response to a request that was made after it.
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  function getNextSequenceNumber(): number {
    lastSequenceNumber += 1;
    return lastSequenceNumber;
  }

  function applyEntitlement(
    response: BillingEntitlement,
    sequenceNumber: number,
  ): void {
    const state = getState();
    if (
      state.loadStatus !== 'ready' ||
      sequenceNumber < appliedSequenceNumber
    ) {
      return;
    }
    appliedSequenceNumber = sequenceNumber;
    if (!response.isPro && !state.entitlement.isPro) {
      return;
    }
    const now = getCurrentTime();
    const entitlement = { ...response, lastCheckedAt: now };
    const isPro = isProActive(entitlement, now);
    recordWriter.enqueueWrite(ENTITLEMENT_KEY, entitlement);
    setState({ entitlement, isPro });
    if (isPro !== state.isPro) {
      onProChange();
    }
  }

  /** A failed check changes nothing. */
  async function refreshEntitlement(): Promise<void> {
    const sequenceNumber = getNextSequenceNumber();
    const response = await billing.getEntitlement().catch(ignoreError);
    if (response) {
      applyEntitlement(response, sequenceNumber);
    }
  }

  async function purchasePro(): Promise<PurchaseResult['status']> {
    const result = await runSystemDialog(() => billing.purchase());
    if (result.status === 'purchased') {
      applyEntitlement(result.entitlement, getNextSequenceNumber());
    }
    return result.status;
  }

  async function restorePro(): Promise<
    'restored' | 'nothingToRestore' | 'restoreCancelled'
  > {
    const response = await runSystemDialog(() => billing.restore());
    if (!response) {
      return 'restoreCancelled';
    }
    applyEntitlement(response, getNextSequenceNumber());
    return response.isPro ? 'restored' : 'nothingToRestore';
  }

  return { refreshEntitlement, purchasePro, restorePro };
}

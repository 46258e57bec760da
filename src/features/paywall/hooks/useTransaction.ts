import { useState } from 'react';
import { useActions } from '../../../contexts';
import { useExclusiveCallback } from '../../../hooks';
import { rejectOnTimeout } from '../../../utils/rejectOnTimeout';
import { BILLING_TIMEOUT_MS } from '../billingTimeout';

export type TransactionStatus =
  | 'idle'
  | 'purchasing'
  | 'purchased'
  | 'pending'
  | 'cancelled'
  | 'restoring'
  | 'restored'
  | 'restoreCancelled'
  | 'nothingToRestore'
  | 'failed'
  | 'timedOut';

/** A transaction that exceeds BILLING_TIMEOUT_MS continues and can still grant Pro. */
export function useTransaction() {
  const { purchasePro, restorePro } = useActions();
  const [status, setStatus] = useState<TransactionStatus>('idle');

  const [runTransaction] = useExclusiveCallback(
    async (
      busyStatus: TransactionStatus,
      transaction: () => Promise<TransactionStatus>,
    ) => {
      setStatus(busyStatus);
      // A late result replaces the status "timedOut", but not the status of a retry.
      const result = transaction().catch((): TransactionStatus => 'failed');
      setStatus(
        await rejectOnTimeout(result, BILLING_TIMEOUT_MS).catch(
          (): TransactionStatus => 'timedOut',
        ),
      );
      result.then(lateStatus =>
        setStatus(current => (current === 'timedOut' ? lateStatus : current)),
      );
    },
  );

  return {
    status,
    startPurchase: () => runTransaction('purchasing', purchasePro),
    startRestore: () => runTransaction('restoring', restorePro),
  };
}

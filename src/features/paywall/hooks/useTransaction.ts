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
  | 'nothingToRestore'
  | 'failed'
  | 'timedOut';

/** A transaction that outlasts the timeout continues, and the store still grants Pro. */
export function useTransaction() {
  const { purchasePro, restorePro } = useActions();
  const [status, setStatus] = useState<TransactionStatus>('idle');

  const [runTransaction] = useExclusiveCallback(
    async (
      busyStatus: TransactionStatus,
      transaction: () => Promise<TransactionStatus>,
    ) => {
      setStatus(busyStatus);
      // A result that arrives after the timeout replaces its message, but not a retry.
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

import { useState } from 'react';
import { useActions } from '../../../contexts';
import { useExclusiveCallback } from '../../../hooks';
import { rejectOnTimeout, TimeoutError } from '../../../utils/rejectOnTimeout';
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
      try {
        setStatus(await rejectOnTimeout(transaction(), BILLING_TIMEOUT_MS));
      } catch (error) {
        setStatus(error instanceof TimeoutError ? 'timedOut' : 'failed');
      }
    },
  );

  return {
    status,
    startPurchase: () => runTransaction('purchasing', purchasePro),
    startRestore: () => runTransaction('restoring', restorePro),
  };
}

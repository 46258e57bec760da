import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../contexts';
import type { SubscriptionPrice } from '../../../services/Billing';
import { rejectOnTimeout } from '../../../utils/rejectOnTimeout';
import { BILLING_TIMEOUT_MS } from '../billingTimeout';

export type PriceState = SubscriptionPrice | 'loading' | 'unavailable';

export function useSubscriptionPrice() {
  const { billing } = useServices();
  const [price, setPrice] = useState<PriceState>('loading');

  const loadPrice = useCallback(() => {
    setPrice('loading');
    rejectOnTimeout(billing.getPrice(), BILLING_TIMEOUT_MS).then(setPrice, () =>
      setPrice('unavailable'),
    );
  }, [billing]);

  useEffect(loadPrice, [loadPrice]);

  return { price, loadPrice };
}

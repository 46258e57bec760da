import type { Entitlement } from '../core/types';
import type { Unsubscribe } from '../utils/createEmitter';

export type BillingEntitlement = Pick<Entitlement, 'isPro' | 'expiresAt'>;

export interface SubscriptionPrice {
  /** Localised by the app store, with the currency. */
  displayPrice: string;
  periodUnit: 'day' | 'week' | 'month' | 'year';
  periodCount: number;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: BillingEntitlement }
  | { status: 'pending' | 'cancelled' };

/** Each promise rejects if the app store is unreachable or refuses. */
export interface Billing {
  getPrice(): Promise<SubscriptionPrice>;
  purchase(): Promise<PurchaseResult>;
  /** Resolves to null if the user declines to sign in. */
  restore(): Promise<BillingEntitlement | null>;
  getEntitlement(): Promise<BillingEntitlement>;
  openSubscriptionManagement(): Promise<void>;
  /** Reports a transaction outside purchase(): an approval, renewal or refund. */
  subscribeToTransactions(listener: () => void): Unsubscribe;
}

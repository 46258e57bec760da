import type {
  Billing,
  BillingEntitlement,
  PurchaseResult,
  SubscriptionPrice,
} from '../../src/services/Billing';
import { createEmitter } from '../../src/utils/createEmitter';
import { CallGate } from './CallGate';

export class FakeBilling implements Billing {
  price: SubscriptionPrice = {
    displayPrice: '€2.99',
    periodUnit: 'month',
    periodCount: 1,
  };
  entitlement: BillingEntitlement = { isPro: false, expiresAt: null };
  purchaseStatus: PurchaseResult['status'] = 'purchased';
  /** Controls every call; "fail" is an unreachable store. */
  gate = new CallGate();
  private transactionEmitter = createEmitter();

  subscribeToTransactions = this.transactionEmitter.subscribe;
  managementOpenCount = 0;

  async getPrice() {
    await this.gate.admitCall();
    return this.price;
  }

  async purchase(): Promise<PurchaseResult> {
    await this.gate.admitCall();
    if (this.purchaseStatus !== 'purchased') {
      return { status: this.purchaseStatus };
    }
    this.entitlement = { isPro: true, expiresAt: null };
    return { status: 'purchased', entitlement: this.entitlement };
  }

  restore() {
    return this.getEntitlement();
  }

  async getEntitlement() {
    await this.gate.admitCall();
    return this.entitlement;
  }

  async openSubscriptionManagement() {
    this.managementOpenCount += 1;
  }

  /** Simulates the approval of a pending purchase (true) or an expiry (false). */
  setPro(isPro: boolean) {
    this.entitlement = { isPro, expiresAt: null };
    this.transactionEmitter.emit();
  }
}

import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to the JSON of {displayPrice, period}; period is ISO 8601 ("P1M"). */
  getPrice(productId: string): Promise<string>;
  /** Resolves to "purchased", "pending" or "cancelled". */
  purchaseProduct(productId: string): Promise<string>;
  /** Resolves to "synchronized", or to "cancelled" if the user declines to sign in. */
  syncPurchases(): Promise<string>;
  /** Resolves to the JSON of {isPro, expiresAt}; expiresAt is epoch ms or null. */
  getEntitlement(productId: string): Promise<string>;
  /** Signals that the result of getEntitlement() may have changed. */
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DoorbyBilling');

import { Linking, Platform } from 'react-native';
import * as v from 'valibot';
import type { Billing, BillingEntitlement } from '../services/Billing';
import { parseSubscriptionPrice } from './parseSubscriptionPrice';
import NativeDoorbyBilling from './specs/NativeDoorbyBilling';

const PRODUCT_ID = 'com.doorby.app.pro';
const ANDROID_PACKAGE_NAME = 'com.doorby.app';
const APP_STORE_MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_MANAGEMENT_URL = `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=${ANDROID_PACKAGE_NAME}`;

const purchaseStatusSchema = v.picklist(['purchased', 'pending', 'cancelled']);
const entitlementSchema = v.object({
  isPro: v.boolean(),
  expiresAt: v.nullable(v.number()),
});

async function getEntitlement(): Promise<BillingEntitlement> {
  const entitlementJson = await NativeDoorbyBilling.getEntitlement(PRODUCT_ID);
  return v.parse(entitlementSchema, JSON.parse(entitlementJson));
}

export function createBilling(): Billing {
  return {
    async getPrice() {
      const priceJson = await NativeDoorbyBilling.getPrice(PRODUCT_ID);
      return parseSubscriptionPrice(priceJson);
    },
    async purchase() {
      const status = v.parse(
        purchaseStatusSchema,
        await NativeDoorbyBilling.purchaseProduct(PRODUCT_ID),
      );
      return status === 'purchased'
        ? { status, entitlement: await getEntitlement() }
        : { status };
    },
    async restore() {
      const status = await NativeDoorbyBilling.syncPurchases();
      return status === 'cancelled' ? null : getEntitlement();
    },
    getEntitlement,
    async openSubscriptionManagement() {
      await Linking.openURL(
        Platform.OS === 'ios'
          ? APP_STORE_MANAGEMENT_URL
          : PLAY_STORE_MANAGEMENT_URL,
      );
    },
    subscribeToTransactions(listener) {
      const subscription = NativeDoorbyBilling.onTransactionUpdate(listener);
      return () => subscription.remove();
    },
  };
}

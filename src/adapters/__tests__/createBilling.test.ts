import { Linking, Platform } from 'react-native';
import { createBilling } from '../createBilling';
import NativeDoorbyBilling from '../specs/NativeDoorbyBilling';

jest.mock('../specs/NativeDoorbyBilling', () => ({
  getEntitlement: jest.fn(),
  getPrice: jest.fn(),
  onTransactionUpdate: jest.fn(),
  purchaseProduct: jest.fn(),
  syncPurchases: jest.fn(),
}));

const PRO_ENTITLEMENT_JSON = '{"isPro":true,"expiresAt":1802332800000}';

const billing = createBilling();

function mockPrice(period) {
  NativeDoorbyBilling.getPrice.mockResolvedValue(
    JSON.stringify({ displayPrice: '2,99 €', period }),
  );
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

it.each([
  ['P7D', 7, 'day'],
  ['P1W', 1, 'week'],
  ['P12M', 12, 'month'],
  ['P1Y', 1, 'year'],
])('parses the period %s as %i %s', async (period, periodCount, periodUnit) => {
  mockPrice(period);

  expect(await billing.getPrice()).toEqual({
    displayPrice: '2,99 €',
    periodCount,
    periodUnit,
  });
});

it.each(['', 'PT1H', 'P1M2D'])('rejects the period "%s"', async period => {
  mockPrice(period);

  await expect(billing.getPrice()).rejects.toThrow(RangeError);
});

it('purchases the Pro product', async () => {
  NativeDoorbyBilling.purchaseProduct.mockResolvedValue('cancelled');

  await billing.purchase();

  expect(NativeDoorbyBilling.purchaseProduct).toHaveBeenCalledWith(
    'com.doorby.app.pro',
  );
});

it('returns the entitlement with a completed purchase', async () => {
  NativeDoorbyBilling.purchaseProduct.mockResolvedValue('purchased');
  NativeDoorbyBilling.getEntitlement.mockResolvedValue(PRO_ENTITLEMENT_JSON);

  expect(await billing.purchase()).toEqual({
    status: 'purchased',
    entitlement: { isPro: true, expiresAt: 1802332800000 },
  });
});

it.each(['pending', 'cancelled'])(
  'returns no entitlement with a %s purchase',
  async status => {
    NativeDoorbyBilling.purchaseProduct.mockResolvedValue(status);

    expect(await billing.purchase()).toEqual({ status });
  },
);

it('rejects an unknown purchase status', async () => {
  NativeDoorbyBilling.purchaseProduct.mockResolvedValue('deferred');

  await expect(billing.purchase()).rejects.toThrow('"deferred"');
});

it('restores the entitlement that exists after synchronising', async () => {
  NativeDoorbyBilling.syncPurchases.mockImplementation(async () => {
    NativeDoorbyBilling.getEntitlement.mockResolvedValue(PRO_ENTITLEMENT_JSON);
  });

  expect(await billing.restore()).toEqual({
    isPro: true,
    expiresAt: 1802332800000,
  });
});

it('accepts an entitlement without an expiry', async () => {
  NativeDoorbyBilling.getEntitlement.mockResolvedValue(
    '{"isPro":true,"expiresAt":null}',
  );

  expect(await billing.getEntitlement()).toEqual({
    isPro: true,
    expiresAt: null,
  });
});

it('rejects a malformed entitlement instead of reporting a lapse', async () => {
  NativeDoorbyBilling.getEntitlement.mockResolvedValue('{}');

  await expect(billing.getEntitlement()).rejects.toThrow('"isPro"');
});

it.each([
  ['getPrice', 'getPrice'],
  ['purchase', 'purchaseProduct'],
  ['restore', 'syncPurchases'],
  ['getEntitlement', 'getEntitlement'],
])(
  'rejects %s if the native %s fails',
  async (methodName, nativeMethodName) => {
    NativeDoorbyBilling[nativeMethodName].mockRejectedValue(
      new Error('Store unreachable'),
    );

    await expect(billing[methodName]()).rejects.toThrow('Store unreachable');
  },
);

it.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  [
    'android',
    'https://play.google.com/store/account/subscriptions?sku=com.doorby.app.pro&package=com.doorby.app',
  ],
])('opens subscription management on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await billing.openSubscriptionManagement();

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it('reports a transaction update', () => {
  const listener = jest.fn();
  billing.subscribeToTransactions(listener);
  const [emitUpdate] = NativeDoorbyBilling.onTransactionUpdate.mock.lastCall;

  emitUpdate();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('resolves a restore to null if the user declines to sign in', async () => {
  NativeDoorbyBilling.syncPurchases.mockResolvedValue('cancelled');

  expect(await createBilling().restore()).toBeNull();
});

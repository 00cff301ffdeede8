import { getNetworkStateAsync } from 'expo-network';
import { getBillingFailure } from './billing';
import { createStoreBilling } from './store-billing';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const purchase = { productId: 'shoatsu.complete', paymentRef: 'token', purchasedAt: 1, pending: false };

function createBilling(overrides = {}) {
  return createStoreBilling({
    queryPrices: async () => [{ productId: purchase.productId, price: '¥6,000' }],
    queryPurchases: async () => [purchase],
    ...overrides,
  });
}

beforeEach(() => getNetworkStateAsync.mockResolvedValue({ isConnected: true }));

describe.each(['listProducts', 'purchase', 'restore', 'listPurchases', 'verify'])('%s', (method) => {
  test('rejects as offline without a network', async () => {
    getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    await expect(createBilling()[method]('x')).rejects.toMatchObject({ code: 'offline' });
  });

  test('rejects as unavailable without a store', async () => {
    await expect(createStoreBilling(null)[method]('x')).rejects.toMatchObject({ code: 'unavailable' });
  });
});

test('a store that lists no prices is not trusted about ownership', async () => {
  await expect(createBilling({ queryPrices: async () => [] }).listPurchases()).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test.each([true, false])(
  'a product whose purchase has pending=%p is listed with its price',
  async (pending) => {
    const billing = createBilling({ queryPurchases: async () => [{ ...purchase, pending }] });
    expect(await billing.listProducts()).toEqual([
      { productId: purchase.productId, price: '¥6,000', owned: !pending },
    ]);
  },
);

test('a purchase is picked out of the results by its product', async () => {
  const billing = createBilling({
    launchPurchase: async () => [{ ...purchase, productId: 'other' }, purchase],
  });
  expect(await billing.purchase(purchase.productId)).toBe(purchase);
});

test.each([
  ['declined', 'declined'],
  ['ERR_UNEXPECTED', 'unavailable'],
])('the native code %s is the failure %s', (code, expected) => {
  expect(getBillingFailure(Object.assign(new Error(), { code }))).toBe(expected);
});

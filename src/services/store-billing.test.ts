import { FakeNetwork } from '../../test/support/fake-network';
import { getBillingFailure } from './billing';
import { createStoreBilling } from './store-billing';

const purchase = { productId: 'shoatsu.complete', paymentRef: 'token', purchasedAt: 1, state: 'purchased' };
const price = { productId: purchase.productId, price: '¥6,000', amount: 6000, currency: 'JPY' };

function createBilling(overrides = {}, network = new FakeNetwork()) {
  return createStoreBilling(
    { queryPrices: async () => [price], queryPurchases: async () => [purchase], ...overrides },
    network,
  );
}

beforeEach(() => jest.useFakeTimers());

describe.each(['listProducts', 'purchase', 'restore', 'listPurchases', 'verify'])('%s', (method) => {
  test('rejects as offline without a network', async () => {
    const network = new FakeNetwork();
    network.setConnected(false);
    await expect(createBilling({}, network)[method]('x')).rejects.toMatchObject({ code: 'offline' });
  });

  test('rejects as unavailable without a store', async () => {
    await expect(createStoreBilling(null, new FakeNetwork())[method]('x')).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  test('times out within 15 seconds if the store never answers', async () => {
    const failure = createBilling({ queryPrices: () => new Promise(() => {}) })
      [method]('x')
      .catch(getBillingFailure);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await failure).toBe('timeout');
  });
});

test('a payment sheet may stay open for longer than the timeout', async () => {
  const launchPurchase = () => new Promise((resolve) => setTimeout(resolve, 600_000, [purchase]));
  const result = createBilling({ launchPurchase }).purchase(purchase.productId);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(await result).toBe(purchase);
});

test('a store that lists no prices is not trusted about ownership', async () => {
  await expect(createBilling({ queryPrices: async () => [] }).listPurchases()).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test.each([
  ['purchased', true],
  ['pending', false],
  ['revoked', false],
])('a %s product is listed with owned=%p', async (state, owned) => {
  const billing = createBilling({ queryPurchases: async () => [{ ...purchase, state }] });
  expect(await billing.listProducts()).toEqual([{ ...price, owned }]);
});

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

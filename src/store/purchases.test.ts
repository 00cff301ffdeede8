import { flushWrites, launchStore } from '../../test/support/app-store';
import { createAppStore } from './create-store';
import { buyProduct, synchronizePurchases } from './purchase-thunks';
import { selectEntitlements, selectUnlockedScopes } from './selectors';

const PRODUCT_ID = 'shoatsu.questions.law';

async function buyWithOutcome(paymentOutcome) {
  const { store, services } = await launchStore({ paymentOutcome });
  return { store, services, outcome: await store.dispatch(buyProduct(PRODUCT_ID)) };
}

function listScopes(store) {
  return [...selectUnlockedScopes(store.getState())];
}

test.each([
  ['approved', 'purchased', ['questions.law']],
  ['unverified', 'purchased', ['questions.law']],
  ['pending', 'pending', []],
  ['cancelled', 'cancelled', []],
  ['declined', 'declined', []],
])(
  'the payment outcome %s reports %s and unlocks %p',
  async (paymentOutcome, expectedOutcome, expectedScopes) => {
    const { store, outcome } = await buyWithOutcome(paymentOutcome);
    expect([outcome, listScopes(store)]).toEqual([expectedOutcome, expectedScopes]);
  },
);

test('a pending payment unlocks once the store confirms it', async () => {
  const { store, services } = await buyWithOutcome('pending');
  await services.billing.confirmPendingPayments();
  await store.dispatch(synchronizePurchases('listPurchases'));
  expect(store.getState().purchases).toMatchObject({
    entitlements: [{ productId: PRODUCT_ID, verified: true }],
    pendingPurchases: [],
  });
});

test('an unverified purchase is verified at the next launch', async () => {
  const { services } = await buyWithOutcome('unverified');
  await flushWrites();
  const { store } = await launchStore({ storage: services.storage });
  expect(selectEntitlements(store.getState())).toMatchObject([{ verified: false }]);
  await store.dispatch(synchronizePurchases('listPurchases'));
  expect(selectEntitlements(store.getState())).toMatchObject([{ verified: true }]);
});

test('a refund removes the entitlement', async () => {
  const { store, services } = await buyWithOutcome('approved');
  await services.billing.refundPurchases();
  await store.dispatch(synchronizePurchases('listPurchases'));
  expect(listScopes(store)).toEqual([]);
});

test('an unreachable store removes nothing', async () => {
  const { services } = await buyWithOutcome('approved');
  await flushWrites();
  services.billing.offline = true;
  const store = await createAppStore(services);
  expect(await store.dispatch(synchronizePurchases('restore'))).toBe('offline');
  expect(listScopes(store)).toEqual(['questions.law']);
});

test('a stale ownership list keeps a purchase made meanwhile', async () => {
  const { store, services } = await launchStore();
  let resolveQuery;
  services.billing.restore = () => new Promise((resolve) => (resolveQuery = resolve));
  const synchronization = store.dispatch(synchronizePurchases('restore'));
  await store.dispatch(buyProduct(PRODUCT_ID));
  resolveQuery([]);
  await synchronization;
  expect(listScopes(store)).toEqual(['questions.law']);
});

import { listSubjectQuestions } from '@/content/catalog';
import { answerProblem, createServices, launchStore, relaunchStore } from '../../test/support/app-store';
import { sessionGraded } from './progress-slice';
import { startSession } from './progress-thunks';
import { buyProduct, restorePurchases, synchronizePurchases } from './purchase-thunks';
import { selectUnlockedScopes } from './selectors';

const PRODUCT_ID = 'shoatsu.questions.law';

async function buyWithOutcome(paymentOutcome) {
  const { store, services } = await launchStore({}, { paymentOutcome });
  return { store, services, outcome: await store.dispatch(buyProduct(PRODUCT_ID)) };
}

function listScopes(store) {
  return [...selectUnlockedScopes(store.getState())];
}

test.each([
  ['approved', 'purchased', ['questions.law']],
  ['unverified', 'purchased', ['questions.law']],
  ['pending', 'pending', []],
  ['askToBuy', 'pending', []],
  ['cancelled', 'cancelled', []],
  ['declined', 'declined', []],
])(
  'the payment outcome %s reports %s and unlocks %p',
  async (paymentOutcome, expectedOutcome, expectedScopes) => {
    const { store, outcome } = await buyWithOutcome(paymentOutcome);
    expect([outcome, listScopes(store)]).toEqual([expectedOutcome, expectedScopes]);
  },
);

test.each(['pending', 'askToBuy'])(
  'a %s payment unlocks once the store confirms it',
  async (paymentOutcome) => {
    const { store, services } = await buyWithOutcome(paymentOutcome);
    await services.fakeBilling.confirmPendingPayments();
    await store.dispatch(synchronizePurchases('listPurchases'));
    expect(store.getState().purchases).toMatchObject({
      entitlements: [{ productId: PRODUCT_ID, verified: true }],
      pendingPayments: [],
    });
  },
);

test('a pending payment survives a restart', async () => {
  const { services } = await buyWithOutcome('pending');
  expect((await relaunchStore(services)).getState().purchases.pendingPayments).toMatchObject([
    { productId: PRODUCT_ID },
  ]);
});

test('a second payment is refused while one is running', async () => {
  const { store } = await launchStore();
  expect(
    await Promise.all([PRODUCT_ID, 'shoatsu.complete'].map((id) => store.dispatch(buyProduct(id)))),
  ).toEqual(['purchased', 'busy']);
});

test('buying what the account already owns restores it', async () => {
  const { store, services } = await launchStore();
  await services.fakeBilling.grantProduct(PRODUCT_ID);
  expect([await store.dispatch(buyProduct(PRODUCT_ID)), listScopes(store)]).toEqual([
    'restored',
    ['questions.law'],
  ]);
});

test('an unverified purchase is verified at the next launch', async () => {
  const { services } = await buyWithOutcome('unverified');
  const store = await relaunchStore(createServices({ storage: services.storage }));
  expect(store.getState().purchases.entitlements).toMatchObject([{ verified: false }]);
  await store.dispatch(synchronizePurchases('listPurchases'));
  expect(store.getState().purchases.entitlements).toMatchObject([{ verified: true }]);
});

test('a refund during a mock exam discards it, says so and records no score', async () => {
  const { store, services } = await buyWithOutcome('approved');
  const problems = listSubjectQuestions('law').slice(0, 20);
  store.dispatch(startSession({ mode: 'mock', source: 'subject', problems }));
  answerProblem(store, problems[0]);
  await services.fakeBilling.refundPurchases();
  await store.dispatch(synchronizePurchases('listPurchases'));
  store.dispatch(sessionGraded());
  expect(store.getState()).toMatchObject({
    progress: { sessions: [] },
    device: { wasExamDiscarded: true },
    purchases: { revokedProductIds: [PRODUCT_ID] },
  });
});

test.each(['offline', 'listsNothing'])('a store in the state %s removes nothing', async (fault) => {
  const { store, services } = await buyWithOutcome('approved');
  services.fakeBilling[fault] = true;
  await store.dispatch(restorePurchases());
  expect(listScopes(store)).toEqual(['questions.law']);
});

test('a restore code entered offline is not adopted', async () => {
  const { store, services } = await launchStore();
  services.network.setConnected(false);
  await store.dispatch(restorePurchases('AB12-CD34-EF56'));
  expect(store.getState().settings.restoreCode).toBe('7F3A-91C4-B2D8');
});

test('a stale listing keeps a payment made meanwhile', async () => {
  const { store, services } = await launchStore({}, { paymentOutcome: 'pending' });
  let resolveQuery;
  services.billing.listPurchases = () => new Promise((resolve) => (resolveQuery = resolve));
  const synchronization = store.dispatch(synchronizePurchases('listPurchases'));
  await store.dispatch(buyProduct(PRODUCT_ID));
  resolveQuery([]);
  await synchronization;
  expect(store.getState().purchases.pendingPayments).toHaveLength(1);
});

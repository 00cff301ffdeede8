import { Platform } from 'react-native';
import { act, screen, within } from 'expo-router/testing-library';
import { PRODUCTS } from '@/rules/products';
import { createStoreBilling } from '@/services/store-billing';
import { FakeNetwork } from '../support/fake-network';
import { advanceTime, changeAppState, launchApp, pressElement, renderApp } from '../support/native-app';

const purchase = {
  productId: 'shoatsu.complete',
  paymentRef: 'fake:shoatsu.complete',
  purchasedAt: 1,
  state: 'purchased',
};

/** Runs the real billing service over a native module whose replies each test scripts. */
async function renderWithNativeStore(path, productIds = []) {
  const nativeStore = {
    listsRevocations: Platform.OS === 'ios',
    queryPrices: jest.fn(async () =>
      PRODUCTS.map(({ id }) => ({ productId: id, price: '¥100', amount: 100, currency: 'JPY' })),
    ),
    queryPurchases: jest.fn(async () => []),
    syncPurchases: jest.fn(async () => []),
    launchPurchase: jest.fn(async () => [purchase]),
    finishPurchase: jest.fn(async () => true),
    addListener: jest.fn(() => ({ remove() {} })),
  };
  const network = new FakeNetwork();
  const services = await renderApp(
    path,
    { productIds },
    { billing: createStoreBilling(nativeStore, network) },
  );
  return { nativeStore, network, services };
}

function getPackCard() {
  return within(screen.getByTestId(purchase.productId));
}

function pressLabel(label) {
  return pressElement(screen.getByLabelText(label));
}

function buyPack() {
  return pressLabel('コンプリートパックを購入する');
}

async function resumeAfterDays(dayCount) {
  await changeAppState('background');
  jest.setSystemTime(Date.now() + dayCount * 86_400_000);
  await changeAppState('active');
}

test('a purchase unlocks the pack and is finished with the store', async () => {
  const { nativeStore } = await renderWithNativeStore('/store');
  await buyPack();
  expect(getPackCard().getByText('購入済み')).toBeOnTheScreen();
  expect(nativeStore.finishPurchase).toHaveBeenCalledWith(purchase.paymentRef);
});

test('an empty listing locks nothing', async () => {
  await renderWithNativeStore('/store', [purchase.productId]);
  expect(screen.getAllByText('購入済み')).toHaveLength(11);
});

test('a slow payment is still running when the Store is opened again', async () => {
  const { nativeStore } = await renderWithNativeStore('/');
  nativeStore.launchPurchase.mockReturnValue(new Promise(() => {}));
  for (const label of ['ストアを見る', 'コンプリートパックを購入する', '戻る', 'ストアを見る'])
    await pressLabel(label);
  expect(
    screen.getAllByLabelText(/を購入する$/).map(({ props }) => props.accessibilityState.disabled),
  ).toEqual(Array(11).fill(true));
});

test('a store that never answers gives a message and 再試行 within 15 seconds', async () => {
  const { nativeStore } = await renderWithNativeStore('/');
  nativeStore.queryPrices.mockReturnValue(new Promise(() => {}));
  await pressLabel('ストアを見る');
  await advanceTime(14_000);
  expect(screen.getByText(/ストアから応答がありません/)).toBeOnTheScreen();
  expect(screen.getByText('再試行')).toBeOnTheScreen();
});

test.each([
  ['is still pending', false, /^支払い待ち/],
  ['has completed meanwhile', true, '購入済み'],
])(
  'after an offline restart, reconnecting shows a payment that %s',
  async (_title, hasCompleted, expectedText) => {
    const { nativeStore, network, services } = await renderWithNativeStore('/store');
    // StoreKit neither identifies nor lists a pending request.
    const pending = {
      ...purchase,
      state: 'pending',
      paymentRef: Platform.OS === 'ios' ? '' : purchase.paymentRef,
    };
    nativeStore.launchPurchase.mockResolvedValue([pending]);
    await buyPack();
    screen.unmount();
    nativeStore.queryPurchases.mockResolvedValue(
      hasCompleted ? [purchase] : [pending].filter(({ paymentRef }) => paymentRef),
    );
    network.setConnected(false);
    await launchApp('/store', services);
    await act(async () => network.setConnected(true));
    await advanceTime();
    expect(getPackCard().getByText(expectedText)).toBeOnTheScreen();
  },
);

if (Platform.OS === 'ios') {
  test('a revoked transaction removes the pack and says so', async () => {
    const { nativeStore } = await renderWithNativeStore('/', [purchase.productId]);
    nativeStore.queryPurchases.mockResolvedValue([{ ...purchase, state: 'revoked' }]);
    const [, notifyPurchasesChanged] = nativeStore.addListener.mock.lastCall;
    await act(async () => notifyPurchasesChanged());
    expect(await screen.findByText(/コンプリートパックは未購入に戻りました/)).toBeOnTheScreen();
  });

  test('after Ask to Buy, 購入する stays available', async () => {
    const { nativeStore } = await renderWithNativeStore('/store');
    nativeStore.launchPurchase.mockResolvedValue([{ ...purchase, paymentRef: '', state: 'pending' }]);
    await buyPack();
    expect(screen.getByLabelText('コンプリートパックを購入する')).toBeEnabled();
  });
} else {
  test('a pack is removed only once it has been absent for seven days', async () => {
    await renderWithNativeStore('/', [purchase.productId]);
    await resumeAfterDays(3);
    await resumeAfterDays(3);
    expect(screen.queryByTestId('banner')).toBeNull();
    await resumeAfterDays(1);
    expect(screen.getByText(/コンプリートパックは未購入に戻りました/)).toBeOnTheScreen();
  });

  test('"already owned" with a stale cache says so', async () => {
    const { nativeStore } = await renderWithNativeStore('/store');
    nativeStore.launchPurchase.mockRejectedValue(Object.assign(new Error(), { code: 'alreadyOwned' }));
    await buyPack();
    expect(screen.getByText(/この商品は購入済みです/)).toBeOnTheScreen();
  });
}

import type * as Network from 'expo-network';
import { PRODUCTS } from '@/rules/products';
import type { NativeStore } from '../../modules/store-billing';
import { BillingError, type Billing } from './billing';

const PRODUCT_IDS = PRODUCTS.map(({ id }) => id);
const QUERY_TIMEOUT_MS = 12_000;

export type NetworkMonitor = Pick<typeof Network, 'getNetworkStateAsync' | 'addNetworkStateListener'>;

/** Billing through the App Store or Google Play. `nativeStore` is null where there is no store. */
export function createStoreBilling(nativeStore: NativeStore | null, network: NetworkMonitor): Billing {
  /** Both stores list purchases from a cache when offline, so a price query first shows that the store answers. */
  async function connectToStore() {
    const { isConnected } = await network.getNetworkStateAsync();
    if (isConnected === false) throw new BillingError('offline');
    if (!nativeStore) throw new BillingError('unavailable');
    const prices = await nativeStore.queryPrices(PRODUCT_IDS);
    if (prices.length === 0) throw new BillingError('unavailable');
    return { store: nativeStore, prices, purchases: await nativeStore.queryPurchases() };
  }

  /** For calls without a system prompt. A payment sheet or a sign-in may stay open for any time. */
  function applyTimeout<Result>(query: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const timeout = setTimeout(() => reject(new BillingError('timeout')), QUERY_TIMEOUT_MS);
      query.then(resolve, reject).finally(() => clearTimeout(timeout));
    });
  }

  return {
    get listsRevocations() {
      return nativeStore?.listsRevocations ?? false;
    },
    async listProducts() {
      const { prices, purchases } = await applyTimeout(connectToStore());
      const ownedIds = purchases
        .filter(({ state }) => state === 'purchased')
        .map(({ productId }) => productId);
      return prices.map((listing) => ({ ...listing, owned: ownedIds.includes(listing.productId) }));
    },
    async purchase(productId) {
      const { store } = await applyTimeout(connectToStore());
      const purchase = (await store.launchPurchase(productId)).find(
        (result) => result.productId === productId,
      );
      if (!purchase) throw new BillingError('unavailable');
      return purchase;
    },
    async restore() {
      const { store } = await applyTimeout(connectToStore());
      return store.syncPurchases();
    },
    async listPurchases() {
      return (await applyTimeout(connectToStore())).purchases;
    },
    verify(paymentRef) {
      return applyTimeout(connectToStore().then(({ store }) => store.finishPurchase(paymentRef)));
    },
    subscribe(listener) {
      const subscriptions = [
        nativeStore?.addListener('onPurchasesChanged', listener),
        network.addNetworkStateListener(listener),
      ];
      return () => subscriptions.forEach((subscription) => subscription?.remove());
    },
  };
}

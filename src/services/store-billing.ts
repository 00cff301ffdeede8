import { getNetworkStateAsync } from 'expo-network';
import { PRODUCTS } from '@/rules/products';
import type { NativeStore } from '../../modules/store-billing';
import { BillingError, type Billing } from './billing';

const PRODUCT_IDS = PRODUCTS.map(({ id }) => id);

/** Billing through the App Store or Google Play. `nativeStore` is null where there is no store. */
export function createStoreBilling(nativeStore: NativeStore | null): Billing {
  /** Both stores list purchases from a cache when offline, so a price query first proves that the store answers. */
  async function connectToStore() {
    const { isConnected } = await getNetworkStateAsync();
    if (isConnected === false) throw new BillingError('offline');
    if (!nativeStore) throw new BillingError('unavailable');
    const prices = await nativeStore.queryPrices(PRODUCT_IDS);
    if (prices.length === 0) throw new BillingError('unavailable');
    return { store: nativeStore, prices };
  }

  return {
    async listProducts() {
      const { store, prices } = await connectToStore();
      const purchases = await store.queryPurchases();
      const ownedIds = purchases.filter(({ pending }) => !pending).map(({ productId }) => productId);
      return prices.map((listing) => ({ ...listing, owned: ownedIds.includes(listing.productId) }));
    },
    async purchase(productId) {
      const { store } = await connectToStore();
      const purchase = (await store.launchPurchase(productId)).find(
        (result) => result.productId === productId,
      );
      if (!purchase) throw new BillingError('unavailable');
      return purchase;
    },
    async restore() {
      const { store } = await connectToStore();
      return store.syncPurchases();
    },
    async listPurchases() {
      const { store } = await connectToStore();
      return store.queryPurchases();
    },
    async verify(paymentRef) {
      const { store } = await connectToStore();
      return store.finishPurchase(paymentRef);
    },
    subscribe(listener) {
      const subscription = nativeStore?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
  };
}

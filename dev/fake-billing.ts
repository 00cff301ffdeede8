import type { Purchase } from '@/rules/entitlements';
import { PRODUCTS, type Product } from '@/rules/products';
import { createTaskQueue } from '@/rules/task-queue';
import { BillingError } from '@/services/billing';
import type { KeyValueStorage } from '@/services/services';
import type { NativeStore } from '../modules/store-billing';

export type PaymentOutcome =
  'approved' | 'slow' | 'pending' | 'askToBuy' | 'unverified' | 'declined' | 'cancelled';

export const FAKE_ACCOUNT_KEY = 'fake-billing/account';
const AMOUNTS: Record<Product['kind'], number> = {
  q_subject: 1500,
  k_subject: 800,
  q_all: 4800,
  k_all: 2400,
  complete: 6000,
};
const SLOW_DELAY_MS = 3000;

export function getFakePrice({ kind }: Product): string {
  return `¥${AMOUNTS[kind].toLocaleString('ja-JP')}`;
}

interface FakeBillingOptions {
  storage: KeyValueStorage;
  choosePaymentOutcome: (product: Product) => Promise<PaymentOutcome>;
}

/** Stands in for the native billing module, with an account kept in local storage. No money moves. */
export class FakeBilling implements NativeStore {
  /** True behaves as the App Store, and false as Google Play, which only stops listing a refunded purchase. */
  listsRevocations = true;
  offline = false;
  /** Makes every call wait forever. */
  unresponsive = false;
  /** Makes listings succeed with no purchases, as both stores sometimes do. */
  listsNothing = false;
  private readonly unverifiableRefs = new Set<string>();
  private readonly listeners = new Set<() => void>();
  private readonly enqueueUpdate = createTaskQueue();

  constructor(private readonly options: FakeBillingOptions) {}

  async queryPrices() {
    if (this.offline) throw new BillingError('offline');
    if (this.unresponsive) await new Promise(() => undefined);
    return PRODUCTS.map((product) => ({
      productId: product.id,
      price: getFakePrice(product),
      amount: AMOUNTS[product.kind],
      currency: 'JPY',
    }));
  }

  async queryPurchases() {
    if (this.listsNothing) return [];
    return (await this.readAccount()).filter(
      ({ paymentRef, state }) => paymentRef !== '' && (this.listsRevocations || state !== 'revoked'),
    );
  }

  syncPurchases() {
    return this.queryPurchases();
  }

  async launchPurchase(productId: string) {
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (!product) throw new BillingError('unavailable');
    if ((await this.readAccount()).some((held) => held.productId === productId && held.state === 'purchased'))
      throw new BillingError('alreadyOwned');
    const outcome = await this.options.choosePaymentOutcome(product);
    if (outcome === 'cancelled' || outcome === 'declined') throw new BillingError(outcome);
    if (outcome === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    const purchase: Purchase = {
      productId,
      paymentRef: outcome === 'askToBuy' ? '' : `fake:${productId}`,
      purchasedAt: Date.now(),
      state: outcome === 'pending' || outcome === 'askToBuy' ? 'pending' : 'purchased',
    };
    if (outcome === 'unverified') this.unverifiableRefs.add(purchase.paymentRef);
    await this.addPurchase(purchase);
    return [purchase];
  }

  async finishPurchase(paymentRef: string) {
    const isListed = (await this.queryPurchases()).some(
      (held) => held.paymentRef === paymentRef && held.state === 'purchased',
    );
    return isListed && !this.unverifiableRefs.has(paymentRef);
  }

  addListener(_eventName: 'onPurchasesChanged', listener: () => void) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  /** Completes every konbini payment and approves every Ask to Buy request. */
  async confirmPendingPayments() {
    await this.changePurchases('pending', 'purchased');
  }

  /** Adds a purchase, as if it had been made on another device. */
  async grantProduct(productId: string) {
    const purchase: Purchase = {
      productId,
      paymentRef: `fake:${productId}`,
      purchasedAt: Date.now(),
      state: 'purchased',
    };
    await this.addPurchase(purchase);
    this.notifyListeners();
  }

  async refundPurchases() {
    await this.changePurchases('purchased', 'revoked');
  }

  private async changePurchases(oldState: Purchase['state'], state: Purchase['state']) {
    await this.updateAccount((purchases) =>
      purchases.map((purchase) =>
        purchase.state === oldState
          ? { ...purchase, paymentRef: `fake:${purchase.productId}`, state }
          : purchase,
      ),
    );
    this.notifyListeners();
  }

  private notifyListeners() {
    this.listeners.forEach((listener) => listener());
  }

  private addPurchase(purchase: Purchase) {
    return this.updateAccount((purchases) => [
      ...purchases.filter(({ productId }) => productId !== purchase.productId),
      purchase,
    ]);
  }

  private async readAccount(): Promise<Purchase[]> {
    return JSON.parse((await this.options.storage.getItem(FAKE_ACCOUNT_KEY)) ?? '[]');
  }

  private updateAccount(update: (purchases: Purchase[]) => Purchase[]) {
    return this.enqueueUpdate(async () =>
      this.options.storage.setItem(FAKE_ACCOUNT_KEY, JSON.stringify(update(await this.readAccount()))),
    );
  }
}

import { PRODUCTS, type Product } from '@/rules/products';
import { BillingError, type Billing, type Purchase } from '@/services/billing';
import type { KeyValueStorage } from '@/services/services';

export type PaymentOutcome = 'approved' | 'slow' | 'pending' | 'unverified' | 'declined' | 'cancelled';

export const FAKE_ACCOUNT_KEY = 'fake-billing/purchases';
export const FAKE_PRICES: Record<Product['kind'], string> = {
  q_subject: '¥1,500',
  k_subject: '¥800',
  q_all: '¥4,800',
  k_all: '¥2,400',
  complete: '¥6,000',
};
const SLOW_DELAY_MS = 3000;

interface FakeBillingOptions {
  storage: KeyValueStorage;
  choosePaymentOutcome: (product: Product) => Promise<PaymentOutcome>;
  isOnline: () => Promise<boolean>;
}

/** A store account kept in local storage. No money moves. */
export class FakeBilling implements Billing {
  offline = false;
  private readonly unverifiableRefs = new Set<string>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly options: FakeBillingOptions) {}

  async listPurchases(): Promise<Purchase[]> {
    if (this.offline || !(await this.options.isOnline())) throw new BillingError('offline');
    return JSON.parse((await this.options.storage.getItem(FAKE_ACCOUNT_KEY)) ?? '[]');
  }

  restore() {
    return this.listPurchases();
  }

  async listProducts() {
    const purchases = await this.listPurchases();
    return PRODUCTS.map(({ id, kind }) => ({
      productId: id,
      price: FAKE_PRICES[kind],
      owned: purchases.some(({ productId, pending }) => productId === id && !pending),
    }));
  }

  async purchase(productId: string) {
    const purchases = await this.listPurchases();
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (!product) throw new BillingError('unavailable');
    const outcome = await this.options.choosePaymentOutcome(product);
    if (outcome === 'cancelled' || outcome === 'declined') throw new BillingError(outcome);
    if (outcome === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    const purchase = {
      productId,
      paymentRef: `fake:${productId}`,
      purchasedAt: Date.now(),
      pending: outcome === 'pending',
    };
    if (outcome === 'unverified') this.unverifiableRefs.add(purchase.paymentRef);
    await this.savePurchases([...purchases.filter((other) => other.productId !== productId), purchase]);
    return purchase;
  }

  async verify(paymentRef: string) {
    const purchases = await this.listPurchases();
    return (
      !this.unverifiableRefs.has(paymentRef) &&
      purchases.some((purchase) => purchase.paymentRef === paymentRef)
    );
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async confirmPendingPayments() {
    await this.savePurchases(
      (await this.listPurchases()).map((purchase) => ({ ...purchase, pending: false })),
    );
    this.notifyListeners();
  }

  async refundPurchases() {
    await this.savePurchases([]);
    this.notifyListeners();
  }

  private savePurchases(purchases: Purchase[]) {
    return this.options.storage.setItem(FAKE_ACCOUNT_KEY, JSON.stringify(purchases));
  }

  private notifyListeners() {
    this.listeners.forEach((listener) => listener());
  }
}

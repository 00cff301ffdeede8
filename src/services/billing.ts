import type { Purchase } from '@/rules/entitlements';

const BILLING_FAILURES = [
  'offline',
  'cancelled',
  'declined',
  'alreadyOwned',
  'timeout',
  'unavailable',
] as const;
export type BillingFailure = (typeof BILLING_FAILURES)[number];

export class BillingError extends Error {
  constructor(readonly code: BillingFailure) {
    super(code);
  }
}

/** Reads the `code` of a rejection from the native module or a `BillingError`. */
export function getBillingFailure(error: unknown): BillingFailure {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return BILLING_FAILURES.find((failure) => failure === code) ?? 'unavailable';
}

export interface Listing {
  productId: string;
  /** Formatted by the store in the account's currency. */
  price: string;
  amount: number;
  /** The ISO 4217 code. */
  currency: string;
  owned: boolean;
}

/** Every call rejects with a `BillingFailure` code when the store cannot be reached. */
export interface Billing {
  /** True if the store lists a refunded purchase as revoked. Otherwise it only stops listing it. */
  readonly listsRevocations: boolean;
  listProducts(): Promise<Listing[]>;
  purchase(productId: string): Promise<Purchase>;
  /** May prompt for the store account, so call it only after a tap. */
  restore(): Promise<Purchase[]>;
  /** Like `restore`, without any prompt. */
  listPurchases(): Promise<Purchase[]>;
  /** Confirms a purchase and tells the store that it was delivered. */
  verify(paymentRef: string): Promise<boolean>;
  /** Calls `listener` when purchases change outside the app or connectivity changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

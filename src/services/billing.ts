const BILLING_FAILURES = ['offline', 'cancelled', 'declined', 'unavailable'] as const;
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
  owned: boolean;
}

export interface Purchase {
  productId: string;
  paymentRef: string;
  purchasedAt: number;
  /** True while payment is outstanding (konbini, Ask to Buy). */
  pending: boolean;
}

/** Every call rejects with a `BillingFailure` code when the store cannot be reached. */
export interface Billing {
  listProducts(): Promise<Listing[]>;
  purchase(productId: string): Promise<Purchase>;
  /** May prompt for the store account, so call it only after a tap. */
  restore(): Promise<Purchase[]>;
  /** Like `restore`, without any prompt. */
  listPurchases(): Promise<Purchase[]>;
  /** Confirms a purchase and tells the store that it was delivered. */
  verify(paymentRef: string): Promise<boolean>;
  /** Calls `listener` when purchases change outside the app. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

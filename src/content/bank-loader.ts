import { use } from 'react';

export type BankText = typeof import('./bank-text');

let bankTextPromise: Promise<BankText> | undefined;

export function loadBankText(): Promise<BankText> {
  if (bankTextPromise) return bankTextPromise;
  const promise: Promise<BankText> = import('./bank-text').then((value) => {
    // With these fields, `use` returns a preloaded value without suspending.
    Object.assign(promise, { status: 'fulfilled', value });
    return value;
  });
  return (bankTextPromise = promise);
}

/** Lets the next use try again after a failed load. */
export function resetBankLoader(): void {
  bankTextPromise = undefined;
}

/** Returns the bank's text, suspending until it is loaded. React needs the `use` call on every render after a suspension. */
export function useBankText(): BankText {
  return use(loadBankText());
}

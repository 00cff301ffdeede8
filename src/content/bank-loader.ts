import { use } from 'react';

export type BankText = typeof import('./bank-text');

let bankText: BankText | undefined;
let bankTextPromise: Promise<BankText> | undefined;

export function loadBankText(): Promise<BankText> {
  return (bankTextPromise ??= import('./bank-text').then((loaded) => (bankText = loaded)));
}

/** Lets the next use try again after a failed load. */
export function resetBankLoader(): void {
  bankTextPromise = undefined;
}

/** Returns the bank's text, suspending until it is loaded. */
export function useBankText(): BankText {
  return bankText ?? use(loadBankText());
}

type BankText = typeof import('./bank-text');

let bankText: BankText | undefined;
let bankTextPromise: Promise<BankText> | undefined;

export function loadBankText(): Promise<BankText> {
  // Metro evaluates each export on first access. Copying them does that now, instead of during a tap.
  return (bankTextPromise ??= import('./bank-text').then((loaded) => (bankText = { ...loaded })));
}

export function getBankText(): BankText {
  if (!bankText) throw new Error('getBankText was called outside a BankTextBoundary');
  return bankText;
}

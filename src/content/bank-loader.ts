type BankText = typeof import('./bank-text');

let bankText: BankText | undefined;
let bankTextPromise: Promise<BankText> | undefined;

export function loadBankText(): Promise<BankText> {
  return (bankTextPromise ??= import('./bank-text').then((loaded) => (bankText = loaded)));
}

export function getBankText(): BankText {
  if (!bankText) throw new Error('getBankText was called outside a BankTextBoundary');
  return bankText;
}

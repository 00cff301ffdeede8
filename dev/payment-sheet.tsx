import { createRef, useImperativeHandle, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { getProductName } from '@/content/titles';
import type { Product } from '@/rules/products';
import { getFakePrice, type PaymentOutcome } from './fake-billing';

interface PaymentRequest {
  product: Product;
  resolve: (outcome: PaymentOutcome) => void;
}

const OTHER_OUTCOMES: [PaymentOutcome, string][] = [
  ['slow', '3秒後に承認'],
  ['pending', '支払い待ちにする'],
  ['askToBuy', '承認と購入のリクエスト'],
  ['unverified', '未確認のまま承認'],
  ['declined', '決済を拒否'],
];

const sheetRef = createRef<{ openRequest: (request: PaymentRequest) => void }>();

export function showPaymentSheet(product: Product): Promise<PaymentOutcome> {
  return new Promise((resolve) => sheetRef.current?.openRequest({ product, resolve }));
}

/** Stands in for the store's payment sheet and lets the tester choose the outcome. */
export function PaymentSheet() {
  const [request, setRequest] = useState<PaymentRequest | null>(null);
  useImperativeHandle(sheetRef, () => ({ openRequest: setRequest }), []);
  if (!request) return null;

  const finishPayment = (outcome: PaymentOutcome) => {
    request.resolve(outcome);
    setRequest(null);
  };

  return (
    <Dialog
      icon="flask"
      tone="caution"
      title="テスト購入"
      message={`${getProductName(request.product)} ${getFakePrice(request.product)}\n開発用の画面です。請求は発生しません。`}
      confirmLabel="承認する"
      onConfirm={() => finishPayment('approved')}
      onCancel={() => finishPayment('cancelled')}
    >
      {OTHER_OUTCOMES.map(([outcome, label]) => (
        <Button key={outcome} label={label} variant="plain" compact onPress={() => finishPayment(outcome)} />
      ))}
    </Dialog>
  );
}

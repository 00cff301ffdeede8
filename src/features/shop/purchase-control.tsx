import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { SHOP_TEXT } from '@/constants/strings/shop';
import { getProductName } from '@/content/titles';
import { useAppSelector } from '@/hooks/use-store';
import { getOffer } from '@/rules/entitlements';
import type { Product } from '@/rules/products';
import type { Listing } from '@/services/billing';
import { selectPurchases, selectStoreOperation } from '@/store/selectors';

export interface OfferProps {
  /** Undefined until the store has answered. */
  listings: Listing[] | undefined;
  onBuy: (product: Product) => void;
}

interface PurchaseControlProps extends OfferProps {
  product: Product;
  onGradient?: boolean;
  /** The product's description. */
  children: ReactNode;
}

/** A product's description, its warnings, its price, and its button or state. */
export function PurchaseControl({ product, listings, onBuy, onGradient, children }: PurchaseControlProps) {
  const { state, warnings } = getOffer(product, useAppSelector(selectPurchases));
  const operation = useAppSelector(selectStoreOperation);
  const isBuying = operation?.kind === 'purchase' && operation.productId === product.id;
  const price = listings?.find(({ productId }) => productId === product.id)?.price;
  const plainPriceColor = price && state !== 'owned' ? 'ink' : 'inkMuted';
  return (
    <Column testID={product.id} gap={8}>
      {children}
      {!isBuying && warnings.map((warning) => <Notice key={warning} message={SHOP_TEXT.warnings[warning]} />)}
      <Row wrap spread>
        <AppText variant={onGradient ? 'title' : 'heading'} color={onGradient ? 'onAction' : plainPriceColor}>
          {price ?? SHOP_TEXT.noPrice}
        </AppText>
        {state === 'owned' && <Badge icon="checkmark-circle" tone="right" large label={SHOP_TEXT.owned} />}
        {state === 'pending' && <Badge icon="time" tone="caution" large label={SHOP_TEXT.pending} />}
        {state === 'available' && (
          <Button
            label={SHOP_TEXT.buy}
            aria-label={SHOP_TEXT.formatBuy(getProductName(product))}
            icon="bag-handle"
            variant={onGradient ? 'onGradient' : 'primary'}
            compact
            busy={isBuying}
            disabled={operation !== null || !price}
            onPress={() => onBuy(product)}
          />
        )}
      </Row>
    </Column>
  );
}

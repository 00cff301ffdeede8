import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconSquare, type IconName } from '@/components/ui/icon';
import { IconLine } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { SHOP_TEXT } from '@/constants/strings/shop';
import { useAppSelector } from '@/hooks/use-store';
import { getOwnership, type Product } from '@/rules/products';
import { selectUnlockedScopes } from '@/store/selectors';
import { describeScope, getProductName } from './product-text';

const ICONS: Record<Product['kind'], IconName> = {
  complete: 'diamond',
  q_all: 'create',
  q_subject: 'create',
  k_all: 'book',
  k_subject: 'book',
};

interface ProductCardProps {
  product: Product;
  /** Undefined until the store lists the product. */
  price?: string;
  isBuying: boolean;
  isBlocked: boolean;
  onBuy: () => void;
}

export function ProductCard({ product, price, isBuying, isBlocked, onBuy }: ProductCardProps) {
  const ownership = getOwnership(product, useAppSelector(selectUnlockedScopes));
  const { entitlements, pendingPurchases } = useAppSelector((state) => state.purchases);
  const isOwned = ownership === 'owned';
  const isPending = !isOwned && pendingPurchases.some(({ productId }) => productId === product.id);
  const isUnverified =
    !isBuying && entitlements.some(({ productId, verified }) => productId === product.id && !verified);
  const name = getProductName(product);
  return (
    <Card testID={product.id}>
      <Row gap={12}>
        <IconSquare name={ICONS[product.kind]} tone={product.subjectId ?? 'accent'} />
        <AppText role="heading" variant="heading">
          {name}
        </AppText>
      </Row>
      <Column gap={4}>
        {describeScope(product).map((line) => (
          <IconLine key={line} icon="checkmark" tone="right" message={line} />
        ))}
        {ownership === 'partial' && (
          <IconLine icon="alert-circle" tone="caution" message={SHOP_TEXT.partialHint} />
        )}
        {isPending && <IconLine icon="time" tone="caution" message={SHOP_TEXT.pendingHint} />}
        {isUnverified && <IconLine icon="sync" tone="caution" message={SHOP_TEXT.unverifiedHint} />}
      </Column>
      <Row wrap spread>
        <AppText variant="title" color={price && !isOwned ? 'ink' : 'inkMuted'}>
          {price ?? SHOP_TEXT.noPrice}
        </AppText>
        {isOwned && <Badge icon="checkmark-circle" tone="right" large label={SHOP_TEXT.owned} />}
        {isPending && <Badge icon="time" tone="caution" large label={SHOP_TEXT.pending} />}
        {!isOwned && !isPending && (
          <Button
            label={SHOP_TEXT.buy}
            aria-label={SHOP_TEXT.formatBuy(name)}
            icon="bag-handle"
            compact
            busy={isBuying}
            disabled={isBlocked || !price}
            onPress={onBuy}
          />
        )}
      </Row>
    </Card>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { Fragment, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { HeroCard } from '@/components/ui/gradient-card';
import { Notice } from '@/components/ui/notice';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SHOP_TEXT } from '@/constants/strings/shop';
import { useRestorePurchases } from '@/hooks/use-restore-purchases';
import { useAppDispatch } from '@/hooks/use-store';
import { sortBy } from '@/rules/collections';
import { PRODUCTS } from '@/rules/products';
import { toastShown } from '@/store/device-slice';
import { buyProduct } from '@/store/purchase-thunks';
import { ProductCard } from './product-card';
import { useListings } from './use-listings';

/** Leads with the products that unlock `scope`, the smallest first. */
function groupProducts(scope: string | undefined) {
  const suggested = PRODUCTS.filter(({ unlocks }) => unlocks.some((unlocked) => unlocked === scope));
  const others = PRODUCTS.filter((product) => !suggested.includes(product));
  return [
    { title: SHOP_TEXT.suggested, products: sortBy(suggested, ({ unlocks }) => unlocks.length) },
    { title: SHOP_TEXT.packs, products: others.filter(({ subjectId }) => !subjectId) },
    { title: SHOP_TEXT.singles, products: others.filter(({ subjectId }) => subjectId) },
  ].filter(({ products }) => products.length > 0);
}

export function StoreScreen() {
  const dispatch = useAppDispatch();
  const { scope } = useLocalSearchParams<{ scope?: string }>();
  const { listings, failure, reloadListings } = useListings();
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const [buyingId, setBuyingId] = useState<string | null>(null);
  const isBlocked = buyingId !== null || isRestoring;

  const startPurchase = async (productId: string) => {
    setBuyingId(productId);
    const outcome = await dispatch(buyProduct(productId));
    setBuyingId(null);
    dispatch(toastShown(SHOP_TEXT.outcomes[outcome]));
  };

  return (
    <Screen
      footer={
        <Button
          label={SHOP_TEXT.restore}
          icon="refresh"
          variant="tinted"
          busy={isRestoring}
          disabled={isBlocked}
          onPress={restorePurchases}
        />
      }
    >
      <StackHeader
        title={SHOP_TEXT.title}
        trailing={!listings && !failure && <ActivityIndicator aria-label={SHOP_TEXT.loading} />}
      />
      <ScrollBody>
        <HeroCard
          icon="infinite"
          title={SHOP_TEXT.heroTitle}
          subtitle={SHOP_TEXT.heroSubtitle}
          facts={SHOP_TEXT.facts}
        />
        {failure && (
          <Notice icon="cloud-offline" message={SHOP_TEXT.outcomes[failure]}>
            <Button label={COMMON_TEXT.retry} variant="plain" compact onPress={reloadListings} />
          </Notice>
        )}
        {groupProducts(scope).map(({ title, products }) => (
          <Fragment key={title}>
            <SectionTitle>{title}</SectionTitle>
            {products.map((product) => (
              <ProductCard
                key={product.id}
                product={product}
                price={listings?.find(({ productId }) => productId === product.id)?.price}
                isBuying={buyingId === product.id}
                isBlocked={isBlocked}
                onBuy={() => startPurchase(product.id)}
              />
            ))}
          </Fragment>
        ))}
        <AppText variant="caption" color="inkMuted">
          {SHOP_TEXT.accountNotice}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

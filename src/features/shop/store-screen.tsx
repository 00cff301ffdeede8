import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { goBack, openSubject } from '@/components/ui/navigation';
import { IconLine, Notice } from '@/components/ui/notice';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SHOP_TEXT } from '@/constants/strings/shop';
import { useRestorePurchases } from '@/hooks/use-restore-purchases';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import type { Product } from '@/rules/products';
import { findSubjectId, SUBJECT_IDS } from '@/rules/subjects';
import { toastShown } from '@/store/device-slice';
import { buyProduct } from '@/store/purchase-thunks';
import { selectActiveSubjects, selectStoreOperation } from '@/store/selectors';
import { CompletePackCard, ProductPairCard } from './product-cards';
import { SamplesCard } from './samples-card';
import { useListings } from './use-listings';

/** Leads back to the locked content that opened the Store, or else to what `product` unlocks. */
function getNextStep({ kind, subjectId, unlocks }: Product, scope: string | undefined) {
  const { nextSteps } = SHOP_TEXT;
  if (unlocks.some((unlocked) => unlocked === scope)) return { label: nextSteps.back, onPress: goBack };
  if (kind === 'k_all' || kind === 'k_subject')
    return { label: nextSteps.knowledge, onPress: () => router.dismissTo('/knowledge') };
  if (subjectId) return { label: nextSteps.subject, onPress: () => openSubject(subjectId) };
  return { label: nextSteps.today, onPress: () => router.dismissTo('/') };
}

export function StoreScreen() {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { scope } = useLocalSearchParams<{ scope?: string }>();
  const { listings, failure, reloadListings } = useListings();
  const restorePurchases = useRestorePurchases();
  const operation = useAppSelector(selectStoreOperation);
  const [firstSubjectId] = useAppSelector(selectActiveSubjects);
  const [purchased, setPurchased] = useState<Product | null>(null);
  const suggestedId = findSubjectId(String(scope).split('.')[1]);

  const startPurchase = async (product: Product) => {
    const outcome = await dispatch(buyProduct(product.id));
    dispatch(toastShown(SHOP_TEXT.outcomes[outcome]));
    if (outcome === 'purchased') setPurchased(product);
  };
  const offerProps = { listings, onBuy: startPurchase };

  const footer = purchased ? (
    <Button icon="arrow-forward" {...getNextStep(purchased, scope)} />
  ) : (
    <Button
      label={SHOP_TEXT.restore}
      icon="refresh"
      variant="tinted"
      busy={operation?.kind === 'restore'}
      disabled={operation !== null}
      onPress={() => restorePurchases()}
    />
  );

  return (
    <Screen footer={footer}>
      <StackHeader
        title={SHOP_TEXT.title}
        trailing={
          !listings && !failure && <ActivityIndicator aria-label={SHOP_TEXT.loading} color={colors.accent} />
        }
      />
      <ScrollBody>
        {failure && (
          <Notice icon="cloud-offline" message={SHOP_TEXT.outcomes[failure]}>
            <Button label={COMMON_TEXT.retry} variant="plain" compact onPress={reloadListings} />
          </Notice>
        )}
        <CompletePackCard {...offerProps} />
        <IconLine icon="information-circle-outline" tone="neutral" message={SHOP_TEXT.contentNotice} />
        {suggestedId && <ProductPairCard subjectId={suggestedId} {...offerProps} />}
        <SamplesCard subjectId={suggestedId ?? firstSubjectId} />
        <ProductPairCard subjectId={null} {...offerProps} />
        <SectionTitle>{SHOP_TEXT.singles}</SectionTitle>
        {SUBJECT_IDS.filter((subjectId) => subjectId !== suggestedId).map((subjectId) => (
          <ProductPairCard key={subjectId} subjectId={subjectId} {...offerProps} />
        ))}
        <AppText variant="caption" color="inkMuted">
          {SHOP_TEXT.accountNotice}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

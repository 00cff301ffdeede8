import { Fragment } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { HeroCard } from '@/components/ui/gradient-card';
import { Icon, IconSquare, SUBJECT_ICONS } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SHOP_TEXT } from '@/constants/strings/shop';
import { getProductName } from '@/content/titles';
import { COMPLETE_PACK, PRODUCTS } from '@/rules/products';
import type { SubjectId } from '@/rules/subjects';
import { describeContents, describeSaving } from './product-contents';
import { PurchaseControl, type OfferProps } from './purchase-control';

export function CompletePackCard(offerProps: OfferProps) {
  const saving = describeSaving(COMPLETE_PACK, offerProps.listings);
  return (
    <HeroCard icon="diamond" title={getProductName(COMPLETE_PACK)} subtitle={SHOP_TEXT.completeSubtitle}>
      <PurchaseControl product={COMPLETE_PACK} onGradient {...offerProps}>
        <Column gap={2}>
          {describeContents(COMPLETE_PACK).map((line) => (
            <Row key={line}>
              <Icon name="checkmark" color="onAction" size={18} />
              <AppText variant="detail" color="onAction">
                {line}
              </AppText>
            </Row>
          ))}
        </Column>
        {saving && (
          <Row>
            <Badge icon="pricetag" large label={saving} />
          </Row>
        )}
      </PurchaseControl>
    </HeroCard>
  );
}

/** The questions and the knowledge of one subject, or of all four where `subjectId` is null. */
export function ProductPairCard({ subjectId, ...offerProps }: OfferProps & { subjectId: SubjectId | null }) {
  const products = PRODUCTS.filter((product) => product.subjectId === subjectId && product !== COMPLETE_PACK);
  return (
    <Card>
      <Row gap={12}>
        <IconSquare
          name={subjectId ? SUBJECT_ICONS[subjectId] : 'albums'}
          tone={subjectId ?? 'accent'}
          size={36}
        />
        <AppText role="heading" variant="heading">
          {subjectId ? COMMON_TEXT.subjects[subjectId] : SHOP_TEXT.packs}
        </AppText>
      </Row>
      {products.map((product) => {
        const saving = describeSaving(product, offerProps.listings);
        return (
          <Fragment key={product.id}>
            <Divider />
            <PurchaseControl product={product} {...offerProps}>
              <Column>
                <AppText bold>{getProductName(product)}</AppText>
                <AppText variant="caption" color="inkSoft">
                  {describeContents(product).join('\n')}
                </AppText>
                {saving && (
                  <AppText variant="caption" color="right" bold>
                    {saving}
                  </AppText>
                )}
              </Column>
            </PurchaseControl>
          </Fragment>
        );
      })}
    </Card>
  );
}

import { sumBy } from 'es-toolkit/math';
import { SHOP_TEXT } from '@/constants/strings/shop';
import { catalog } from '@/content/catalog';
import { PRODUCTS, type ContentKind, type Product } from '@/rules/products';
import type { SubjectId } from '@/rules/subjects';
import type { Listing } from '@/services/billing';

export function describeContents({ unlocks }: Product): string[] {
  const countUnlocked = (kind: ContentKind, entries: { subjectId: SubjectId }[]) =>
    entries.filter(({ subjectId }) => unlocks.includes(`${kind}.${subjectId}`)).length;
  const counts = {
    questions: countUnlocked('questions', catalog.questions),
    papers: countUnlocked('questions', catalog.papers),
    lessons: countUnlocked('knowledge', catalog.knowledge),
    terms: countUnlocked('knowledge', catalog.terms),
  };
  return (['questions', 'papers', 'lessons', 'terms'] as const)
    .filter((name) => counts[name] > 0)
    .map((name) => SHOP_TEXT.formatContents[name](counts[name]));
}

/** Says how much less `pack` costs than the single-subject products that it covers, if the store prices them all. */
export function describeSaving(pack: Product, listings: Listing[] = []): string | undefined {
  const findListing = ({ id }: Product) => listings.find(({ productId }) => productId === id);
  const singles = PRODUCTS.filter(({ subjectId, unlocks }) => subjectId && pack.unlocks.includes(unlocks[0]));
  const listing = findListing(pack);
  const saving = sumBy(singles, (single) => findListing(single)?.amount ?? NaN) - (listing?.amount ?? NaN);
  if (!listing || !(saving > 0)) return undefined;
  return SHOP_TEXT.formatSaving(
    new Intl.NumberFormat('ja-JP', { style: 'currency', currency: listing.currency })
      .format(saving)
      .normalize('NFKC'),
  );
}

import { COMMON_TEXT } from '@/constants/strings/common';
import { SHOP_TEXT } from '@/constants/strings/shop';
import { catalog } from '@/content/catalog';
import { CONTENT_KINDS, getScope, type Product } from '@/rules/products';

function getSubjectName({ subjectId }: Product): string {
  return subjectId ? COMMON_TEXT.subjects[subjectId] : SHOP_TEXT.allSubjects;
}

export function getProductName(product: Product): string {
  const { kind } = product;
  const isSingleSubject = kind === 'q_subject' || kind === 'k_subject';
  return isSingleSubject
    ? SHOP_TEXT.formatSubjectProduct(getSubjectName(product), kind === 'q_subject')
    : SHOP_TEXT.packNames[kind];
}

export function describeScope(product: Product): string[] {
  return CONTENT_KINDS.flatMap((kind) => {
    const count = catalog[kind].filter((entry) => product.unlocks.includes(getScope(entry))).length;
    return count > 0 ? [SHOP_TEXT.formatScope[kind](getSubjectName(product), count)] : [];
  });
}

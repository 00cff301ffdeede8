import { COMMON_TEXT } from '@/constants/strings/common';
import { SHOP_TEXT } from '@/constants/strings/shop';
import type { Paper, Problem } from '@/rules/content';
import type { Product } from '@/rules/products';
import type { Session } from '@/rules/user-data';
import { findPaperOf } from './catalog';

export function getPaperTitle({ subjectId, number }: Paper): string {
  return `${COMMON_TEXT.subjects[subjectId]} ${COMMON_TEXT.formatPaperNumber(number)}`;
}

/** `problem` is any problem of the session. */
export function getSessionTitle(
  { mode, source }: Pick<Session, 'mode' | 'source'>,
  problem: Problem | undefined,
): string {
  const paper = findPaperOf(problem);
  if (mode === 'paper' && paper) return getPaperTitle(paper);
  if (mode !== 'practice') return COMMON_TEXT.modes[mode];
  return problem?.kind === 'term' ? COMMON_TEXT.termDrill : COMMON_TEXT.sessionTitles[source];
}

export function getProductName({ kind, subjectId }: Product): string {
  if (kind !== 'q_subject' && kind !== 'k_subject') return SHOP_TEXT.packNames[kind];
  return SHOP_TEXT.formatSubjectProduct(
    subjectId ? COMMON_TEXT.subjects[subjectId] : '',
    kind === 'q_subject',
  );
}

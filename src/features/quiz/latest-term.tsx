import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useBankText } from '@/content/bank-loader';
import { findProblem } from '@/content/catalog';
import type { Attempt } from '@/rules/user-data';
import { UnsureChip } from './unsure-chip';

/** Keeps a correctly answered term in view after the drill has moved on. */
export function LatestTerm({ attempt }: { attempt: Attempt | undefined }) {
  const bankText = useBankText();
  const term = attempt?.correct ? findProblem(attempt.problemId) : undefined;
  const verdict =
    term?.kind === 'term' ? QUIZ_TEXT.term.formatCorrect(bankText.getRowTitle(term)) : undefined;
  useAnnouncement(verdict);
  if (!verdict) return null;
  return (
    <Row testID="latest-term" style={{ minHeight: MIN_TARGET_SIZE }}>
      <Column fill>
        <AppText variant="label" color="right">
          {verdict}
        </AppText>
      </Column>
      <UnsureChip />
    </Row>
  );
}

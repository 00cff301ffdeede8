import { FormulaDefinition, TermDefinition } from '@/components/content/glossary';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/link-row';
import { useCardWidth } from '@/components/ui/use-content-width';
import { SEARCH_TEXT } from '@/constants/strings/search';
import { useBankText } from '@/content/bank-loader';
import { useLessonLinks } from '@/hooks/use-entry-rows';
import type { DirectAnswer } from './find-results';

/** A matching term or formula, typeset. A locked one shows only its name. */
export function AnswerCard(answer: DirectAnswer) {
  const bankText = useBankText();
  const link = useLessonLinks()(answer.item);
  const width = useCardWidth();

  const renderAnswer = () => {
    const renderName = (name: string) => (
      <AppText variant="label">{SEARCH_TEXT.matchPrefixes[answer.kind] + name}</AppText>
    );
    if (answer.kind === 'term')
      return link.isLocked ? (
        renderName(bankText.getRowTitle(answer.term))
      ) : (
        <TermDefinition term={answer.term} width={width} showsAliases />
      );
    const formula = bankText.getTopicBody(answer.item.id).formulas[answer.formulaIndex];
    return link.isLocked ? renderName(formula.name) : <FormulaDefinition formula={formula} width={width} />;
  };

  return (
    <Card testID={`answer:${answer.kind}`} tone="accent" style={{ gap: 0, paddingTop: 12, paddingBottom: 0 }}>
      {renderAnswer()}
      <LinkRow label={answer.item.title} {...link} />
    </Card>
  );
}

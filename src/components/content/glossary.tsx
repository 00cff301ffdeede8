import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/stack';
import { KNOWLEDGE_TEXT } from '@/constants/strings/knowledge';
import { useBankText } from '@/content/bank-loader';
import type { Term } from '@/rules/content';
import { completeSentence } from '@/typesetting/blanks';
import type { ListedFormula } from '@/typesetting/bodies';
import { listSpans } from '@/typesetting/rich-text';
import { RecallText } from './recall-text';
import { RichTextView } from './rich-text-view';

interface GlossaryProps {
  width?: number;
  isConcealed?: boolean;
}

/** A term's sentence with its answer filled in. */
export function TermDefinition({
  term,
  showsAliases,
  isConcealed = false,
  width,
}: GlossaryProps & { term: Term; showsAliases?: boolean }) {
  const { stem, choices, aliases } = useBankText().getTermBody(term);
  return (
    <Column>
      <RecallText
        text={completeSentence(stem, listSpans(choices[term.keys[0]]))}
        variant="detail"
        width={width}
        isConcealed={isConcealed}
      />
      {showsAliases && !isConcealed && aliases.length > 0 && (
        <AppText variant="caption" color="inkMuted">
          {KNOWLEDGE_TEXT.formatAliases(aliases)}
        </AppText>
      )}
    </Column>
  );
}

export function FormulaDefinition({
  formula,
  isConcealed = false,
  width,
}: GlossaryProps & { formula: ListedFormula }) {
  return (
    <Column gap={6}>
      <AppText variant="label">{formula.name}</AppText>
      <RecallText text={formula.equation} width={width} isConcealed={isConcealed} />
      <RichTextView text={formula.note} variant="detail" width={width} />
    </Column>
  );
}

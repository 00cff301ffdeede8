import { BlankStateContext, type BlankState } from '@/components/content/blank-view';
import { TermDefinition } from '@/components/content/glossary';
import { RichTextView } from '@/components/content/rich-text-view';
import { CitationText } from '@/components/content/study-aids';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Column } from '@/components/ui/stack';
import { useCardWidth } from '@/components/ui/use-content-width';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useBankText } from '@/content/bank-loader';
import { findProblem, getFieldName } from '@/content/catalog';
import { useAppSelector } from '@/hooks/use-store';
import type { Term } from '@/rules/content';
import { isUsable } from '@/rules/products';
import { selectUnlockedScopes } from '@/store/selectors';
import { fillBlanks } from '@/typesetting/blanks';
import { listSpans } from '@/typesetting/rich-text';
import { ChoiceList } from './choice-list';
import { LessonLink } from './lesson-link';
import type { PageProps } from './page-props';

const EMPTY_BLANK = [{ text: QUIZ_TEXT.term.emptyBlank, style: 'blank' as const }];
const getOpenBlankState = (): BlankState => ({ appearance: 'current' });
const getGradedBlankState = (): BlankState => ({ appearance: 'right' });

function TermFeedback({ term, chosenIndex }: { term: Term; chosenIndex: number | null | undefined }) {
  const { note, definitionIds, citations } = useBankText().getTermBody(term);
  const scopes = useAppSelector(selectUnlockedScopes);
  const width = useCardWidth();
  const isWrongChoice = typeof chosenIndex === 'number' && chosenIndex !== term.keys[0];
  const chosenTerm = isWrongChoice ? findProblem(definitionIds[chosenIndex] ?? '') : undefined;
  return (
    <Card testID="explanation" style={{ gap: 8, paddingBottom: 4 }}>
      {note && <RichTextView text={note} variant="detail" width={width} />}
      {chosenTerm?.kind === 'term' && isUsable(chosenTerm, scopes) && (
        <Column>
          <AppText variant="label" color="wrong">
            {QUIZ_TEXT.term.chosenMeaning}
          </AppText>
          <TermDefinition term={chosenTerm} width={width} />
        </Column>
      )}
      {citations.map((citation) => (
        <CitationText key={citation.lawName} {...citation} />
      ))}
      <LessonLink itemId={term.topicId} prefix={QUIZ_TEXT.explanation.lessonPrefix} />
    </Card>
  );
}

export function TermPage({ problem: term, responses, isGraded, permutation, onRespond }: PageProps<Term>) {
  const { stem, choices } = useBankText().getTermBody(term);
  const width = useCardWidth();
  const [key] = term.keys;
  return (
    <ScrollBody resetKey={term} testID={`problem:${term.id}`}>
      <Card style={{ marginTop: 8, gap: 4 }}>
        <AppText variant="caption" color={term.subjectId} bold>
          {COMMON_TEXT.joinFacts(COMMON_TEXT.subjects[term.subjectId], getFieldName(term.fieldId))}
        </AppText>
        <BlankStateContext value={isGraded ? getGradedBlankState : getOpenBlankState}>
          <RichTextView
            text={fillBlanks(stem, [isGraded ? listSpans(choices[key]) : EMPTY_BLANK], false)}
            variant="stem"
            width={width}
          />
        </BlankStateContext>
      </Card>
      <ChoiceList
        choices={choices}
        permutation={permutation}
        chosenIndex={responses?.[0]}
        revealedKey={isGraded ? key : undefined}
        hidesOthers={isGraded}
        onRespond={onRespond}
      />
      {isGraded && <TermFeedback term={term} chosenIndex={responses?.[0]} />}
    </ScrollBody>
  );
}

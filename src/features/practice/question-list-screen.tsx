import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { EntryRow } from '@/components/content/entry-row';
import { FieldChips } from '@/components/content/field-chips';
import { SectionTitle } from '@/components/ui/card';
import { NotFoundScreen } from '@/components/ui/message-screen';
import { Screen, StackHeader } from '@/components/ui/screen';
import { VirtualList } from '@/components/ui/virtual-list';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PRACTICE_TEXT } from '@/constants/strings/practice';
import { getFieldName } from '@/content/catalog';
import { useProblemRows } from '@/hooks/use-entry-rows';
import { matchesSelection } from '@/rules/collections';
import type { Question } from '@/rules/content';
import { findSubjectId, type SubjectId } from '@/rules/subjects';
import { useSubjectSummary } from './use-subject-summary';

/** Lists questions under field titles. In a locked subject, the free ones come first under their own title. */
function listRows(questions: Question[], isLocked: boolean): (string | Question)[] {
  const trial = questions.filter(({ trialFree }) => isLocked && trialFree);
  const byField = questions
    .filter((question) => !trial.includes(question))
    .flatMap((question, index, all) =>
      question.fieldId === all[index - 1]?.fieldId ? [question] : [getFieldName(question.fieldId), question],
    );
  return trial.length > 0 ? [PRACTICE_TEXT.trialSection, ...trial, ...byField] : byField;
}

function QuestionList({ subjectId }: { subjectId: SubjectId }) {
  const { allQuestions, lockedCount } = useSubjectSummary(subjectId);
  const getProblemRow = useProblemRows('subject');
  const [fieldIds, setFieldIds] = useState<string[]>([]);
  return (
    <Screen>
      <StackHeader title={`${COMMON_TEXT.subjects[subjectId]} ${PRACTICE_TEXT.questionList}`} />
      <VirtualList
        data={listRows(
          allQuestions.filter(({ fieldId }) => matchesSelection(fieldIds, fieldId)),
          lockedCount > 0,
        )}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        ListHeaderComponent={
          <FieldChips subjectIds={[subjectId]} selection={fieldIds} onChange={setFieldIds} />
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionTitle>{item}</SectionTitle>
          ) : (
            <EntryRow {...getProblemRow(item)} />
          )
        }
      />
    </Screen>
  );
}

export function QuestionListScreen() {
  const subjectId = findSubjectId(useLocalSearchParams<{ subjectId: string }>().subjectId);
  return subjectId ? <QuestionList subjectId={subjectId} /> : <NotFoundScreen />;
}

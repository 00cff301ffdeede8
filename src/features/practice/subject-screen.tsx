import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { EntryRow } from '@/components/content/entry-row';
import { FieldChips } from '@/components/content/field-chips';
import { HeroCard } from '@/components/ui/gradient-card';
import { SUBJECT_ICONS } from '@/components/ui/icon';
import { NotFoundScreen } from '@/components/ui/message-screen';
import { openStore } from '@/components/ui/navigation';
import { Screen, StackHeader } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { VirtualList } from '@/components/ui/virtual-list';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PRACTICE_TEXT } from '@/constants/strings/practice';
import { getFieldName } from '@/content/catalog';
import { useQuestionRows } from '@/hooks/use-entry-rows';
import { matchesSelection } from '@/rules/collections';
import type { Question } from '@/rules/content';
import { SUBJECT_IDS, type SubjectId } from '@/rules/subjects';
import { SetupSheet } from './setup-sheet';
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

function SubjectQuestions({ subjectId }: { subjectId: SubjectId }) {
  const { allQuestions, usableQuestions, lockedCount, answeredCount, accuracyPercent } =
    useSubjectSummary(subjectId);
  const getQuestionRow = useQuestionRows('subject');
  const [fieldIds, setFieldIds] = useState<string[]>([]);
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const rows = listRows(
    allQuestions.filter(({ fieldId }) => matchesSelection(fieldIds, fieldId)),
    lockedCount > 0,
  );

  const header = (
    <Column gap={16}>
      <HeroCard
        gradient={subjectId}
        icon={SUBJECT_ICONS[subjectId]}
        title={COMMON_TEXT.subjects[subjectId]}
        subtitle={PRACTICE_TEXT.formatAvailability(usableQuestions.length, lockedCount)}
        facts={[
          PRACTICE_TEXT.formatAnswered(answeredCount, allQuestions.length),
          PRACTICE_TEXT.formatAccuracy(accuracyPercent),
        ]}
      />
      <FieldChips subjectIds={[subjectId]} selection={fieldIds} onChange={setFieldIds} />
    </Column>
  );

  const footer = (
    <Row wrap>
      {lockedCount > 0 && (
        <Button
          label={COMMON_TEXT.viewStore}
          variant="tinted"
          fill
          onPress={() => openStore(`questions.${subjectId}`)}
        />
      )}
      <Button label={PRACTICE_TEXT.practise} fill onPress={() => setIsSetupOpen(true)} />
    </Row>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={COMMON_TEXT.sources.subject} />
      <VirtualList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        ListHeaderComponent={header}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionTitle>{item}</SectionTitle>
          ) : (
            <EntryRow {...getQuestionRow(item)} />
          )
        }
      />
      {isSetupOpen && (
        <SetupSheet
          source="subject"
          initialSubjectIds={[subjectId]}
          initialFieldIds={fieldIds}
          onClose={() => setIsSetupOpen(false)}
        />
      )}
    </Screen>
  );
}

export function SubjectScreen() {
  const params = useLocalSearchParams<{ subjectId: string }>();
  const subjectId = SUBJECT_IDS.find((id) => id === params.subjectId);
  return subjectId ? <SubjectQuestions subjectId={subjectId} /> : <NotFoundScreen />;
}

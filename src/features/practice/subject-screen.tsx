import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { HeroCard } from '@/components/ui/gradient-card';
import { SUBJECT_ICONS } from '@/components/ui/icon';
import { LinkRow } from '@/components/ui/link-row';
import { NotFoundScreen } from '@/components/ui/message-screen';
import { openPapers, openStore } from '@/components/ui/navigation';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PRACTICE_TEXT } from '@/constants/strings/practice';
import { catalog } from '@/content/catalog';
import { findSubjectId, type SubjectId } from '@/rules/subjects';
import { FieldSection } from './field-section';
import { SetupSheet, type SetupPreset } from './setup-sheet';
import { useSubjectSummary } from './use-subject-summary';

function SubjectMap({ subjectId, openFieldId }: { subjectId: SubjectId; openFieldId?: string }) {
  const { allQuestions, usableQuestions, lockedCount, answeredCount, accuracyPercent } =
    useSubjectSummary(subjectId);
  const [preset, setPreset] = useState<SetupPreset | null>(null);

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
      <Button label={PRACTICE_TEXT.practise} fill onPress={() => setPreset({ subjectIds: [subjectId] })} />
    </Row>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={COMMON_TEXT.sources.subject} />
      <ScrollBody>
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
        <Row wrap spread style={{ marginVertical: -10, marginHorizontal: 4, rowGap: 0 }}>
          <LinkRow
            icon="list"
            label={PRACTICE_TEXT.questionList}
            onPress={() => router.navigate(`/questions/${subjectId}`)}
          />
          <LinkRow
            icon="stopwatch-outline"
            label={COMMON_TEXT.modes.paper}
            onPress={() => openPapers(subjectId)}
          />
        </Row>
        <Card style={{ gap: 0, paddingVertical: 4 }}>
          {catalog.fields
            .filter((field) => field.subjectId === subjectId)
            .map((field) => (
              <FieldSection
                key={field.id}
                field={field}
                isLocked={lockedCount > 0}
                isInitiallyOpen={field.id === openFieldId}
                onPractise={() => setPreset({ subjectIds: [subjectId], fieldIds: [field.id] })}
              />
            ))}
        </Card>
      </ScrollBody>
      {preset && <SetupSheet preset={preset} onClose={() => setPreset(null)} />}
    </Screen>
  );
}

export function SubjectScreen() {
  const params = useLocalSearchParams<{ subjectId: string; fieldId?: string }>();
  const subjectId = findSubjectId(params.subjectId);
  return subjectId ? (
    <SubjectMap key={params.fieldId} subjectId={subjectId} openFieldId={params.fieldId} />
  ) : (
    <NotFoundScreen />
  );
}

import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { HeroCard } from '@/components/ui/gradient-card';
import { SUBJECT_ICONS } from '@/components/ui/icon';
import { openStore } from '@/components/ui/navigation';
import { IconLine, Notice } from '@/components/ui/notice';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PRACTICE_TEXT } from '@/constants/strings/practice';
import { useStartSession } from '@/hooks/use-start-session';
import { useScreenSelector } from '@/hooks/use-store';
import { drawMockExam, MOCK_QUESTION_COUNT } from '@/rules/sampling';
import { PASS_MARK_PERCENT } from '@/rules/score';
import { SUBJECT_IDS } from '@/rules/subjects';
import { selectActiveSubjects, selectQuestionStates } from '@/store/selectors';
import { MockHistory } from './mock-history';
import { useSubjectSummary } from './use-subject-summary';

const TEXT = PRACTICE_TEXT.mock;

export function MockScreen() {
  const startSession = useStartSession();
  const states = useScreenSelector(selectQuestionStates);
  const [subjectId, setSubjectId] = useState(useScreenSelector(selectActiveSubjects)[0]);
  const { usableQuestions, lockedCount } = useSubjectSummary(subjectId);
  const subjectName = COMMON_TEXT.subjects[subjectId];
  const startMock = () =>
    startSession({
      mode: 'mock',
      source: 'subject',
      questions: drawMockExam(usableQuestions, states, Math.random),
    });

  return (
    <Screen footer={<Button label={COMMON_TEXT.start} onPress={startMock} />}>
      <StackHeader title={COMMON_TEXT.modes.mock} />
      <ScrollBody>
        <SegmentedControl
          title={COMMON_TEXT.subject}
          hideTitle
          values={SUBJECT_IDS}
          getLabel={(id) => COMMON_TEXT.subjects[id]}
          selected={subjectId}
          onChange={setSubjectId}
        />
        <HeroCard
          gradient={subjectId}
          icon={SUBJECT_ICONS[subjectId]}
          title={subjectName}
          subtitle={TEXT.subtitle}
          facts={[
            COMMON_TEXT.formatQuestionCount(MOCK_QUESTION_COUNT),
            TEXT.timeFact,
            PRACTICE_TEXT.formatPassMark(PASS_MARK_PERCENT),
          ]}
        />
        {lockedCount > 0 && (
          <Notice icon="lock-closed" message={TEXT.formatTrialNotice(subjectName, usableQuestions.length)}>
            <Button
              label={COMMON_TEXT.viewStore}
              variant="plain"
              compact
              onPress={() => openStore(`questions.${subjectId}`)}
            />
          </Notice>
        )}
        <Card title={TEXT.rulesTitle} icon="list">
          {TEXT.rules.map((rule) => (
            <IconLine key={rule} icon="checkmark-circle" tone="right" message={rule} />
          ))}
        </Card>
        <MockHistory key={subjectId} subjectId={subjectId} />
      </ScrollBody>
    </Screen>
  );
}

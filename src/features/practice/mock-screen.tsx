import { router, useLocalSearchParams } from 'expo-router';
import { SubjectControl } from '@/components/content/subject-control';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { HeroCard } from '@/components/ui/gradient-card';
import { SUBJECT_ICONS } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MenuCard } from '@/components/ui/menu-row';
import { openStore } from '@/components/ui/navigation';
import { IconLine, Notice } from '@/components/ui/notice';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { GUIDE_TEXT } from '@/constants/strings/guide';
import { MOCK_TEXT } from '@/constants/strings/mock';
import { useResumeRow } from '@/hooks/use-resume-row';
import { useStartSession } from '@/hooks/use-start-session';
import { useAppSelector } from '@/hooks/use-store';
import { PAPER_FORMATS, PAPER_POINTS } from '@/rules/papers';
import { drawMockExam, MOCK_QUESTION_COUNT } from '@/rules/sampling';
import { getPassingScore, PASSING_PERCENT } from '@/rules/score';
import { findSubjectId } from '@/rules/subjects';
import { selectActiveSubjects, selectReviewStates } from '@/store/selectors';
import { MockHistory } from './mock-history';
import { PaperList } from './paper-list';
import { useSubjectSummary } from './use-subject-summary';

const FORMATS = ['mock', 'paper'] as const;

export function MockScreen() {
  const params = useLocalSearchParams<{ subjectId?: string; format?: string }>();
  const startSession = useStartSession();
  const resumeRow = useResumeRow();
  const states = useAppSelector(selectReviewStates);
  const [defaultSubjectId] = useAppSelector(selectActiveSubjects);
  const subjectId = findSubjectId(params.subjectId) ?? defaultSubjectId;
  const format = FORMATS.find((value) => value === params.format) ?? FORMATS[0];
  const { usableQuestions, lockedCount } = useSubjectSummary(subjectId);
  const subjectName = COMMON_TEXT.subjects[subjectId];
  const startMock = () =>
    startSession({
      mode: 'mock',
      source: 'subject',
      problems: drawMockExam(usableQuestions, states, Math.random),
    });
  const facts = {
    mock: MOCK_TEXT.mock.listFacts(MOCK_QUESTION_COUNT, PASSING_PERCENT),
    paper: MOCK_TEXT.paper.listFacts(
      PAPER_FORMATS[subjectId].minutes,
      PAPER_POINTS,
      getPassingScore(PAPER_POINTS),
    ),
  };

  return (
    <Screen footer={format === 'mock' && <Button label={COMMON_TEXT.start} onPress={startMock} />}>
      <StackHeader
        title={COMMON_TEXT.modes.mock}
        trailing={
          <IconButton icon="help" label={GUIDE_TEXT.title} onPress={() => router.navigate('/guide')} />
        }
      />
      <ScrollBody>
        {resumeRow && <MenuCard {...resumeRow} />}
        <Column gap={8}>
          <SegmentedControl
            title={MOCK_TEXT.format}
            hideTitle
            values={FORMATS}
            getLabel={(value) => MOCK_TEXT[value].name}
            selected={format}
            onChange={(value) => router.setParams({ format: value })}
          />
          <SubjectControl selected={subjectId} onChange={(id) => router.setParams({ subjectId: id })} />
        </Column>
        <HeroCard
          gradient={subjectId}
          icon={SUBJECT_ICONS[subjectId]}
          title={subjectName}
          subtitle={MOCK_TEXT[format].subtitle}
          facts={facts[format]}
        />
        {lockedCount > 0 && (
          <Notice
            icon="lock-closed"
            message={MOCK_TEXT[format].formatTrialNotice(subjectName, usableQuestions.length)}
          >
            <Button
              label={COMMON_TEXT.viewStore}
              variant="plain"
              compact
              onPress={() => openStore(`questions.${subjectId}`)}
            />
          </Notice>
        )}
        {format === 'paper' ? (
          <PaperList subjectId={subjectId} isLocked={lockedCount > 0} />
        ) : (
          <>
            <Card title={MOCK_TEXT.rulesTitle} icon="list">
              {MOCK_TEXT.mock.rules.map((rule) => (
                <IconLine key={rule} icon="checkmark-circle" tone="right" message={rule} />
              ))}
            </Card>
            <MockHistory key={subjectId} subjectId={subjectId} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

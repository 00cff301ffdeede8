import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider, SectionTitle } from '@/components/ui/card';
import { MenuCard, MenuRow } from '@/components/ui/menu-row';
import { Screen, TabHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Row } from '@/components/ui/stack';
import { TileGrid } from '@/components/ui/tile-grid';
import { COMMON_TEXT } from '@/constants/strings/common';
import { GUIDE_TEXT } from '@/constants/strings/guide';
import { PRACTICE_TEXT } from '@/constants/strings/practice';
import { useResumeRow } from '@/hooks/use-resume-row';
import { useAppSelector } from '@/hooks/use-store';
import { listPool, type PoolSource } from '@/rules/practice-pools';
import { SUBJECT_IDS } from '@/rules/subjects';
import { selectActiveSubjects, selectIsGoalMet } from '@/store/selectors';
import {
  selectAvailableProblems,
  selectPlanPart,
  selectPoolContext,
  selectStudiedQuestions,
} from '@/store/study-selectors';
import { SetupSheet, type SetupPreset } from './setup-sheet';
import { SubjectCard } from './subject-card';

export function PracticeScreen() {
  const resumeRow = useResumeRow();
  const questions = useAppSelector(selectStudiedQuestions);
  const passages = useAppSelector((state) => selectAvailableProblems(state, 'passage'));
  const context = useAppSelector(selectPoolContext);
  const subjectIds = useAppSelector(selectActiveSubjects);
  const todayReviewCount = useAppSelector((state) =>
    selectIsGoalMet(state) ? 0 : selectPlanPart(state, 'question').reviews.length,
  );
  const [preset, setPreset] = useState<SetupPreset | null>(null);
  const dueCount = listPool('due', questions, context).length;

  const describeSource = (source: PoolSource, count?: number) => ({
    title: COMMON_TEXT.sources[source],
    value: COMMON_TEXT.formatQuestionCount(count ?? listPool(source, questions, context).length),
    onPress: () => setPreset({ source, subjectIds }),
  });
  const describeKind = (kind: 'passage' | 'term') => ({
    title: PRACTICE_TEXT.kindTitles[kind],
    hint: PRACTICE_TEXT.kindHints[kind],
    onPress: () => setPreset({ kind, subjectIds }),
  });

  return (
    <Screen isTab>
      <TabHeader title={COMMON_TEXT.tabs.practice} />
      <ScrollBody>
        {resumeRow && <MenuCard {...resumeRow} />}
        <Card style={styles.tiles}>
          <TileGrid
            tiles={[
              {
                icon: 'alarm',
                tone: 'accent',
                ...describeSource('due', Math.min(todayReviewCount, dueCount)),
              },
              { icon: 'close-circle', tone: 'wrong', ...describeSource('wrong') },
              { icon: 'locate', tone: 'caution', ...describeSource('weak') },
              {
                icon: 'stopwatch',
                tone: 'right',
                title: COMMON_TEXT.modes.mock,
                value: PRACTICE_TEXT.mockFormats,
                onPress: () => router.navigate('/mock'),
              },
            ]}
          />
        </Card>
        <Card style={styles.menu}>
          <MenuRow icon="document-text" tone="theory" {...describeKind('passage')} />
          <Divider />
          <MenuRow icon="flash" tone="caution" {...describeKind('term')} />
        </Card>
        <SectionTitle>{PRACTICE_TEXT.bySubject}</SectionTitle>
        <Row gap={12} wrap style={styles.subjects}>
          {SUBJECT_IDS.map((subjectId) => (
            <SubjectCard key={subjectId} subjectId={subjectId} />
          ))}
        </Row>
        <Card style={styles.menu}>
          <MenuRow icon="sparkles" tone="theory" {...describeSource('unanswered')} />
          <Divider />
          <MenuRow
            icon="bookmark"
            {...describeSource('bookmark', listPool('bookmark', [...questions, ...passages], context).length)}
          />
          <Divider />
          <MenuRow icon="alarm" {...describeSource('due', dueCount)} title={PRACTICE_TEXT.allDue} />
          <Divider />
          <MenuRow
            icon="list"
            tone="wrong"
            title={PRACTICE_TEXT.mistakes.title}
            onPress={() => router.navigate('/mistakes')}
          />
          <Divider />
          <MenuRow
            icon="school"
            tone="right"
            title={GUIDE_TEXT.title}
            onPress={() => router.navigate('/guide')}
          />
        </Card>
      </ScrollBody>
      {preset && <SetupSheet preset={preset} onClose={() => setPreset(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { paddingHorizontal: 8 },
  menu: { gap: 8, paddingVertical: 12 },
  subjects: { alignItems: 'stretch' },
});

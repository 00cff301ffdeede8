import { useState } from 'react';
import { EntryRow } from '@/components/content/entry-row';
import { SubjectChips } from '@/components/content/filter-chips';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, StackHeader } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/stack';
import { VirtualList } from '@/components/ui/virtual-list';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PRACTICE_TEXT } from '@/constants/strings/practice';
import { useProblemRows } from '@/hooks/use-entry-rows';
import { useStartSession } from '@/hooks/use-start-session';
import { useAppSelector } from '@/hooks/use-store';
import { matchesSelection } from '@/rules/collections';
import { PROBLEM_KINDS, type ProblemKind } from '@/rules/content';
import { listMistakes } from '@/rules/practice-pools';
import { SUBJECT_IDS } from '@/rules/subjects';
import { selectActiveSubjects, selectReviewStates } from '@/store/selectors';
import { selectAvailableProblems } from '@/store/study-selectors';

const TEXT = PRACTICE_TEXT.mistakes;

export function MistakesScreen() {
  const activeSubjects = useAppSelector(selectActiveSubjects);
  const states = useAppSelector(selectReviewStates);
  const getProblemRow = useProblemRows('wrong');
  const startSession = useStartSession();
  const [kind, setKind] = useState<ProblemKind>('question');
  const [subjectIds, setSubjectIds] = useState(
    activeSubjects.length === SUBJECT_IDS.length ? [] : activeSubjects,
  );
  const [includesRepeated, setIncludesRepeated] = useState(false);
  const available = useAppSelector((state) => selectAvailableProblems(state, kind));
  const problems = listMistakes(available, states, includesRepeated).filter(({ subjectId }) =>
    matchesSelection(subjectIds, subjectId),
  );

  const header = (
    <Column gap={4}>
      <SegmentedControl
        title={PRACTICE_TEXT.kind}
        hideTitle
        values={PROBLEM_KINDS}
        getLabel={(value) => COMMON_TEXT.problemKinds[value]}
        selected={kind}
        onChange={setKind}
      />
      <SubjectChips selection={subjectIds} onChange={setSubjectIds} />
      <Row>
        <Chip
          label={TEXT.includeRepeated}
          checked={includesRepeated}
          onPress={() => setIncludesRepeated(!includesRepeated)}
        />
      </Row>
    </Column>
  );
  const footer = problems.length > 0 && (
    <Button
      label={COMMON_TEXT.formatPractise(COMMON_TEXT.formatProblemCount(kind, problems.length))}
      icon="play"
      onPress={() => startSession({ mode: 'practice', source: 'wrong', problems })}
    />
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={COMMON_TEXT.sources.wrong} />
      <VirtualList
        data={problems}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            title={COMMON_TEXT.emptyPool}
            message={PRACTICE_TEXT.emptyCauses.wrong}
          />
        }
        renderItem={({ item }) => (
          <EntryRow
            {...getProblemRow(item)}
            excerpt={TEXT.formatWrongCount(states.get(item.id)?.wrongCount ?? 0)}
          />
        )}
      />
    </Screen>
  );
}

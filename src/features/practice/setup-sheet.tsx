import { useState } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FieldChips } from '@/components/content/field-chips';
import { DifficultyChips, SubjectChips } from '@/components/content/filter-chips';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PRACTICE_TEXT } from '@/constants/strings/practice';
import { useStartSession } from '@/hooks/use-start-session';
import { useAppSelector } from '@/hooks/use-store';
import { drawPracticeSet, filterPool, type PoolSource, type SessionSetup } from '@/rules/practice-pools';
import { SUBJECT_IDS, type SubjectId } from '@/rules/subjects';
import { selectPools } from '@/store/selectors';

const COUNTS = [10, 20, 50, Infinity];
const ORDERS = ['shuffled', 'fixed'] as const;

interface SetupSheetProps {
  source: PoolSource;
  initialSubjectIds: SubjectId[];
  initialFieldIds?: string[];
  onClose: () => void;
}

export function SetupSheet({ source, initialSubjectIds, initialFieldIds = [], onClose }: SetupSheetProps) {
  const startSession = useStartSession();
  const sourcePool = useAppSelector(selectPools)[source];
  const [setup, setSetup] = useState<SessionSetup>({
    subjectIds: initialSubjectIds.length === SUBJECT_IDS.length ? [] : initialSubjectIds,
    fieldIds: initialFieldIds,
    difficulties: [],
    paperless: false,
    count: COUNTS[0],
    order: 'shuffled',
  });
  const pool = filterPool(sourcePool, setup);
  const updateSetup = (changes: Partial<SessionSetup>) => setSetup({ ...setup, ...changes });

  const startPractice = () => {
    onClose();
    startSession({ mode: 'practice', source, questions: drawPracticeSet(pool, setup, Math.random) });
  };

  const footer = (
    <>
      <AppText variant="label" centered>
        {pool.length > 0
          ? PRACTICE_TEXT.formatPoolSize(pool.length, Math.min(pool.length, setup.count))
          : COMMON_TEXT.emptyPool}
      </AppText>
      {pool.length === 0 && (
        <AppText variant="caption" color="inkMuted" centered>
          {sourcePool.length > 0 ? PRACTICE_TEXT.filteredOutHint : PRACTICE_TEXT.emptyHints[source]}
        </AppText>
      )}
      <Button label={COMMON_TEXT.start} disabled={pool.length === 0} onPress={startPractice} />
    </>
  );

  return (
    <Sheet title={COMMON_TEXT.sources[source]} footer={footer} onClose={onClose}>
      <SegmentedControl
        title={PRACTICE_TEXT.count}
        values={COUNTS}
        getLabel={(count) =>
          count === Infinity ? PRACTICE_TEXT.allQuestions : COMMON_TEXT.formatQuestionCount(count)
        }
        selected={setup.count}
        onChange={(count) => updateSetup({ count })}
      />
      <SegmentedControl
        title={PRACTICE_TEXT.order}
        values={ORDERS}
        getLabel={(order) => PRACTICE_TEXT.orders[order]}
        selected={setup.order}
        onChange={(order) => updateSetup({ order })}
      />
      <SubjectChips
        title={PRACTICE_TEXT.subjectFilter}
        selection={setup.subjectIds}
        onChange={(subjectIds) => updateSetup({ subjectIds, fieldIds: [] })}
      />
      {setup.subjectIds.length === 1 && (
        <FieldChips
          subjectIds={setup.subjectIds}
          selection={setup.fieldIds}
          onChange={(fieldIds) => updateSetup({ fieldIds })}
        />
      )}
      <DifficultyChips
        selection={setup.difficulties}
        onChange={(difficulties) => updateSetup({ difficulties })}
      />
      <Row>
        <Chip
          label={PRACTICE_TEXT.paperless}
          checked={setup.paperless}
          onPress={() => updateSetup({ paperless: !setup.paperless })}
        />
        <AppText variant="caption" color="inkMuted">
          {PRACTICE_TEXT.paperlessHint}
        </AppText>
      </Row>
    </Sheet>
  );
}

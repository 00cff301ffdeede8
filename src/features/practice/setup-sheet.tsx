import { router } from 'expo-router';
import { useState } from 'react';
import { FieldChips } from '@/components/content/field-chips';
import { DifficultyChips, SubjectChips } from '@/components/content/filter-chips';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { LinkRow } from '@/components/ui/link-row';
import { MenuRow } from '@/components/ui/menu-row';
import { openStore } from '@/components/ui/navigation';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { SwitchIndicator } from '@/components/ui/switch-indicator';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PRACTICE_TEXT } from '@/constants/strings/practice';
import { useSettings } from '@/hooks/use-settings';
import { useAppSelector } from '@/hooks/use-store';
import { PROBLEM_KINDS, type ProblemKind } from '@/rules/content';
import { drawPracticeSet, type PoolSource, type SessionSetup } from '@/rules/practice-pools';
import { SUBJECT_IDS } from '@/rules/subjects';
import { selectReviewContext } from '@/store/selectors';
import { useSessionSheet } from './use-session-sheet';
import { useSetupPool } from './use-setup-pool';

const COUNTS: Record<ProblemKind, number[]> = {
  question: [10, 20, 50, Infinity],
  passage: [1, 3, 5, Infinity],
  term: [20, 50, 100, Infinity],
};
const KINDS_BY_SOURCE: Partial<Record<PoolSource, ProblemKind[]>> = {
  weak: ['question'],
  bookmark: ['question', 'passage'],
};
const SOURCES = ['subject', 'unanswered', 'due', 'wrong'] as const;
const ORDERS = ['shuffled', 'fixed'] as const;

/** The sheet lets the learner choose the source if `kind` is preset, and the kind otherwise. */
export type SetupPreset = Partial<Pick<SessionSetup, 'kind' | 'source' | 'fieldIds'>> &
  Pick<SessionSetup, 'subjectIds'>;

function createSetup({
  kind = 'question',
  source = 'subject',
  subjectIds,
  fieldIds = [],
}: SetupPreset): SessionSetup {
  return {
    kind,
    source,
    subjectIds: subjectIds.length === SUBJECT_IDS.length ? [] : subjectIds,
    fieldIds,
    difficulties: [],
    count: COUNTS[kind][0],
    order: 'shuffled',
  };
}

export function SetupSheet({ preset, onClose }: { preset: SetupPreset; onClose: () => void }) {
  const context = useAppSelector(selectReviewContext);
  const [{ paperless }, updateSettings] = useSettings();
  const [setup, setSetup] = useState(createSetup(preset));
  const { sheetProps, closeAndRun, requestSession } = useSessionSheet(onClose);
  const { pool, emptyCause, lockedScope } = useSetupPool(setup, paperless);
  const { kind, source } = setup;
  const kinds = KINDS_BY_SOURCE[source] ?? PROBLEM_KINDS;
  const updateSetup = (changes: Partial<SessionSetup>) => setSetup({ ...setup, ...changes });
  const formatCount = (count: number) => COMMON_TEXT.formatProblemCount(kind, count);

  const startPractice = () =>
    requestSession({
      mode: 'practice',
      source,
      problems: drawPracticeSet(pool, setup, context, Math.random),
    });

  const footer = (
    <>
      <AppText variant="label" centered>
        {emptyCause
          ? COMMON_TEXT.emptyPool
          : PRACTICE_TEXT.formatPoolSize(
              formatCount(pool.length),
              formatCount(Math.min(pool.length, setup.count)),
            )}
      </AppText>
      {emptyCause && (
        <AppText variant="caption" color="inkMuted" centered>
          {PRACTICE_TEXT.emptyCauses[emptyCause]}
        </AppText>
      )}
      {lockedScope && (
        <Button
          label={COMMON_TEXT.viewStore}
          variant="tinted"
          compact
          onPress={() => closeAndRun(() => openStore(lockedScope))}
        />
      )}
      <Button label={COMMON_TEXT.start} disabled={pool.length === 0} onPress={startPractice} />
    </>
  );

  return (
    <Sheet
      title={preset.kind ? PRACTICE_TEXT.kindTitles[kind] : COMMON_TEXT.sources[source]}
      footer={footer}
      {...sheetProps}
    >
      {preset.source === 'wrong' && (
        <LinkRow
          icon="list"
          label={PRACTICE_TEXT.mistakes.open}
          onPress={() => closeAndRun(() => router.navigate('/mistakes'))}
        />
      )}
      {preset.kind ? (
        <SegmentedControl
          title={PRACTICE_TEXT.source}
          values={SOURCES}
          getLabel={(value) => PRACTICE_TEXT.sourceChoices[value]}
          selected={SOURCES.find((value) => value === source) ?? 'subject'}
          onChange={(value) => updateSetup({ source: value })}
        />
      ) : (
        kinds.length > 1 && (
          <SegmentedControl
            title={PRACTICE_TEXT.kind}
            values={kinds}
            getLabel={(value) => COMMON_TEXT.problemKinds[value]}
            selected={kind}
            onChange={(value) => updateSetup({ kind: value, count: COUNTS[value][0] })}
          />
        )
      )}
      <SegmentedControl
        title={PRACTICE_TEXT.count}
        values={COUNTS[kind]}
        getLabel={(count) => (count === Infinity ? PRACTICE_TEXT.allQuestions : formatCount(count))}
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
      {kind === 'question' && (
        <DifficultyChips
          selection={setup.difficulties}
          onChange={(difficulties) => updateSetup({ difficulties })}
        />
      )}
      {kind !== 'term' && (
        <MenuRow
          role="switch"
          aria-checked={paperless}
          icon="train"
          title={COMMON_TEXT.paperless}
          hint={PRACTICE_TEXT.paperlessHint}
          accessory={<SwitchIndicator isOn={paperless} />}
          onPress={() => updateSettings({ paperless: !paperless })}
        />
      )}
    </Sheet>
  );
}

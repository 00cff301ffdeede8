import { sumBy } from 'es-toolkit/math';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { listProblems } from '@/content/catalog';
import { useAppDispatch } from '@/hooks/use-store';
import { countResponses, getPolicy, listGradedIds, listSessionElectiveIds } from '@/rules/session';
import type { ActiveSession } from '@/rules/user-data';
import { problemOpened, sessionGraded } from '@/store/progress-slice';
import { ElectiveControl } from './elective-control';
import { Palette } from './palette';

const TEXT = QUIZ_TEXT.gradeDialog;

function GradeDialog({ session, onCancel }: { session: ActiveSession; onCancel: () => void }) {
  const dispatch = useAppDispatch();
  const problems = listProblems(listGradedIds(session));
  const missingCount = sumBy(
    problems,
    ({ id, keys }) => keys.length - countResponses(session.drafts[id]?.responses),
  );
  const flaggedCount = problems.filter(({ id }) => session.drafts[id]?.flagged).length;
  const formatMissing = getPolicy(session).followsExamRules
    ? TEXT.formatMissingBlanks
    : TEXT.formatMissingAnswers;
  const lines = [
    missingCount > 0 ? formatMissing(missingCount) : TEXT.complete,
    flaggedCount > 0 && TEXT.formatFlags(flaggedCount),
    session.electiveId === null && listSessionElectiveIds(session).length > 0 && QUIZ_TEXT.elective.notChosen,
  ];
  return (
    <Dialog
      icon={missingCount > 0 ? 'alert' : 'checkmark-done'}
      tone={missingCount > 0 ? 'caution' : 'accent'}
      title={TEXT.title}
      message={lines.filter(Boolean).join('\n')}
      confirmLabel={QUIZ_TEXT.finish}
      cancelLabel={COMMON_TEXT.back}
      onConfirm={() => dispatch(sessionGraded())}
      onCancel={onCancel}
    >
      <ElectiveControl />
    </Dialog>
  );
}

interface ExamFooterProps {
  session: ActiveSession;
  isPaletteOpen: boolean;
  onTogglePalette: () => void;
}

export function ExamFooter({ session, isPaletteOpen, onTogglePalette }: ExamFooterProps) {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { plan, currentIndex } = session;

  const openProblem = (index: number) => {
    if (isPaletteOpen) onTogglePalette();
    dispatch(problemOpened(index));
  };

  return (
    <>
      {isPaletteOpen && <Palette session={session} onSelect={openProblem} />}
      <Row>
        <Button
          label={QUIZ_TEXT.previous}
          variant="tinted"
          repeatable
          disabled={currentIndex === 0}
          onPress={() => openProblem(currentIndex - 1)}
        />
        <IconButton
          icon="grid-outline"
          label={QUIZ_TEXT.palette.title}
          checked={isPaletteOpen}
          onPress={onTogglePalette}
        />
        {isPaletteOpen || currentIndex === plan.problemIds.length - 1 ? (
          <Button label={QUIZ_TEXT.finish} fill onPress={() => setIsConfirming(true)} />
        ) : (
          <Button label={QUIZ_TEXT.next} fill repeatable onPress={() => openProblem(currentIndex + 1)} />
        )}
      </Row>
      {isConfirming && <GradeDialog session={session} onCancel={() => setIsConfirming(false)} />}
    </>
  );
}

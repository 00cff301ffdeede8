import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useAppDispatch } from '@/hooks/use-store';
import { countAnswered } from '@/rules/session';
import type { ActiveSession } from '@/rules/user-data';
import { mockMarked, questionOpened } from '@/store/progress-slice';
import { QuestionPalette } from './question-palette';

function describeAnswerSheet(session: ActiveSession, blankCount: number): string {
  const lines = [blankCount > 0 ? QUIZ_TEXT.formatBlankWarning(blankCount) : QUIZ_TEXT.markMock.complete];
  if (session.flaggedIds.length > 0) lines.push(QUIZ_TEXT.formatFlagWarning(session.flaggedIds.length));
  return lines.join('\n');
}

export function MockFooter({ session }: { session: ActiveSession }) {
  const dispatch = useAppDispatch();
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const { questionIds, currentIndex } = session;
  const blankCount = questionIds.length - countAnswered(session);

  const openQuestion = (index: number) => {
    setIsPaletteOpen(false);
    dispatch(questionOpened({ questionId: questionIds[index], now: Date.now() }));
  };

  return (
    <>
      {isPaletteOpen && <QuestionPalette session={session} onSelect={openQuestion} />}
      <Row>
        <Button
          label={QUIZ_TEXT.previous}

          variant="tinted"
          disabled={currentIndex === 0}
          onPress={() => openQuestion(currentIndex - 1)}
        />
        <IconButton
          icon="grid-outline"
          label={QUIZ_TEXT.palette.title}
          checked={isPaletteOpen}
          onPress={() => setIsPaletteOpen(!isPaletteOpen)}
        />
        {isPaletteOpen || currentIndex === questionIds.length - 1 ? (
          <Button label={QUIZ_TEXT.finish} fill onPress={() => setIsConfirming(true)} />
        ) : (
          <Button label={QUIZ_TEXT.next} fill onPress={() => openQuestion(currentIndex + 1)} />
        )}
      </Row>
      {isConfirming && (
        <Dialog
          icon={blankCount > 0 ? 'alert' : 'checkmark-done'}
          tone={blankCount > 0 ? 'caution' : 'accent'}
          title={QUIZ_TEXT.markMock.title}
          message={describeAnswerSheet(session, blankCount)}
          confirmLabel={QUIZ_TEXT.finish}
          cancelLabel={COMMON_TEXT.back}
          onConfirm={() => dispatch(mockMarked({ questionIds, now: Date.now() }))}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

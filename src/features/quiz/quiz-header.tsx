import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { HeaderBar } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { getSessionTitle } from '@/content/titles';
import type { Problem } from '@/rules/content';
import { countAnswered, hasDeferredFeedback, getTimeLimitMs, listGradedIds } from '@/rules/session';
import type { ActiveSession } from '@/rules/user-data';
import { BookmarkButton } from './bookmark-button';
import { Timer } from './timer';

interface QuizHeaderProps {
  session: ActiveSession;
  problem: Problem;
  isCalculatorOpen: boolean;
  onToggleCalculator: () => void;
  onExit: () => void;
}

export function QuizHeader({
  session,
  problem,
  isCalculatorOpen,
  onToggleCalculator,
  onExit,
}: QuizHeaderProps) {
  return (
    <>
      <HeaderBar>
        <Chip label={QUIZ_TEXT.end} onPress={onExit} />
        <Column fill>
          <AppText variant="caption" color="inkMuted" centered>
            {getSessionTitle(session, problem)}
          </AppText>
          <AppText testID="position" role="heading" variant="label" centered>
            {COMMON_TEXT.formatFraction(session.currentIndex + 1, session.plan.problemIds.length)}
          </AppText>
        </Column>
        {hasDeferredFeedback(session) ? (
          <Timer elapsedMs={session.elapsedMs} limitMs={getTimeLimitMs(session, problem.subjectId)} />
        ) : (
          problem.kind !== 'term' && <BookmarkButton problemId={problem.id} />
        )}
        {problem.kind !== 'term' && (
          <IconButton
            icon="calculator-outline"
            label={QUIZ_TEXT.calculator.title}
            checked={isCalculatorOpen}
            onPress={onToggleCalculator}
          />
        )}
      </HeaderBar>
      <ProgressBar fraction={countAnswered(session) / listGradedIds(session).length} height={3} />
    </>
  );
}

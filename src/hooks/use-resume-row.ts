import { openQuiz } from '@/components/ui/navigation';
import { COMMON_TEXT } from '@/constants/strings/common';
import { findProblem } from '@/content/catalog';
import { getSessionTitle } from '@/content/titles';
import { countAnswered, listGradedIds } from '@/rules/session';
import { selectActiveSession } from '@/store/selectors';
import { useAppSelector } from './use-store';

/** Returns the `MenuRow` props that resume the unfinished session, or null if there is none. */
export function useResumeRow() {
  const session = useAppSelector(selectActiveSession);
  if (!session) return null;
  const title = getSessionTitle(session, findProblem(session.plan.problemIds[0]));
  return {
    icon: 'play' as const,
    title: COMMON_TEXT.resume,
    hint: COMMON_TEXT.formatResume(title, countAnswered(session), listGradedIds(session).length),
    onPress: openQuiz,
  };
}

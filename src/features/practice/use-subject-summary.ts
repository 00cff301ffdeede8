import { listSubjectQuestions } from '@/content/catalog';
import { useAppSelector } from '@/hooks/use-store';
import { toPercent } from '@/rules/score';
import { getLastExemptYear } from '@/rules/settings';
import type { SubjectId } from '@/rules/subjects';
import { selectReviewContext, selectSettings, selectUnlockedScopes } from '@/store/selectors';
import { selectSubjectScores } from '@/store/study-selectors';

export function useSubjectSummary(subjectId: SubjectId) {
  const { states, today } = useAppSelector(selectReviewContext);
  const score = useAppSelector(selectSubjectScores)[subjectId];
  const settings = useAppSelector(selectSettings);
  const isUnlocked = useAppSelector(selectUnlockedScopes).has(`questions.${subjectId}`);
  const allQuestions = listSubjectQuestions(subjectId);
  const usableQuestions = isUnlocked ? allQuestions : allQuestions.filter(({ trialFree }) => trialFree);
  return {
    allQuestions,
    usableQuestions,
    lockedCount: allQuestions.length - usableQuestions.length,
    answeredCount: allQuestions.filter(({ id }) => states.has(id)).length,
    accuracyPercent: score.total > 0 ? toPercent(score) : null,
    lastExemptYear: getLastExemptYear(settings, subjectId, today),
  };
}

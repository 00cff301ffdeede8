import { catalog } from '@/content/catalog';
import { useScreenSelector } from '@/hooks/use-store';
import { toPercent } from '@/rules/score';
import { getLastExemptYear } from '@/rules/settings';
import type { SubjectId } from '@/rules/subjects';
import { selectSettings, selectStudyContext, selectSubjectScores } from '@/store/selectors';

export function useSubjectSummary(subjectId: SubjectId) {
  const { questions, states, today } = useScreenSelector(selectStudyContext);
  const score = useScreenSelector(selectSubjectScores)[subjectId];
  const settings = useScreenSelector(selectSettings);
  const allQuestions = catalog.questions.filter((question) => question.subjectId === subjectId);
  const usableQuestions = questions.filter((question) => question.subjectId === subjectId);
  return {
    allQuestions,
    usableQuestions,
    lockedCount: allQuestions.length - usableQuestions.length,
    answeredCount: allQuestions.filter(({ id }) => states[id]).length,
    accuracyPercent: score.totalCount > 0 ? toPercent(score) : null,
    lastExemptYear: getLastExemptYear(settings, subjectId, today),
  };
}

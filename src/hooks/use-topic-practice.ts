import { openStore } from '@/components/ui/navigation';
import { KNOWLEDGE_TEXT } from '@/constants/strings/knowledge';
import { catalog, listProblems, listTopicProblems } from '@/content/catalog';
import { shuffleItems } from '@/rules/collections';
import type { KnowledgeItem, Problem } from '@/rules/content';
import { getScope } from '@/rules/products';
import { selectAvailabilityTest, selectSealedIds } from '@/store/study-selectors';
import { useStartSession } from './use-start-session';
import { useAppSelector } from './use-store';

/** Returns a topic's problems, and the actions that practise them or else open the Store. */
export function useTopicPractice(item: KnowledgeItem) {
  const isAvailable = useAppSelector(selectAvailabilityTest);
  const sealedIds = useAppSelector(selectSealedIds);
  const startSession = useStartSession();
  const questions = listProblems(item.relatedQuestionIds);
  const terms = listTopicProblems(item.id).filter((problem) => problem.kind === 'term');

  const practiseProblems = (problems: Problem[]) =>
    problems.some(isAvailable)
      ? startSession({ mode: 'practice', source: 'knowledge', problems: problems.filter(isAvailable) })
      : openStore(getScope(problems[0]));

  const appearance = questions.some(isAvailable)
    ? ({ label: KNOWLEDGE_TEXT.practiseThese, icon: 'create' } as const)
    : ({ label: KNOWLEDGE_TEXT.unlockQuestions, icon: 'lock-closed', variant: 'tinted' } as const);
  return {
    questions,
    terms,
    passages: catalog.passages.filter(
      ({ id, relatedKnowledgeIds }) => relatedKnowledgeIds.includes(item.id) && !sealedIds.has(id),
    ),
    practiseButton: { ...appearance, onPress: () => practiseProblems(questions) },
    startTermDrill: () => practiseProblems(shuffleItems(terms, Math.random)),
  };
}

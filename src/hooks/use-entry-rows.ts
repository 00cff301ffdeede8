import { router } from 'expo-router';
import { openStore } from '@/components/ui/navigation';
import { COMMON_TEXT } from '@/constants/strings/common';
import { getBankText } from '@/content/bank-loader';
import { getFieldName } from '@/content/catalog';
import type { KnowledgeItem, Question } from '@/rules/content';
import { getScope, isUsable } from '@/rules/products';
import { getStatus } from '@/rules/review';
import type { SessionSource } from '@/rules/user-data';
import {
  selectBookmarkedIds,
  selectKnowledgeStates,
  selectQuestionStates,
  selectUnlockedScopes,
} from '@/store/selectors';
import { useStartSession } from './use-start-session';
import { useAppSelector, useScreenSelector } from './use-store';

/** Returns a function that gives a knowledge item's `EntryRow` props. A locked row opens the Store. */
export function useKnowledgeRows() {
  const scopes = useAppSelector(selectUnlockedScopes);
  const knowledgeStates = useAppSelector(selectKnowledgeStates);
  return (item: KnowledgeItem) => {
    const isLocked = !isUsable(item, scopes);
    return {
      subjectId: item.subjectId,
      title: item.title,
      caption: `${getFieldName(item.fieldId)}｜${COMMON_TEXT.knowledgeKinds[item.kind]}`,
      state: knowledgeStates[item.id]?.mastery ?? 'new',
      isLocked,
      onPress: () => (isLocked ? openStore(getScope(item)) : router.navigate(`/knowledge/${item.id}`)),
    };
  };
}

/** Returns a function that gives a question's `EntryRow` props. A usable row starts a one-question session. */
export function useQuestionRows(source: SessionSource) {
  const scopes = useAppSelector(selectUnlockedScopes);
  const states = useScreenSelector(selectQuestionStates);
  const bookmarkedIds = useScreenSelector(selectBookmarkedIds);
  const startSession = useStartSession();
  return (question: Question) => {
    const isLocked = !isUsable(question, scopes);
    return {
      subjectId: question.subjectId,
      title: getBankText().openings[question.id],
      caption: `${getFieldName(question.fieldId)}｜${COMMON_TEXT.difficulties[question.difficulty]}`,
      state: getStatus(states[question.id]),
      isLocked,
      isBookmarked: bookmarkedIds.has(question.id),
      onPress: () =>
        isLocked
          ? openStore(getScope(question))
          : startSession({ mode: 'practice', source, questions: [question] }),
    };
  };
}

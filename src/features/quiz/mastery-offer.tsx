import { uniq } from 'es-toolkit/array';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { KNOWLEDGE_TEXT } from '@/constants/strings/knowledge';
import { listKnowledgeItems, listTopicProblems } from '@/content/catalog';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { areAllQuestionsCorrect } from '@/rules/mastery';
import { isUsable } from '@/rules/products';
import { toastShown } from '@/store/device-slice';
import { masteryChanged } from '@/store/progress-slice';
import { selectKnowledgeStates, selectReviewStates, selectUnlockedScopes } from '@/store/selectors';
import type { Answer } from './use-recorded-session';

const TEXT = KNOWLEDGE_TEXT.masteryOffer;

/** Offers 習得済み for the session's topics whose questions are now all correct. */
export function MasteryOffer({ answers }: { answers: Answer[] }) {
  const dispatch = useAppDispatch();
  const states = useAppSelector(selectReviewStates);
  const knowledgeStates = useAppSelector(selectKnowledgeStates);
  const scopes = useAppSelector(selectUnlockedScopes);
  const topicIds = uniq(
    answers.filter(({ problem }) => problem.kind === 'question').map(({ problem }) => problem.topicId),
  );
  const items = listKnowledgeItems(topicIds).filter(
    (item) =>
      isUsable(item, scopes) &&
      knowledgeStates[item.id]?.mastery !== 'mastered' &&
      areAllQuestionsCorrect(listTopicProblems(item.id), states),
  );
  if (items.length === 0) return null;

  const acceptOffer = () => {
    dispatch(masteryChanged({ itemIds: items.map(({ id }) => id), mastery: 'mastered' }));
    dispatch(toastShown(TEXT.accepted));
  };
  return (
    <Card title={TEXT.title} icon="ribbon" tone="right">
      <AppText variant="detail">{items.map(({ title }) => title).join('\n')}</AppText>
      <Button label={TEXT.accept} compact onPress={acceptOffer} />
    </Card>
  );
}

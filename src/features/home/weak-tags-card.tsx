import { AppText } from '@/components/ui/app-text';
import { Card, Divider } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/link-row';
import { MenuRow } from '@/components/ui/menu-row';
import { Column } from '@/components/ui/stack';
import { HOME_TEXT } from '@/constants/strings/home';
import { findKnowledgeItem } from '@/content/catalog';
import { useLessonLinks } from '@/hooks/use-entry-rows';
import { useStartSession } from '@/hooks/use-start-session';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { planFocusedSession } from '@/rules/practice-pools';
import { findWeakestTopicId, type WeakTag } from '@/rules/weak-tags';
import { toastShown } from '@/store/device-slice';
import { selectReviewContext } from '@/store/selectors';
import { selectStudiedQuestions, selectWeakTags } from '@/store/study-selectors';

function WeakTagRow({ tag, percent }: WeakTag) {
  const dispatch = useAppDispatch();
  const startSession = useStartSession();
  const getLessonLink = useLessonLinks();
  const context = useAppSelector(selectReviewContext);
  const questions = useAppSelector(selectStudiedQuestions);
  const item = findKnowledgeItem(findWeakestTopicId(tag, questions, context.states) ?? '');

  const startFocusedSession = () => {
    const problems = planFocusedSession(tag, questions, context);
    if (problems.length > 0) startSession({ mode: 'practice', source: 'weak', problems });
    else dispatch(toastShown(HOME_TEXT.tagDoneToday));
  };

  return (
    <>
      <Divider />
      <Column>
        <MenuRow
          icon="barbell"
          tone="wrong"
          title={tag}
          hint={HOME_TEXT.formatTagAccuracy(percent)}
          onPress={startFocusedSession}
        />
        {item && <LinkRow label={HOME_TEXT.formatLessonLink(item.title)} {...getLessonLink(item)} />}
      </Column>
    </>
  );
}

export function WeakTagsCard() {
  const weakTags = useAppSelector(selectWeakTags);
  return (
    <Card title={HOME_TEXT.weakAreas} icon="locate">
      {weakTags.length === 0 && (
        <AppText variant="detail" color="inkSoft">
          {HOME_TEXT.noWeakAreas}
        </AppText>
      )}
      {weakTags.map((weakTag) => (
        <WeakTagRow key={weakTag.tag} {...weakTag} />
      ))}
    </Card>
  );
}

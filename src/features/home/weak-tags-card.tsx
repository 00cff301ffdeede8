import { AppText } from '@/components/ui/app-text';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { MenuRow } from '@/components/ui/menu-row';
import { Column, Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { HOME_TEXT } from '@/constants/strings/home';
import { findKnowledgeItem } from '@/content/catalog';
import { useKnowledgeRows } from '@/hooks/use-entry-rows';
import { useStartSession } from '@/hooks/use-start-session';
import { useAppDispatch, useScreenSelector } from '@/hooks/use-store';
import { planFocusedSession } from '@/rules/practice-pools';
import { findTopicToReread, type WeakTag } from '@/rules/weak-tags';
import { toastShown } from '@/store/device-slice';
import { selectStudyContext, selectWeakTags } from '@/store/selectors';

function WeakTagRow({ tag, percent }: WeakTag) {
  const dispatch = useAppDispatch();
  const startSession = useStartSession();
  const getKnowledgeRow = useKnowledgeRows();
  const context = useScreenSelector(selectStudyContext);
  const item = findKnowledgeItem(findTopicToReread(tag, context.questions, context.states) ?? '');
  const link = item && getKnowledgeRow(item);

  const startFocusedSession = () => {
    const questions = planFocusedSession(tag, context);
    if (questions.length > 0) startSession({ mode: 'practice', source: 'weak', questions });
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
        {link && (
          <Touchable onPress={link.onPress}>
            <Row>
              <Icon name={link.isLocked ? 'lock-closed' : 'book-outline'} color="accent" size={16} />
              <AppText variant="detail" color="accent">
                {HOME_TEXT.formatReread(link.title)}
              </AppText>
            </Row>
          </Touchable>
        )}
      </Column>
    </>
  );
}

export function WeakTagsCard() {
  const weakTags = useScreenSelector(selectWeakTags);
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

import { Fragment } from 'react';
import { FieldBadge } from '@/components/content/field-badge';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { PROGRESS_TEXT } from '@/constants/strings/progress';
import { catalog } from '@/content/catalog';
import { useLessonLinks } from '@/hooks/use-entry-rows';
import { useStartSession } from '@/hooks/use-start-session';
import { useAppSelector } from '@/hooks/use-store';
import { listCostlyTopics } from '@/rules/readiness';
import { selectReviewStates } from '@/store/selectors';
import { selectStudiedQuestions } from '@/store/study-selectors';

const TEXT = PROGRESS_TEXT.costlyTopics;

export function CostlyTopicsCard() {
  const questions = useAppSelector(selectStudiedQuestions);
  const items = listCostlyTopics(questions, catalog.knowledge, useAppSelector(selectReviewStates));
  const getLessonLink = useLessonLinks();
  const startSession = useStartSession();
  return (
    <Card title={TEXT.title} icon="trending-down">
      <AppText variant="caption" color="inkMuted">
        {items.length > 0 ? TEXT.method : TEXT.empty}
      </AppText>
      {items.map((item) => {
        const { isLocked, onPress } = getLessonLink(item);
        const problems = questions.filter(({ topicId }) => topicId === item.id);
        return (
          <Fragment key={item.id}>
            <Divider />
            <Column gap={6}>
              <Row>
                <FieldBadge entry={item} />
              </Row>
              <AppText bold>{item.title}</AppText>
              <Row wrap>
                <Button
                  label={TEXT.read}
                  icon={isLocked ? 'lock-closed' : 'book'}
                  variant="tinted"
                  compact
                  fill
                  onPress={onPress}
                />
                <Button
                  label={TEXT.practise}
                  icon="create"
                  variant="tinted"
                  compact
                  fill
                  onPress={() => startSession({ mode: 'practice', source: 'knowledge', problems })}
                />
              </Row>
            </Column>
          </Fragment>
        );
      })}
    </Card>
  );
}

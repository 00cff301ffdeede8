import { selectionAsync } from 'expo-haptics';
import { Activity, useDeferredValue } from 'react';
import { Chip } from '@/components/chip';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { listQuestions } from '@/content/catalog';
import { useAppDispatch } from '@/hooks/use-store';
import { findAttempt } from '@/rules/session';
import type { ActiveSession } from '@/rules/user-data';
import { choiceSelected, flagToggled } from '@/store/progress-slice';
import { BookmarkButton } from './bookmark-button';
import { QuestionPage } from './question-page';

/** Shows the current question. The next one renders hidden, at low priority, so that moving on only reveals it. */
export function QuestionPager({ session, onAnswer }: { session: ActiveSession; onAnswer: () => void }) {
  const dispatch = useAppDispatch();
  const { questionIds, currentIndex } = session;
  const settledIndex = useDeferredValue(currentIndex);
  const mountedIds = questionIds.filter((_, index) =>
    [currentIndex, settledIndex, settledIndex + 1].includes(index),
  );
  const isMock = session.mode === 'mock';

  const selectChoice = (questionId: string, chosenIndex: number | null) => {
    dispatch(choiceSelected({ questionId, chosenIndex, now: Date.now() }));
    onAnswer();
    void selectionAsync();
  };

  return listQuestions(mountedIds).map((question) => (
    <Activity key={question.id} mode={question.id === questionIds[currentIndex] ? 'visible' : 'hidden'}>
      <QuestionPage
        question={question}
        mode={isMock ? 'mock' : 'practice'}
        choiceOrder={session.choiceOrders[question.id]}
        chosenIndex={
          isMock ? session.draftChoices[question.id] : findAttempt(session, question.id)?.chosenIndex
        }
        onChoose={selectChoice}
      >
        {isMock && (
          <>
            <Chip
              icon="flag-outline"
              label={QUIZ_TEXT.flag}
              checked={session.flaggedIds.includes(question.id)}
              onPress={() => dispatch(flagToggled(question.id))}
            />
            <BookmarkButton questionId={question.id} />
          </>
        )}
      </QuestionPage>
    </Activity>
  ));
}

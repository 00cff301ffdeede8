import { selectionAsync } from 'expo-haptics';
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Column } from '@/components/ui/stack';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { listQuestions } from '@/content/catalog';
import { useAppDispatch } from '@/hooks/use-store';
import { findAttempt } from '@/rules/session';
import type { ActiveSession } from '@/rules/user-data';
import { choiceSelected, flagToggled } from '@/store/progress-slice';
import { BookmarkButton } from './bookmark-button';
import { Prerendered } from './prerendered';
import { QuestionPage } from './question-page';

/** Shows the current question. The next one is prerendered, and the previous one unmounts after the move. */
export function QuestionPager({ session, onAnswer }: { session: ActiveSession; onAnswer: () => void }) {
  const dispatch = useAppDispatch();
  const { questionIds, currentIndex } = session;
  const settledIndex = useDeferredValue(currentIndex);
  const mountedIds = questionIds.filter((_, index) =>
    [currentIndex, settledIndex, settledIndex + 1].includes(index),
  );
  const outgoingId = settledIndex === currentIndex ? null : questionIds[settledIndex];
  const isMock = session.mode === 'mock';

  const selectChoice = (questionId: string, chosenIndex: number | null) => {
    dispatch(choiceSelected({ questionId, chosenIndex, now: Date.now() }));
    onAnswer();
    void selectionAsync();
  };

  const pages = listQuestions(mountedIds).map((question) => (
    <Prerendered
      key={question.id}
      isVisible={question.id === questionIds[currentIndex]}
      style={question.id === outgoingId ? styles.outgoing : StyleSheet.absoluteFill}
    >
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
    </Prerendered>
  ));
  return <Column fill>{pages}</Column>;
}

const styles = StyleSheet.create({ outgoing: { display: 'none' } });

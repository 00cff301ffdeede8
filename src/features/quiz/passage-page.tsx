import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { ScrollBody, type ScrollBodyHandle } from '@/components/ui/scroll-body';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useBankText } from '@/content/bank-loader';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Passage } from '@/rules/content';
import { chooseForBlank } from '@/rules/passage-responses';
import { listFigureIds, speakRichText } from '@/typesetting/rich-text';
import { BlankTabs } from './blank-tabs';
import type { PageProps } from './page-props';
import { PassageChoices } from './passage-choices';
import { PassageFeedback } from './passage-feedback';
import { PassageHeading } from './passage-heading';
import { PassageText, type PassageBlank } from './passage-text';

const NO_RESPONSES = [null, null, null, null, null];
/** The share of the window that the dock and the footer below it may take. */
const DOCK_FRACTION = 0.5;
const FOOTER_HEIGHT = 73;

export function PassagePage({
  problem: passage,
  context,
  responses = NO_RESPONSES,
  isGraded,
  isCompact,
  onRespond,
  children,
}: PageProps<Passage>) {
  const styles = useStyles();
  const { stem, choices } = useBankText().getPassageBody(passage);
  const dockHeight = useWindowDimensions().height * DOCK_FRACTION - FOOTER_HEIGHT;
  const scrollRef = useRef<ScrollBodyHandle>(null);
  const [blankViews] = useState(() => passage.keys.map(() => new Set<View>()));
  // A selection made before grading does not carry over to the feedback.
  const [selection, setSelection] = useState<{ blankIndex: number; isGraded: boolean }>();
  const firstOpenIndex = responses.findIndex((response, index) =>
    isGraded ? response !== passage.keys[index] : response === null,
  );
  const currentIndex = selection?.isGraded === isGraded ? selection.blankIndex : Math.max(0, firstOpenIndex);
  const selectBlank = useLatestCallback((blankIndex: number) => setSelection({ blankIndex, isGraded }));

  useEffect(() => {
    if (selection) scrollRef.current?.revealAny([...blankViews[currentIndex]]);
  }, [selection, currentIndex, blankViews]);

  const fillCurrentBlank = useLatestCallback((choiceIndex: number) => {
    const next = chooseForBlank(responses, currentIndex, choiceIndex);
    onRespond?.(next.responses);
    selectBlank(next.nextBlankIndex);
  });

  const getAppearance = (index: number): PassageBlank['appearance'] => {
    if (isGraded) return responses[index] === passage.keys[index] ? 'right' : 'wrong';
    if (index === currentIndex) return 'current';
    return responses[index] === null ? 'empty' : 'filled';
  };

  const blanks = (isGraded ? passage.keys : responses).map((choiceIndex, index): PassageBlank => {
    const appearance = getAppearance(index);
    const verdict = appearance === 'right' || appearance === 'wrong' ? QUIZ_TEXT[appearance] : '';
    const choice = choiceIndex === null ? undefined : choices[choiceIndex];
    return {
      choice,
      appearance,
      isSelected: index === currentIndex,
      label: `${QUIZ_TEXT.passage.formatBlank(index + 1)} ${choice ? speakRichText(choice) : QUIZ_TEXT.palette.unanswered} ${verdict}`,
    };
  });

  return (
    <>
      <ScrollBody ref={scrollRef} testID={`problem:${passage.id}`}>
        <PassageHeading passage={passage} isExam={context === 'exam'}>
          {children}
        </PassageHeading>
        <PassageText text={stem} blanks={blanks} blankViews={blankViews} onSelect={selectBlank} />
      </ScrollBody>
      {!isCompact && (
        <View
          testID="dock"
          style={[styles.dock, isGraded ? { height: dockHeight } : { maxHeight: dockHeight }]}
        >
          <BlankTabs
            blanks={blanks}
            onSelect={selectBlank}
            responses={responses}
            figureIds={listFigureIds(stem)}
          />
          {isGraded ? (
            <PassageFeedback
              key={currentIndex}
              passage={passage}
              blankIndex={currentIndex}
              chosenIndex={responses[currentIndex]}
              offersUnsure={context === 'practice'}
            />
          ) : (
            <PassageChoices
              choices={choices}
              responses={responses}
              blankIndex={currentIndex}
              onChoose={fillCurrentBlank}
            />
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dock: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
}));

import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BlankStateContext, type BlankState } from '@/components/content/blank-view';
import { RichTextView } from '@/components/content/rich-text-view';
import { Card } from '@/components/ui/card';
import { ScrollBody, type ScrollBodyHandle } from '@/components/ui/scroll-body';
import { useCardWidth } from '@/components/ui/use-content-width';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useBankText } from '@/content/bank-loader';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Passage } from '@/rules/content';
import { chooseForBlank } from '@/rules/passage-responses';
import { fillBlanks } from '@/typesetting/blanks';
import { listFigureIds, listSpans, speakRichText } from '@/typesetting/rich-text';
import { BlankTabs } from './blank-tabs';
import type { PageProps } from './page-props';
import { PassageChoices } from './passage-choices';
import { PassageFeedback } from './passage-feedback';
import { PassageHeading } from './passage-heading';

const TEXT = QUIZ_TEXT.passage;
const NO_RESPONSES = [null, null, null, null, null];
const EMPTY_BLANK = [{ text: TEXT.emptyBlank }];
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
  const width = useCardWidth();
  const dockHeight = useWindowDimensions().height * DOCK_FRACTION - FOOTER_HEIGHT;
  const scrollRef = useRef<ScrollBodyHandle>(null);
  const blankViews = useRef(new Map<number, Set<View>>());
  // A selection made before grading does not carry over to the feedback.
  const [selection, setSelection] = useState<{ blankIndex: number; isGraded: boolean }>();
  const firstOpenIndex = responses.findIndex((response, index) =>
    isGraded ? response !== passage.keys[index] : response === null,
  );
  const currentIndex = selection?.isGraded === isGraded ? selection.blankIndex : Math.max(0, firstOpenIndex);
  const selectBlank = (blankIndex: number) => setSelection({ blankIndex, isGraded });

  useEffect(() => {
    if (selection) scrollRef.current?.revealAny([...(blankViews.current.get(currentIndex) ?? [])]);
  }, [selection, currentIndex]);

  const fillCurrentBlank = (choiceIndex: number) => {
    const next = chooseForBlank(responses, currentIndex, choiceIndex);
    onRespond?.(next.responses);
    selectBlank(next.nextBlankIndex);
  };

  const getAppearance = (index: number): BlankState['appearance'] => {
    if (isGraded) return responses[index] === passage.keys[index] ? 'right' : 'wrong';
    if (index === currentIndex) return 'current';
    return responses[index] === null ? 'empty' : 'filled';
  };

  const shownChoices = (isGraded ? passage.keys : responses).map((choiceIndex) =>
    choiceIndex === null ? undefined : choices[choiceIndex],
  );
  const blankStates = shownChoices.map((choice, index): BlankState => {
    const appearance = getAppearance(index);
    const verdict = appearance === 'right' || appearance === 'wrong' ? QUIZ_TEXT[appearance] : '';
    return {
      appearance,
      isSelected: index === currentIndex,
      label: `${TEXT.formatBlank(index + 1)} ${choice ? speakRichText(choice) : QUIZ_TEXT.palette.unanswered} ${verdict}`,
      onPress: () => selectBlank(index),
      ref: (view) => {
        const views = blankViews.current.get(index) ?? new Set<View>();
        if (view) blankViews.current.set(index, views.add(view));
        return () => void (view && views.delete(view));
      },
    };
  });
  const contents = shownChoices.map((choice, index) => {
    if (!choice) return EMPTY_BLANK;
    const prefix = QUIZ_TEXT.keyPrefixes[responses[index] === passage.keys[index] ? 'right' : 'wrong'];
    return isGraded ? [{ text: prefix, style: 'bold' as const }, ...listSpans(choice)] : listSpans(choice);
  });

  return (
    <>
      <ScrollBody ref={scrollRef} testID={`problem:${passage.id}`}>
        <PassageHeading passage={passage} isExam={context === 'exam'}>
          {children}
        </PassageHeading>
        <Card>
          <BlankStateContext value={(index) => blankStates[index]}>
            <RichTextView text={fillBlanks(stem, contents, true)} variant="stem" width={width} />
          </BlankStateContext>
        </Card>
      </ScrollBody>
      {!isCompact && (
        <View
          testID="dock"
          style={[styles.dock, isGraded ? { height: dockHeight } : { maxHeight: dockHeight }]}
        >
          <BlankTabs states={blankStates} responses={responses} figureIds={listFigureIds(stem)} />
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

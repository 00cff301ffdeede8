import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import type { View } from 'react-native';
import { BlankStateContext, type BlankState } from '@/components/content/blank-view';
import { RichTextView } from '@/components/content/rich-text-view';
import { Card } from '@/components/ui/card';
import { useCardWidth } from '@/components/ui/use-content-width';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { fillBlanks } from '@/typesetting/blanks';
import { listSpans, type Block, type RichText, type Span } from '@/typesetting/rich-text';

export interface PassageBlank extends Pick<BlankState, 'appearance' | 'isSelected' | 'label'> {
  /** The learner's choice, or the key once the passage is graded. */
  choice: RichText | undefined;
}

interface BlankHandlers {
  /** Collects the view of each copy of each blank. */
  blankViews: Set<View>[];
  /** Must keep its identity, because a block is compared only by its blanks. */
  onSelect: (blankIndex: number) => void;
}

function listContent({ choice, appearance }: PassageBlank): Span[] {
  if (!choice) return [{ text: QUIZ_TEXT.passage.emptyBlank }];
  const isGraded = appearance === 'right' || appearance === 'wrong';
  return isGraded
    ? [{ text: QUIZ_TEXT.keyPrefixes[appearance], style: 'bold' }, ...listSpans(choice)]
    : listSpans(choice);
}

/** Lays itself out again only when one of its own blanks changes. */
const PassageBlock = memo(
  function PassageBlock({
    block,
    blanks,
    blankViews,
    onSelect,
  }: BlankHandlers & { block: Block; blanks: PassageBlank[] }) {
    const width = useCardWidth();
    const getBlankState = (index: number): BlankState => ({
      ...blanks[index],
      onPress: () => onSelect(index),
      ref: (view) => {
        if (!view) return;
        blankViews[index].add(view);
        return () => void blankViews[index].delete(view);
      },
    });
    return (
      <BlankStateContext value={getBlankState}>
        <RichTextView
          text={fillBlanks([block], blanks.map(listContent), true)}
          variant="stem"
          width={width}
        />
      </BlankStateContext>
    );
  },
  (previous, { block, blanks }) =>
    previous.block === block &&
    listSpans([block]).every(
      ({ blankIndex }) =>
        blankIndex === undefined || isEqual(previous.blanks[blankIndex], blanks[blankIndex]),
    ),
);

export function PassageText({
  text,
  ...blockProps
}: BlankHandlers & { text: RichText; blanks: PassageBlank[] }) {
  return (
    <Card style={{ gap: 8 }}>
      {text.map((block, index) => (
        <PassageBlock key={index} block={block} {...blockProps} />
      ))}
    </Card>
  );
}

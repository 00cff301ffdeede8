import { useState, type ComponentProps } from 'react';
import { KNOWLEDGE_TEXT } from '@/constants/strings/knowledge';
import { toggleItem } from '@/rules/collections';
import { convertToRecallBlanks } from '@/typesetting/blanks';
import { BlankStateContext, type BlankState } from './blank-view';
import { RichTextView } from './rich-text-view';

type TextProps = ComponentProps<typeof RichTextView>;

function ConcealedText({ text, ...textProps }: TextProps) {
  const [revealedIndexes, setRevealedIndexes] = useState<number[]>([]);
  const getBlankState = (blankIndex: number): BlankState => {
    const isRevealed = revealedIndexes.includes(blankIndex);
    return {
      appearance: isRevealed ? 'filled' : 'concealed',
      label: isRevealed ? KNOWLEDGE_TEXT.recall.conceal : KNOWLEDGE_TEXT.recall.reveal,
      onPress: () => setRevealedIndexes(toggleItem(revealedIndexes, blankIndex)),
    };
  };
  return (
    <BlankStateContext value={getBlankState}>
      <RichTextView text={convertToRecallBlanks(text)} {...textProps} />
    </BlankStateContext>
  );
}

/** Text under the 赤シート: while `isConcealed`, each term, equation and table cell shows only once it is tapped. */
export function RecallText({ isConcealed, ...textProps }: TextProps & { isConcealed: boolean }) {
  return isConcealed ? <ConcealedText {...textProps} /> : <RichTextView {...textProps} />;
}

import { useState } from 'react';
import { SizedFigure } from '@/components/content/figure-view';
import { RichTextView } from '@/components/content/rich-text-view';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { useContentWidth } from '@/components/ui/use-content-width';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { useBankText } from '@/content/bank-loader';
import { useTheme } from '@/hooks/use-theme';
import type { Question } from '@/rules/content';

function StemSheet({ question, onClose }: { question: Question; onClose: () => void }) {
  const { stem, figureId } = useBankText().getQuestionBody(question);
  return (
    <Sheet
      title={QUIZ_TEXT.stem}
      footer={<Button label={QUIZ_TEXT.backToExplanation} variant="tinted" onPress={onClose} />}
      onClose={onClose}
    >
      <RichTextView text={stem} variant="stem" width={useContentWidth()} />
      {figureId && <SizedFigure figureId={figureId} />}
    </Sheet>
  );
}

/** Shows a question's stem and figure over its explanation. */
export function StemButton({ question }: { question: Question }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {useTheme().hasLargeText ? (
        <IconButton icon="document-text-outline" label={QUIZ_TEXT.showStem} onPress={() => setIsOpen(true)} />
      ) : (
        <Button
          label={QUIZ_TEXT.stem}
          aria-label={QUIZ_TEXT.showStem}
          variant="tinted"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <StemSheet question={question} onClose={() => setIsOpen(false)} />}
    </>
  );
}

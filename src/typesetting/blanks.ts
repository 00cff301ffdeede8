import { isFormula, speakSpans, type Block, type RichText, type Span, type TextSpan } from './rich-text';

function isLabel(span: Span): span is TextSpan & { style: 'blank' } {
  return !isFormula(span) && span.style === 'blank';
}

function mapParagraphs(text: RichText, convertSpans: (spans: Span[], block: Block) => Span[]): RichText {
  return text.map((block) => {
    const convert = (spans: Span[]) => convertSpans(spans, block);
    if (block.kind === 'table') return { ...block, rows: block.rows.map((row) => row.map(convert)) };
    return 'parts' in block
      ? { ...block, parts: block.parts.map(convert) }
      : { ...block, spans: convert(block.spans) };
  });
}

/** Turns the labels ア, イ and ウ of a question's stem into blanks. In its choices and reasons they stay labels. */
export function indexKanaBlanks(stem: RichText): RichText {
  return mapParagraphs(stem, (spans) =>
    spans.map((span) => (isLabel(span) ? { ...span, blankIndex: 'アイウ'.indexOf(span.text) } : span)),
  );
}

/** Puts `contents[blankIndex]` into every copy of each blank, after its label if `keepsLabels`. */
export function fillBlanks(text: RichText, contents: (Span[] | undefined)[], keepsLabels: boolean): RichText {
  return mapParagraphs(text, (spans) =>
    spans.flatMap((span) => {
      const { blankIndex } = span;
      const content = blankIndex === undefined ? undefined : contents[blankIndex];
      if (!content || isFormula(span)) return span;
      const filling = content.map((part) => ({ ...part, blankIndex }));
      return keepsLabels ? [{ ...span, text: `${span.text}\u00a0` }, ...filling] : filling;
    }),
  );
}

/** Returns a term's sentence with its answer in bold in place of the blank. */
export function completeSentence(sentence: RichText, answer: Span[]): RichText {
  const boldAnswer = answer.map((span): Span =>
    isFormula(span) ? span : { text: span.text, style: 'bold' },
  );
  return mapParagraphs(sentence, (spans) =>
    spans.flatMap((span) => (span.blankIndex === undefined ? span : boldAnswer)),
  );
}

/** Splits a choice of a question with blanks into what it puts in (ア), (イ) and (ウ). */
export function splitBlankAnswers(choice: RichText): Span[][] {
  const parts = choice.flatMap((block) =>
    block.kind === 'blankAnswers' ? block.parts : 'spans' in block ? [block.spans] : [],
  );
  return parts.map((spans) =>
    spans
      .filter((span) => !isLabel(span))
      .map((span, index) =>
        index === 0 && !isFormula(span) ? { ...span, text: span.text.trimStart() } : span,
      ),
  );
}

export function areSameSpans(first: Span[], second: Span[]): boolean {
  return speakSpans(first) === speakSpans(second);
}

/** Turns what a learner memorises into blanks: bold terms, displayed equations, and table cells outside the first row and column. */
export function convertToRecallBlanks(text: RichText): RichText {
  let blankCount = 0;
  const toBlank = (spans: Span[]) => {
    const blankIndex = blankCount++;
    return spans.map((span) => ({ ...span, blankIndex }));
  };
  return mapParagraphs(text, (spans, block) => {
    if (block.kind === 'equations') return toBlank(spans);
    if (block.kind === 'table')
      return block.rows.slice(1).some((row) => row.indexOf(spans) > 0) ? toBlank(spans) : spans;
    return spans.flatMap((span) => (!isFormula(span) && span.style === 'bold' ? toBlank([span]) : span));
  });
}

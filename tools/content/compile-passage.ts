import type { PassageBody } from '@/typesetting/bodies';
import { isFormula, listSpans, measureFormula, UNITS_PER_EM, type RichText } from '@/typesetting/rich-text';
import { listPassageChoices } from './choices';
import { listCitations } from './citations';
import { mapCollectingErrors, withLocation } from './content-error';
import { compileFigures } from './figure/compile-figure';
import type { PassageFile } from './sources';
import { compileText, type CompileContext } from './text/compile-text';
import { assertPlainText } from './text/font';
import { verifySource } from './verify-source';

/** The widest formula that fits the choice list of a 320 px phone at the default text size. */
const MAX_CHOICE_WIDTH_EM = 13;

function compileChoice(text: string, context: CompileContext): RichText {
  const choice = compileText(text, context);
  for (const { math } of listSpans(choice).filter(isFormula)) {
    const widthEm = measureFormula(math).width / UNITS_PER_EM;
    if (widthEm > MAX_CHOICE_WIDTH_EM)
      throw new Error(
        `"${text}" cannot wrap and is ${widthEm.toFixed(1)} em wide; the limit is ${MAX_CHOICE_WIDTH_EM} em`,
      );
  }
  return choice;
}

/** Lints, proves and typesets one passage. Throws one error that lists every failed part. */
export function compilePassage(passage: PassageFile, context: CompileContext): PassageBody {
  const choices = listPassageChoices(passage);
  const body = { choiceBlankIndexes: choices.map(({ blankIndex }) => blankIndex) } as PassageBody;
  verifySource(passage, [
    () => withLocation('title', () => assertPlainText(passage.title)),
    () => (body.stem = withLocation('text', () => compileText(passage.text, context))),
    () => (body.choices = mapCollectingErrors(choices, ({ text }) => compileChoice(text, context))),
    () => (body.reasons = mapCollectingErrors(choices, ({ why }) => compileText(why, context))),
    () => (body.figures = compileFigures(passage.figures, context)),
  ]);
  return { ...body, citations: listCitations(passage.basis) };
}

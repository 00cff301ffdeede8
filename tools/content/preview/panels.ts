import { PROBLEM_KINDS } from '@/rules/content';
import type { PassageBody, QuestionBody } from '@/typesetting/bodies';
import type { RichText } from '@/typesetting/rich-text';
import type { CompiledSource } from '../compile-source';

export const PANEL_KINDS = ['lesson', ...PROBLEM_KINDS] as const;

interface Panel {
  kind: (typeof PANEL_KINDS)[number];
  texts: RichText[];
}

function placeFigure(figureId: string | undefined): RichText {
  return figureId ? [{ kind: 'figure', figureId, spans: [] }] : [];
}

function listExplainedChoices({ choices, reasons }: QuestionBody | PassageBody): RichText[] {
  return choices.map((choice, index) => [...choice, ...reasons[index]]);
}

/** Lists the parts of a source file that are previewed side by side. */
export function listPanels({ kind, body }: CompiledSource): Panel[] {
  if (kind === 'passage') return [{ kind, texts: [body.stem, ...listExplainedChoices(body)] }];
  const lessonTexts = [
    body.overview,
    ...body.formulas.map(({ equation, note }) => [...equation, ...note]),
    body.pitfalls,
    ...Object.values(body.example),
    ...Object.values(body.mnemonic ?? {}),
  ];
  return [
    { kind: 'lesson', texts: lessonTexts },
    {
      kind: 'term',
      texts: Object.values(body.terms).map(({ stem, choices, note = [] }) => [
        ...stem,
        ...choices.flat(),
        ...note,
      ]),
    },
    ...Object.values(body.questions).map((question): Panel => ({
      kind: 'question',
      texts: [[...question.stem, ...placeFigure(question.figureId)], ...listExplainedChoices(question)],
    })),
  ];
}

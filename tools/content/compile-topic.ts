import type { Citation, QuestionBody, TopicBody } from '@/rules/content';
import type { GlyphTable } from '@/rules/rich-text';
import { mapCollectingErrors, throwIfAny, withLocation } from './content-error';
import { compileFigure } from './figure/compile-figure';
import { lintDepth } from './lint/depth';
import { lintQuestionWording } from './lint/question-wording';
import { lintReferences } from './lint/references';
import { proveExample, proveQuestion } from './proof/prove';
import { isCalculation, listChoices, type BasisSource, type QuestionSource } from './source-schema';
import { laws, qualifyId, type Topic } from './sources';
import { compileText } from './text/compile-text';
import { assertGlyphs } from './text/font';

export interface CompiledTopic {
  topic: Topic;
  body: TopicBody;
  glyphs: GlyphTable;
}

const LINT_RULES = [lintReferences, lintQuestionWording, lintDepth];

function listCitations(basis: BasisSource): Citation[] {
  return basis.map(({ law, article }) => ({ lawName: laws[law].name, article, edition: laws[law].edition }));
}

function compileQuestion(question: QuestionSource, topic: Topic, glyphs: GlyphTable): QuestionBody {
  if (isCalculation(question)) proveQuestion(question);
  const choices = listChoices(question);
  return {
    stem: compileText(question.stem, glyphs),
    figureId: question.figure && qualifyId(topic, question.figure),
    choices: mapCollectingErrors(choices, ({ text }) => compileText(text, glyphs)),
    reasons: mapCollectingErrors(choices, ({ why }) => compileText(why, glyphs)),
    citations: listCitations(question.basis),
  };
}

function compileItem(topic: Topic, glyphs: GlyphTable): Omit<TopicBody, 'questions' | 'figures'> {
  const { example, mnemonic } = topic;
  assertGlyphs(topic.title);
  withLocation('example', () => proveExample(example));
  return {
    overview: compileText(topic.overview, glyphs),
    figureId: topic.figure && qualifyId(topic, topic.figure),
    pitfalls: topic.pitfalls.map((pitfall) => compileText(pitfall, glyphs)),
    example: { problem: compileText(example.problem, glyphs), solution: compileText(example.solution, glyphs) },
    mnemonic: mnemonic && { phrase: compileText(mnemonic.phrase, glyphs), meaning: compileText(mnemonic.meaning, glyphs) },
    citations: listCitations(topic.basis),
  };
}

/** Lints, proves and typesets one topic. Throws one error that lists every failed part. */
export function compileTopic(topic: Topic): CompiledTopic {
  const glyphs: GlyphTable = {};
  const body = { questions: {}, figures: {} } as TopicBody;
  const tasks = [
    () => throwIfAny(LINT_RULES.flatMap((lint) => lint(topic))),
    () => withLocation(topic.id, () => Object.assign(body, compileItem(topic, glyphs))),
    ...topic.questions.map((question) => () => {
      body.questions[qualifyId(topic, question.id)] = withLocation(question.id, () => compileQuestion(question, topic, glyphs));
    }),
    ...Object.entries(topic.figures).map(([id, figure]) => () => {
      body.figures[qualifyId(topic, id)] = withLocation(`figure ${id}`, () => compileFigure(figure, glyphs));
    }),
  ];
  withLocation(topic.file, () => mapCollectingErrors(tasks, (runTask) => runTask()));
  return { topic, body, glyphs };
}

import type { Citation, QuestionBody, TopicBody } from '@/typesetting/bodies';
import type { GlyphTable } from '@/typesetting/rich-text';
import { mapCollectingErrors, withLocation } from './content-error';
import { compileFigure } from './figure/compile-figure';
import { listPlainTexts, type PlainText } from './plain-text';
import { listChoices, type BasisSource, type QuestionSource } from './source-schema';
import { laws, qualifyId, type Topic } from './sources';
import { compileText } from './text/compile-text';
import { assertGlyphs } from './text/font';
import { listVerificationTasks, runTopicTasks } from './verify-topic';

export interface CompiledTopic {
  topic: Topic;
  body: TopicBody;
  glyphs: GlyphTable;
  plainTexts: PlainText[];
}

function listCitations(basis: BasisSource): Citation[] {
  return [...new Set(basis.map(({ law }) => law))].map((law) => ({
    lawName: laws[law].name,
    articles: [...new Set(basis.filter((entry) => entry.law === law).map(({ article }) => article))],
    edition: laws[law].edition,
  }));
}

function compileQuestion(question: QuestionSource, topic: Topic, glyphs: GlyphTable): QuestionBody {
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
  return {
    overview: compileText(topic.overview, glyphs),
    figureId: topic.figure && qualifyId(topic, topic.figure),
    pitfalls: topic.pitfalls.flatMap((pitfall) => compileText(`- ${pitfall}`, glyphs)),
    example: {
      problem: compileText(example.problem, glyphs),
      solution: compileText(example.solution, glyphs),
    },
    mnemonic: mnemonic && {
      phrase: compileText(mnemonic.phrase, glyphs),
      meaning: compileText(mnemonic.meaning, glyphs),
    },
    citations: listCitations(topic.basis),
  };
}

/** Lints, proves and typesets one topic. Throws one error that lists every failed part. */
export function compileTopic(topic: Topic): CompiledTopic {
  const glyphs: GlyphTable = {};
  const body = { questions: {}, figures: {} } as TopicBody;
  const tasks = [
    ...listVerificationTasks(topic),
    () => withLocation(topic.id, () => Object.assign(body, compileItem(topic, glyphs))),
    ...topic.questions.map((question) => () => {
      body.questions[qualifyId(topic, question.id)] = withLocation(question.id, () =>
        compileQuestion(question, topic, glyphs),
      );
    }),
    ...Object.entries(topic.figures).map(([id, figure]) => () => {
      body.figures[qualifyId(topic, id)] = withLocation(`figure ${id}`, () => compileFigure(figure, glyphs));
    }),
  ];
  runTopicTasks(topic, tasks);
  return { topic, body, glyphs, plainTexts: listPlainTexts(topic) };
}

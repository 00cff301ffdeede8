import type { QuestionBody, TermBody, TopicBody } from '@/typesetting/bodies';
import { indexKanaBlanks } from '@/typesetting/blanks';
import { listChoices, listTermChoices } from './choices';
import { listCitations } from './citations';
import { mapCollectingErrors, withLocation } from './content-error';
import { compileFigures } from './figure/compile-figure';
import type { QuestionSource, TermSource } from './source-schema';
import { getTermId, qualifyId, type Topic } from './sources';
import { compileText, type CompileContext } from './text/compile-text';
import { assertPlainText } from './text/font';
import { verifySource } from './verify-source';

function compileQuestion(question: QuestionSource, topic: Topic, context: CompileContext): QuestionBody {
  const choices = listChoices(question);
  return {
    stem: indexKanaBlanks(compileText(question.stem, context)),
    figureId: question.figure && qualifyId(topic, question.figure),
    choices: mapCollectingErrors(choices, ({ text }) => compileText(text, context)),
    reasons: mapCollectingErrors(choices, ({ why }) => compileText(why, context)),
    citations: listCitations(question.basis),
  };
}

function compileTerm(term: TermSource, context: CompileContext): TermBody {
  term.aliases.forEach(assertPlainText);
  return {
    stem: compileText(term.sentence, context),
    choices: listTermChoices(term).map((choice) => compileText(choice, context)),
    aliases: term.aliases,
    note: term.note ? compileText(term.note, context) : undefined,
    citations: listCitations(term.basis),
    // Definitions are in other topics too, so the bundler links them.
    definitionIds: [],
  };
}

function compileItem(
  topic: Topic,
  context: CompileContext,
): Omit<TopicBody, 'questions' | 'terms' | 'figures'> {
  const { example, mnemonic } = topic;
  [topic.title, ...topic.formulas.map(({ name }) => name)].forEach(assertPlainText);
  return {
    overview: compileText(topic.overview, context),
    formulas: mapCollectingErrors(topic.formulas, ({ name, tex, note }) => ({
      name,
      equation: compileText(
        tex.replace(/^.+$/gm, (line) => `$$${line}$$`),
        context,
      ),
      note: compileText(note, context),
    })),
    pitfalls: topic.pitfalls.flatMap((pitfall) => compileText(`- ${pitfall}`, context)),
    example: {
      problem: compileText(example.problem, context),
      solution: compileText(example.solution, context),
    },
    mnemonic: mnemonic && {
      phrase: compileText(mnemonic.phrase, context),
      meaning: compileText(mnemonic.meaning, context),
    },
    citations: listCitations(topic.basis),
  };
}

/** Lints, proves and typesets one topic. Throws one error that lists every failed part. */
export function compileTopic(topic: Topic, context: CompileContext): TopicBody {
  const body = { questions: {}, terms: {} } as TopicBody;
  verifySource(topic, [
    () => withLocation(topic.id, () => Object.assign(body, compileItem(topic, context))),
    ...topic.questions.map((question) => () => {
      body.questions[qualifyId(topic, question.id)] = withLocation(question.id, () =>
        compileQuestion(question, topic, context),
      );
    }),
    ...topic.terms.map((term) => () => {
      body.terms[getTermId(topic, term)] = withLocation(`term ${term.id}`, () => compileTerm(term, context));
    }),
    () => (body.figures = compileFigures(topic.figures, context)),
  ]);
  return body;
}

import * as v from 'valibot';
import { CHOICE_COUNT, DIFFICULTIES, PASSAGE_BLANK_COUNT } from '@/rules/content';
import { figureSchema } from './figure/figure-schema';

const id = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected a kebab-case id'));
const nonEmptyString = v.pipe(v.string(), v.trim(), v.nonEmpty());
const text = v.union([nonEmptyString, v.pipe(v.number(), v.transform(String))]);
const given = v.optional(v.record(v.string(), v.number()), {});

const basis = v.optional(
  v.array(v.strictObject({ law: id, article: text, terms: v.pipe(v.array(text), v.nonEmpty()) })),
  [],
);

const choice = v.strictObject({
  text: nonEmptyString,
  value: v.optional(
    v.union([
      v.array(text),
      v.pipe(
        text,
        v.transform((expression) => [expression]),
      ),
    ]),
  ),
  why: text,
});

const question = v.strictObject({
  id,
  form: v.picklist(['numeric', 'symbolic', 'blanks', 'concept']),
  difficulty: v.picklist(DIFFICULTIES),
  tags: v.pipe(v.array(text), v.nonEmpty(), v.maxLength(3)),
  needsPaper: v.boolean(),
  figure: v.optional(id),
  related: v.optional(v.array(id), []),
  basis,
  stem: text,
  given,
  steps: v.optional(text),
  position: v.picklist([1, 2, 3, 4, 5]),
  answer: choice,
  wrong: v.pipe(v.array(choice), v.length(CHOICE_COUNT - 1)),
});

const example = v.strictObject({
  problem: text,
  solution: text,
  given,
  steps: v.optional(text),
  results: v.optional(v.array(text), []),
});

const term = v.strictObject({
  id,
  core: v.optional(v.boolean(), false),
  sentence: text,
  answer: nonEmptyString,
  aliases: v.optional(v.array(nonEmptyString), []),
  distractors: v.pipe(v.array(nonEmptyString), v.length(CHOICE_COUNT - 1)),
  note: v.optional(text),
  basis,
});

const figures = v.optional(v.record(id, figureSchema), {});

export const topicSchema = v.strictObject({
  title: text,
  basics: v.optional(v.array(id), []),
  prerequisites: v.optional(v.array(id), []),
  basis,
  overview: text,
  formulas: v.optional(v.array(v.strictObject({ name: text, tex: text, note: text })), []),
  pitfalls: v.pipe(v.array(text), v.minLength(2)),
  example,
  mnemonic: v.optional(v.strictObject({ phrase: text, meaning: text })),
  questions: v.pipe(v.array(question), v.nonEmpty()),
  terms: v.optional(v.array(term), []),
  figures,
});

const blank = v.strictObject({
  kind: v.picklist(['word', 'formula', 'number']),
  /** Why a formula or number has no value to compute. */
  exempt: v.optional(text),
  answer: choice,
  wrong: v.pipe(v.array(choice), v.length(2)),
});

export const passageSchema = v.strictObject({
  title: text,
  topics: v.pipe(v.array(id), v.nonEmpty(), v.maxLength(3)),
  basis,
  text,
  given,
  samples: given,
  steps: v.optional(text),
  blanks: v.pipe(v.array(blank), v.length(PASSAGE_BLANK_COUNT)),
  figures,
});

export const syllabusSchema = v.strictObject({
  tags: v.array(text),
  trial: v.strictObject({ items: v.array(id), questions: v.array(text), passage: id }),
  frequent: v.array(id),
  fields: v.array(v.strictObject({ id, name: text, basics: v.array(id), keypoints: v.array(id) })),
  papers: v.array(v.strictObject({ sealed: v.optional(v.boolean(), false), passages: v.array(id) })),
});

export const lawsSchema = v.record(id, v.strictObject({ name: text, edition: text }));

export type TopicSource = v.InferOutput<typeof topicSchema>;
export type QuestionSource = v.InferOutput<typeof question>;
export type TermSource = v.InferOutput<typeof term>;
export type PassageSource = v.InferOutput<typeof passageSchema>;
export type BlankSource = v.InferOutput<typeof blank>;
export type ChoiceSource = v.InferOutput<typeof choice>;
export type ExampleSource = v.InferOutput<typeof example>;
export type BasisSource = v.InferOutput<typeof basis>;

export function isCalculation({ form }: QuestionSource): boolean {
  return form === 'numeric' || form === 'symbolic';
}

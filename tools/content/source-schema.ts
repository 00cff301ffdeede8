import * as v from 'valibot';
import { CHOICE_COUNT, DIFFICULTIES } from '@/rules/content';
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

export const topicSchema = v.strictObject({
  title: text,
  basics: v.optional(v.array(id), []),
  figure: v.optional(id),
  basis,
  overview: text,
  pitfalls: v.pipe(v.array(text), v.minLength(2)),
  example,
  mnemonic: v.optional(v.strictObject({ phrase: text, meaning: text })),
  questions: v.pipe(v.array(question), v.nonEmpty()),
  figures: v.optional(v.record(id, figureSchema), {}),
});

export const syllabusSchema = v.strictObject({
  tags: v.array(text),
  trial: v.strictObject({ items: v.array(id), questions: v.array(text) }),
  fields: v.array(v.strictObject({ id, name: text, basics: v.array(id), keypoints: v.array(id) })),
});

export const lawsSchema = v.record(id, v.strictObject({ name: text, edition: text, law: v.optional(id) }));

export type TopicSource = v.InferOutput<typeof topicSchema>;
export type QuestionSource = v.InferOutput<typeof question>;
export type ChoiceSource = v.InferOutput<typeof choice>;
export type ExampleSource = v.InferOutput<typeof example>;
export type BasisSource = v.InferOutput<typeof basis>;

/** Returns the five choices in stored order, with the key at `position`. */
export function listChoices({ answer, wrong, position }: QuestionSource): ChoiceSource[] {
  return [...wrong.slice(0, position - 1), answer, ...wrong.slice(position - 1)];
}

export function isCalculation({ form }: QuestionSource): boolean {
  return form === 'numeric' || form === 'symbolic';
}

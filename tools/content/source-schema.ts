import { z } from 'zod';
import { figureSchema } from './figure/figure-schema';

const id = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected a kebab-case id');
const text = z.union([z.string().trim().min(1), z.number().transform(String)]);
const given = z.record(z.string(), z.number());

const basis = z.array(z.strictObject({ law: id, article: text, terms: z.array(text).min(1) })).default([]);

const choice = z.strictObject({
  text: z.string().trim().min(1),
  value: z.union([text.transform((expression) => [expression]), z.array(text)]).optional(),
  why: text,
});

const question = z.strictObject({
  id,
  form: z.enum(['numeric', 'symbolic', 'blanks', 'concept']),
  difficulty: z.literal([1, 2, 3]),
  tags: z.array(text).min(1).max(3),
  needsPaper: z.boolean(),
  figure: id.optional(),
  related: z.array(id).default([]),
  basis,
  stem: text,
  given: given.default({}),
  steps: text.optional(),
  position: z.int().min(1).max(5),
  answer: choice,
  wrong: z.array(choice).length(4),
});

const example = z.strictObject({
  problem: text,
  solution: text,
  given: given.default({}),
  steps: text.optional(),
  results: z.array(text).default([]),
});

export const topicSchema = z.strictObject({
  title: text,
  basics: z.array(id).default([]),
  figure: id.optional(),
  basis,
  overview: text,
  pitfalls: z.array(text).min(2),
  example,
  mnemonic: z.strictObject({ phrase: text, meaning: text }).optional(),
  questions: z.array(question).min(1),
  figures: z.record(id, figureSchema).default({}),
});

export const syllabusSchema = z.strictObject({
  tags: z.array(text),
  trial: z.strictObject({ items: z.array(id), questions: z.array(text) }),
  fields: z.array(z.strictObject({ id, name: text, basics: z.array(id), keypoints: z.array(id) })),
});

export const lawsSchema = z.record(id, z.strictObject({ name: text, edition: text, law: id.optional() }));

export type TopicSource = z.infer<typeof topicSchema>;
export type QuestionSource = z.infer<typeof question>;
export type ChoiceSource = z.infer<typeof choice>;
export type ExampleSource = z.infer<typeof example>;
export type BasisSource = z.infer<typeof basis>;

/** Returns the five choices in stored order, with the key at `position`. */
export function listChoices({ answer, wrong, position }: QuestionSource): ChoiceSource[] {
  return [...wrong.slice(0, position - 1), answer, ...wrong.slice(position - 1)];
}

export function isCalculation({ form }: QuestionSource): boolean {
  return form === 'numeric' || form === 'symbolic';
}

import { sortBy } from 'es-toolkit';
import { hashValues } from './cache';
import type { ChoiceSource, QuestionSource, TermSource } from './source-schema';
import type { PassageFile } from './sources';

export interface PassageChoice extends ChoiceSource {
  blankIndex: number;
  isKey: boolean;
}

/** Returns the five choices in stored order, with the key at `position`. */
export function listChoices({ answer, wrong, position }: QuestionSource): ChoiceSource[] {
  return [...wrong.slice(0, position - 1), answer, ...wrong.slice(position - 1)];
}

/** Returns the five choices in stored order, which a hash fixes so that it is unrelated to the key. */
export function listTermChoices({ id, answer, distractors }: TermSource): string[] {
  const choices = [answer, ...distractors].map((text) => ({ text, hash: hashValues(id, text) }));
  return sortBy(choices, ['hash']).map(({ text }) => text);
}

/** Returns the 15 choices in stored order, which a hash fixes so that it is unrelated to blanks and keys. */
export function listPassageChoices({ id, blanks }: PassageFile): PassageChoice[] {
  const choices = blanks.flatMap(({ answer, wrong }, blankIndex) =>
    [answer, ...wrong].map((choice) => ({
      ...choice,
      blankIndex,
      isKey: choice === answer,
      hash: hashValues(id, choice.text),
    })),
  );
  return sortBy(choices, ['hash']);
}

export function getTermKey(term: TermSource): number {
  return listTermChoices(term).indexOf(term.answer);
}

export function listPassageKeys(passage: PassageFile): number[] {
  const choices = listPassageChoices(passage);
  return passage.blanks.map((_, index) =>
    choices.findIndex((choice) => choice.isKey && choice.blankIndex === index),
  );
}

import type { Topic } from '../sources';
import { findRepeats, foldSpelling, listFailures } from './messages';

/** A shorter answer, such as 圧 or 2, occurs inside other words by chance. */
const MIN_REVEALING_LENGTH = 3;

export function lintTermWording({ terms, overview, pitfalls }: Topic): string[] {
  const lesson = foldSpelling(overview + pitfalls.join(''));
  return terms.flatMap((term) => {
    const answer = foldSpelling(term.answer);
    const distractors = term.distractors.map(foldSpelling);
    return listFailures(`term ${term.id}`, [
      [
        !term.sentence.includes('[[1]]') || /\[\[[2-5]\]\]|\n/.test(term.sentence),
        'the sentence must be one line with the blank [[1]]',
      ],
      [
        answer.length >= MIN_REVEALING_LENGTH && foldSpelling(term.sentence).includes(answer),
        'the sentence shows the answer',
      ],
      [findRepeats([answer, ...distractors]).length > 0, 'two choices are identical'],
      [term.aliases.some((alias) => distractors.includes(foldSpelling(alias))), 'an alias is a distractor'],
      [!lesson.includes(answer), `the lesson does not contain "${term.answer}"`],
    ]);
  });
}

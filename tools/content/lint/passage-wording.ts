import { listPassageChoices } from '../choices';
import type { PassageFile } from '../sources';
import { findRepeats, foldSpelling, listFailures } from './messages';

/** A shorter key, such as 増加, occurs elsewhere in a passage without revealing the blank. */
const MIN_REVEALING_LENGTH = 4;

export function lintPassageWording(passage: PassageFile): string[] {
  const { title, text, blanks, figures } = passage;
  const choices = listPassageChoices(passage);
  const visibleText = foldSpelling(title + text + JSON.stringify(figures).replace(/[ -~]+/g, '|'));
  const firstOccurrences = [...new Set(text.match(/\[\[\d\]\]/g))].join('');
  return [
    ...listFailures('text', [
      [firstOccurrences !== '[[1]][[2]][[3]][[4]][[5]]', 'blanks [[1]] to [[5]] must first appear in order'],
      [/\([アイウ]\)/.test(text), '(ア), (イ) and (ウ) are the blanks of a question'],
      [
        /図のよう|図に示す|下図/.test(text) && Object.keys(figures).length === 0,
        'refers to a missing figure',
      ],
    ]),
    ...findRepeats(choices.map((choice) => choice.text.normalize('NFKC').replace(/\s/g, ''))).map(
      (repeated) => `choice "${repeated}" appears twice`,
    ),
    ...blanks.flatMap(({ kind, exempt, answer, wrong }, index) =>
      listFailures(`blank ${index + 1}`, [
        [
          kind === 'word' &&
            foldSpelling(answer.text).length >= MIN_REVEALING_LENGTH &&
            visibleText.includes(foldSpelling(answer.text)),
          `the title, text or a figure shows the key "${answer.text}"`,
        ],
        [
          (kind === 'word' || Boolean(exempt)) && [answer, ...wrong].some(({ value }) => value),
          '"value" is not evaluated in a word or exempt blank',
        ],
        [kind === 'word' && Boolean(exempt), 'a word blank needs no "exempt"'],
        [kind === 'word' && /^\$[^$]+\$$/.test(answer.text), 'a key that is only TeX needs kind formula'],
      ]),
    ),
  ];
}

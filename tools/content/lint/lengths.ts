import type { PassageFile, SourceFile, Topic } from '../sources';

type Section = [name: string, text: string, minimum: number, maximum?: number];

/** Counts characters as a reader sees them: a TeX command is one, and markup and figure lines are none. */
function countVisibleCharacters(text: string): number {
  return text
    .replace(/^!\[.*$/gm, '')
    .replace(/\\[a-zA-Z]+/g, 'x')
    .replace(/[\s${}^_*#]/g, '').length;
}

function listTopicSections({ overview, pitfalls, example, questions, terms }: Topic): Section[] {
  return [
    ['overview', overview, 320],
    ['pitfalls', pitfalls.join(''), 70],
    ['example', example.problem + example.solution, 90],
    ...questions.flatMap(({ id, answer, wrong }): Section[] => [
      [`${id}: answer.why`, answer.why, 115],
      ...wrong.map(({ why }, index): Section => [`${id}: wrong.${index}.why`, why, 18]),
    ]),
    // The maximums keep the term drill on one screen.
    ...terms.flatMap(({ id, sentence, answer, distractors }): Section[] => [
      [`term ${id}: sentence`, sentence, 30, 120],
      ...[answer, ...distractors].map((choice): Section => [`term ${id}: choice "${choice}"`, choice, 1, 24]),
    ]),
  ];
}

function listPassageSections({ text, blanks }: PassageFile): Section[] {
  return [
    ['text', text, 300, 720],
    ...blanks.flatMap(({ answer, wrong }, blankIndex): Section[] => [
      [`blank ${blankIndex + 1}: answer.why`, answer.why, 50],
      ...wrong.map(({ why }, index): Section => [`blank ${blankIndex + 1}: wrong.${index}.why`, why, 18]),
    ]),
  ];
}

/** Reports text that is too short to teach or too long for its screen. */
export function lintLengths(source: SourceFile): string[] {
  const sections = source.kind === 'passage' ? listPassageSections(source) : listTopicSections(source);
  return sections.flatMap(([name, text, minimum, maximum = Infinity]) => {
    const count = countVisibleCharacters(text);
    if (count < minimum) return `${name}: ${count} characters, expected at least ${minimum}`;
    return count > maximum ? `${name}: ${count} characters, expected at most ${maximum}` : [];
  });
}

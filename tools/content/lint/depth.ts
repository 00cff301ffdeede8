import type { Topic } from '../sources';

/** Counts characters as a reader sees them: a TeX command is one, and markup is none. */
function countVisibleCharacters(text: string): number {
  return text.replace(/\\[a-zA-Z]+/g, '#').replace(/[\s${}^_*]/g, '').length;
}

/** Reports text that is too short to teach. */
export function lintDepth(topic: Topic): string[] {
  const sections: [name: string, text: string, minimum: number][] = [
    ['overview', topic.overview, 320],
    ['pitfalls', topic.pitfalls.join(''), 70],
    ['example', topic.example.problem + topic.example.solution, 90],
  ];
  for (const { id, answer, wrong } of topic.questions) {
    sections.push([`${id}: answer.why`, answer.why, 115]);
    wrong.forEach(({ why }, index) => sections.push([`${id}: wrong.${index}.why`, why, 18]));
  }
  return sections
    .filter(([, text, minimum]) => countVisibleCharacters(text) < minimum)
    .map(
      ([name, text, minimum]) =>
        `${name}: ${countVisibleCharacters(text)} characters, expected at least ${minimum}`,
    );
}

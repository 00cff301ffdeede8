import { PASSAGE_CHOICE_LABELS, type ProblemKind } from '@/rules/content';
import { getTermKey, listChoices, listPassageChoices, listPassageKeys, listTermChoices } from './choices';
import { qualifyId, type SourceFile } from './sources';
import { listPlacedFigures } from './text/compile-text';

const NUMBER_LABELS = [...'12345'];

/** A problem as a solver sees it, with the answer that its sheet expects. */
export interface BlindProblem {
  kind: ProblemKind;
  /** The problem's id. A term's id names its answer, so a term is `<topic id>/<position>` instead. */
  name: string;
  text: string;
  figureIds: string[];
  choices: string[];
  choiceLabels: string[];
  keys: number[];
}

export function listBlindProblems(source: SourceFile): BlindProblem[] {
  if (source.kind === 'passage') {
    return [
      {
        kind: 'passage',
        name: source.id,
        text: `${source.title}\n${source.text}`,
        figureIds: listPlacedFigures(source.text).map((id) => qualifyId(source, id)),
        choices: listPassageChoices(source).map(({ text }) => text),
        choiceLabels: PASSAGE_CHOICE_LABELS,
        keys: listPassageKeys(source),
      },
    ];
  }
  const questions = source.questions.map((question): BlindProblem => ({
    kind: 'question',
    name: qualifyId(source, question.id),
    text: question.stem,
    figureIds: question.figure ? [qualifyId(source, question.figure)] : [],
    choices: listChoices(question).map(({ text }) => text),
    choiceLabels: NUMBER_LABELS,
    keys: [question.position - 1],
  }));
  const terms = source.terms.map((term, index): BlindProblem => ({
    kind: 'term',
    name: `${source.id}/${index + 1}`,
    text: term.sentence,
    figureIds: [],
    choices: listTermChoices(term),
    choiceLabels: NUMBER_LABELS,
    keys: [getTermKey(term)],
  }));
  return [...questions, ...terms];
}

/** Compares an answer sheet with the keys. Each source file and kind that it names must be answered in full. */
export function gradeAnswerSheet(answers: Record<string, string>, sources: SourceFile[]) {
  const problems = sources.map(listBlindProblems).flatMap((sourceProblems) => {
    const answeredKinds = sourceProblems.filter(({ name }) => name in answers).map(({ kind }) => kind);
    return sourceProblems.filter(({ kind }) => answeredKinds.includes(kind));
  });
  const disagreements = problems.flatMap(({ name, keys, choiceLabels }) => {
    const expected = keys.map((key) => choiceLabels[key]).join('');
    const answer = answers[name]?.normalize('NFKC').replace(/[\s,、]/g, '');
    return answer === expected ? [] : `${name}: answered ${answer ?? 'nothing'}, key is ${expected}`;
  });
  return { problemCount: problems.length, disagreements };
}

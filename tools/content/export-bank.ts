import { buildCatalog } from './catalog';
import { listChoices } from './choices';
import { isComputed } from './proof/prove-passage';
import { isCalculation, type BlankSource } from './source-schema';
import { qualifyId, type SourceFile, type Topic } from './sources';
import { listPlacedFigures } from './text/compile-text';

function exportFigureId(source: SourceFile, localId: string | undefined): string | null {
  return localId ? qualifyId(source, localId) : null;
}

function exportMnemonic({ mnemonic }: Topic): string | null {
  return mnemonic ? `${mnemonic.phrase}\n${mnemonic.meaning}` : null;
}

function removeFigureLines(text: string): string {
  return text.replace(/^!\[.*\n?/gm, '').trim();
}

function exportBlank(blank: BlankSource) {
  return {
    kind: blank.kind,
    answer: blank.answer.text,
    reason: blank.answer.why,
    recomputed: isComputed(blank),
    distractors: blank.wrong.map(({ text, why }) => ({ text, reason: why })),
  };
}

/** Returns the catalog with each entry's text as authored. `sources` must have passed their proofs. */
export function exportBank(sources: SourceFile[]) {
  const catalog = buildCatalog(sources);
  const topics = sources.filter((source) => source.kind !== 'passage');
  const questions = topics
    .flatMap((topic) => topic.questions.map((question) => ({ topic, question })))
    .map(({ topic, question }, index) => ({
      ...catalog.questions[index],
      diagramAsset: exportFigureId(topic, question.figure),
      mnemonic: exportMnemonic(topic),
      basis: question.basis,
      stem: question.stem,
      choices: listChoices(question).map(({ text }) => text),
      correctIndex: question.position - 1,
      correctReason: question.answer.why,
      wrongReasons: listChoices(question).map((choice) => (choice === question.answer ? '' : choice.why)),
      recomputed: isCalculation(question),
    }));
  const knowledge = topics.map((topic, index) => ({
    ...catalog.knowledge[index],
    diagramAsset: exportFigureId(topic, listPlacedFigures(topic.overview)[0]),
    mnemonic: exportMnemonic(topic),
    basis: topic.basis,
    overview: removeFigureLines(topic.overview),
    formulas: topic.formulas,
    pitfalls: topic.pitfalls.join('\n'),
    calcExample: `${topic.example.problem}\n${topic.example.solution}`,
  }));
  const passages = sources
    .filter((source) => source.kind === 'passage')
    .map((passage, index) => ({
      ...catalog.passages[index],
      diagramAsset: exportFigureId(passage, listPlacedFigures(passage.text)[0]),
      basis: passage.basis,
      text: removeFigureLines(passage.text),
      blanks: passage.blanks.map(exportBlank),
    }));
  const terms = topics
    .flatMap((topic) => topic.terms)
    .map((term, index) => ({ ...term, note: term.note ?? null, ...catalog.terms[index] }));
  return { questions, knowledge, passages, papers: catalog.papers, terms };
}

import { listChoices, listPassageChoices } from './choices';
import type { BasisSource } from './source-schema';
import { getTermId, laws, qualifyId, type PassageFile, type SourceFile, type Topic } from './sources';
import { flattenText } from './text/compile-text';

const OPENING_LENGTH = 44;

/** The text of a problem or knowledge item without markup. It never includes the reasons for choices. */
export interface PlainText {
  id: string;
  title: string;
  opening: string;
  text: string;
}

function listCitationTexts(basis: BasisSource): string[] {
  return basis.map(({ law, article }) => laws[law].name + article);
}

function listTopicTexts(topic: Topic): PlainText[] {
  const sections = [
    topic.overview,
    ...topic.pitfalls,
    topic.example.problem,
    ...Object.values(topic.mnemonic ?? {}),
    ...listCitationTexts(topic.basis),
  ];
  const questions = topic.questions.map((question) => {
    const stem = flattenText(question.stem);
    const choices = listChoices(question).map(({ text }) => flattenText(text));
    return {
      id: qualifyId(topic, question.id),
      title: '',
      opening: stem.length > OPENING_LENGTH ? `${stem.slice(0, OPENING_LENGTH)}…` : stem,
      text: [stem, ...choices, ...question.tags, ...listCitationTexts(question.basis)].join(' / '),
    };
  });
  const terms = topic.terms.map((term) => ({
    id: getTermId(topic, term),
    title: flattenText(term.answer),
    opening: '',
    text: flattenText(term.sentence),
  }));
  return [
    { id: topic.id, title: topic.title, opening: '', text: sections.map(flattenText).join(' / ') },
    ...questions,
    ...terms,
  ];
}

function createPassageText(passage: PassageFile): PlainText {
  const sections = [
    passage.text,
    ...listPassageChoices(passage).map(({ text }) => text),
    ...listCitationTexts(passage.basis),
  ];
  return { id: passage.id, title: passage.title, opening: '', text: sections.map(flattenText).join(' / ') };
}

export function listPlainTexts(source: SourceFile): PlainText[] {
  return source.kind === 'passage' ? [createPassageText(source)] : listTopicTexts(source);
}

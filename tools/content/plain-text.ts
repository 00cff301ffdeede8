import { listChoices } from './source-schema';
import { laws, qualifyId, type Topic } from './sources';
import { flattenText } from './text/compile-text';

const OPENING_LENGTH = 44;

/** The text of a question or knowledge item without markup. It never includes a question's reasons. */
export interface PlainText {
  id: string;
  title: string;
  opening: string;
  text: string;
}

function listCitationTexts({ basis }: Pick<Topic, 'basis'>): string[] {
  return basis.map(({ law, article }) => laws[law].name + article);
}

export function listPlainTexts(topic: Topic): PlainText[] {
  const sections = [
    topic.overview,
    ...topic.pitfalls,
    topic.example.problem,
    ...Object.values(topic.mnemonic ?? {}),
    ...listCitationTexts(topic),
  ];
  const questions = topic.questions.map((question) => {
    const stem = flattenText(question.stem);
    const choices = listChoices(question).map(({ text }) => flattenText(text));
    return {
      id: qualifyId(topic, question.id),
      title: '',
      opening: stem.length > OPENING_LENGTH ? `${stem.slice(0, OPENING_LENGTH)}…` : stem,
      text: [stem, ...choices, ...question.tags, ...listCitationTexts(question)].join(' / '),
    };
  });
  return [
    { id: topic.id, title: topic.title, opening: '', text: sections.map(flattenText).join(' / ') },
    ...questions,
  ];
}

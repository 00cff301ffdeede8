import { uniq } from 'es-toolkit';
import type { SearchDocument } from '@/rules/search/search-index';
import { listChoices, listPassageChoices } from './choices';
import type { BasisSource } from './source-schema';
import { getTermId, laws, qualifyId, type PassageFile, type SourceFile, type Topic } from './sources';
import { flattenText } from './text/compile-text';

/** The word by which a learner asks for a formula. */
const FORMULA_KEYWORD = '公式';

function listCitationTexts(basis: BasisSource): string[] {
  return uniq(basis.map(({ law, article }) => laws[law].name + article));
}

/** Removes the markup and puts each sentence on a line of its own. */
function splitSentences(...sections: string[]): string {
  return sections
    .flatMap((section) => section.split('\n'))
    .map(flattenText)
    .join('\n')
    .replace(/。\s*|\n+/g, (end) => `${end.trim()}\n`)
    .trim();
}

function listTopicDocuments(topic: Topic): SearchDocument[] {
  const { id, title, overview, pitfalls, example, mnemonic = {}, basis } = topic;
  return [
    {
      kind: 'lesson',
      id,
      names: [title],
      text: splitSentences(
        overview,
        ...pitfalls,
        example.problem,
        ...Object.values<string>(mnemonic),
        ...listCitationTexts(basis),
      ),
      keywords: '',
    },
    {
      kind: 'glossary',
      id,
      names: uniq(overview.match(/\*\*[^*\n]+\*\*/g) ?? []).map(flattenText),
      text: '',
      keywords: '',
    },
    ...topic.terms.map((term): SearchDocument => ({
      kind: 'term',
      id: getTermId(topic, term),
      names: [flattenText(term.answer), ...term.aliases],
      text: '',
      keywords: '',
    })),
    ...topic.formulas.map(({ name }, index): SearchDocument => ({
      kind: 'formula',
      id: qualifyId(topic, String(index)),
      names: [name],
      text: '',
      keywords: `${FORMULA_KEYWORD}/${title}`,
    })),
    ...topic.questions.map((question): SearchDocument => ({
      kind: 'question',
      id: qualifyId(topic, question.id),
      names: [],
      text: splitSentences(question.stem, ...listCitationTexts(question.basis)),
      keywords: [...listChoices(question).map(({ text }) => flattenText(text)), ...question.tags].join('/'),
    })),
  ];
}

function createPassageDocument(passage: PassageFile): SearchDocument {
  return {
    kind: 'passage',
    id: passage.id,
    names: [],
    text: splitSentences(passage.title, passage.text, ...listCitationTexts(passage.basis)),
    keywords: listPassageChoices(passage)
      .map(({ text }) => flattenText(text))
      .join('/'),
  };
}

/** Lists the searchable text of a source file. The reasons for choices are never searched. */
export function listSearchDocuments(source: SourceFile): SearchDocument[] {
  return source.kind === 'passage' ? [createPassageDocument(source)] : listTopicDocuments(source);
}

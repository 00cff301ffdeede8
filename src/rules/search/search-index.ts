import { foldText } from './fold';
import { buildTrigramFilter, mayContain, type TrigramFilter } from './trigram-filter';

/** A `glossary` holds the terms that the lesson just before it defines in bold. */
export type DocumentKind = 'term' | 'formula' | 'glossary' | 'lesson' | 'question' | 'passage';

export interface SearchDocument {
  kind: DocumentKind;
  /** The problem or knowledge item. A formula's is `<topic id>.<index>`. */
  id: string;
  /** What the document is called: a title, or a term and its aliases. */
  names: string[];
  /** Searchable text that an excerpt may quote, one sentence per line. */
  text: string;
  /** Searchable text that is never quoted, such as choices. */
  keywords: string;
}

/** The folded text of all documents in one string, which a native substring search scans quickly. */
export interface Corpus {
  text: string;
  /** Where each document starts, and then the length of `text`. */
  starts: number[];
}

export interface SearchIndex {
  ids: string[];
  kinds: DocumentKind[];
  /** Each document's names, one per line, as written. */
  displayNames: string[];
  excerptTexts: string[];
  /** Each name has a line of its own. */
  names: Corpus;
  bodies: Corpus;
  trigrams: TrigramFilter;
}

function buildCorpus(texts: string[]): Corpus {
  const corpus = { text: '', starts: [0] };
  for (const text of texts) {
    corpus.text += `\n${foldText(text)}\n`;
    corpus.starts.push(corpus.text.length);
  }
  return corpus;
}

export function buildSearchIndex(documents: SearchDocument[]): SearchIndex {
  const displayNames = documents.map(({ names }) => names.join('\n'));
  const names = buildCorpus(displayNames);
  const bodies = buildCorpus(documents.map(({ text, keywords }) => `${text}\n${keywords}`));
  return {
    ids: documents.map(({ id }) => id),
    kinds: documents.map(({ kind }) => kind),
    displayNames,
    excerptTexts: documents.map(({ text }) => text),
    names,
    bodies,
    trigrams: buildTrigramFilter(names.text + bodies.text),
  };
}

/** Returns the index of the document that contains `position`, which lies in document `low` or later. */
export function findDocumentAt({ starts }: Corpus, position: number, low = 0): number {
  let high = starts.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (starts[middle] <= position) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the first position of `spelling` from `from` that does not continue a number or a Latin word, or −1. */
export function findSpelling(text: string, spelling: string, from = 0): number {
  let position = text.indexOf(spelling, from);
  if (spelling[0] > 'z') return position;
  while (position > 0 && /^(\d\d|[a-z]{2})$/.test(text.slice(position - 1, position + 1)))
    position = text.indexOf(spelling, position + 1);
  return position;
}

export function containsSpelling({ names, bodies, trigrams }: SearchIndex, spelling: string): boolean {
  if (!mayContain(trigrams, spelling)) return false;
  return findSpelling(names.text, spelling) >= 0 || findSpelling(bodies.text, spelling) >= 0;
}

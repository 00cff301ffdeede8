import type { BankText } from '@/content/bank-loader';
import { catalog, findKnowledgeItem, findProblem } from '@/content/catalog';
import { getSourceId, type Entry, type KnowledgeItem, type Term } from '@/rules/content';
import { parseQuery, splitQuery, type ParsedQuery } from '@/rules/search/query';
import { rankDocuments } from '@/rules/search/rank-documents';

export interface SearchResult {
  entry: Entry;
  /** The best matching document of the entry, if the query has words. */
  documentIndex?: number;
}

/** A term or formula whose name matches, which is shown in full above the results. */
export type DirectAnswer = { item: KnowledgeItem } & (
  { kind: 'term'; term: Term } | { kind: 'formula'; formulaIndex: number }
);

export interface SearchOutcome extends ParsedQuery {
  results: SearchResult[];
  answers: DirectAnswer[];
}

/** Only the best few matches can be direct answers. */
const ANSWER_RANK_LIMIT = 4;

function createAnswer(documentId: string, item: KnowledgeItem): DirectAnswer {
  const term = findProblem(documentId);
  return term?.kind === 'term'
    ? { kind: 'term', term, item }
    : { kind: 'formula', formulaIndex: Number(documentId.split('.')[1]), item };
}

/** Lists the entries that match `query` and `isIncluded`, best first. A matching term or formula stands for its lesson. */
export function findResults(
  query: string,
  isIncluded: (entry: Entry) => boolean,
  bankText: Pick<BankText, 'getSearchIndex' | 'getLexicon'>,
): SearchOutcome {
  if (splitQuery(query).length === 0) {
    const entries = [...catalog.knowledge, ...catalog.questions, ...catalog.passages].filter(isIncluded);
    return { words: [], results: entries.map((entry) => ({ entry })), answers: [] };
  }
  const index = bankText.getSearchIndex();
  const parsedQuery = parseQuery(query, index, bankText.getLexicon());
  const results = new Map<Entry, SearchResult>();
  const answers: DirectAnswer[] = [];
  for (const { documentIndex, nameMatch } of rankDocuments(index, parsedQuery.words)) {
    const kind = index.kinds[documentIndex];
    const id = index.ids[documentIndex];
    const isPartOfLesson = kind === 'term' || kind === 'formula';
    const item = findKnowledgeItem(isPartOfLesson ? getSourceId(id) : id);
    const entry = item ?? findProblem(id);
    if (!entry || !isIncluded(entry)) continue;
    const isAnswer =
      (kind === 'term' && nameMatch === 'exact') || (kind === 'formula' && nameMatch !== 'none');
    if (
      item &&
      isAnswer &&
      results.size < ANSWER_RANK_LIMIT &&
      !answers.some((answer) => answer.kind === kind)
    )
      answers.push(createAnswer(id, item));
    if (!results.has(entry)) results.set(entry, { entry, documentIndex });
  }
  return { ...parsedQuery, results: [...results.values()], answers };
}

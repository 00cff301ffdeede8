import {
  findDocumentAt,
  findSpelling,
  type Corpus,
  type DocumentKind,
  type SearchIndex,
} from './search-index';

/** A match costs less the better it is. Any match in a name is better than one in a body. */
const EXACT_NAME_COST = 1;
const PARTIAL_TITLE_COST = 5;
const TITLE_CHARACTERS_PER_COST = 4;
const EXACT_GLOSSARY_COST = 22;
const PARTIAL_NAME_COST = 25;
const INSIDE_WORD_COST = 40;
const BODY_COSTS: Record<DocumentKind, number> = {
  lesson: 200,
  term: 260,
  formula: 260,
  glossary: 260,
  question: 300,
  passage: 300,
};
const VARIANT_SPELLING_COST = 3;
const KEYWORD_COST = 100;
/** Each repeat of a word in a lesson lowers its cost, up to this many. */
const MAX_COUNTED_REPEATS = 8;
const REPEAT_DISCOUNT = 5;

export interface Hit {
  documentIndex: number;
  /** How the best matching word relates to the names of the document. */
  nameMatch: 'exact' | 'partial' | 'none';
}

/** Calls `visitMatch` with the first position of `spelling` in each document that has it. */
function visitFirstMatches(
  corpus: Corpus,
  spelling: string,
  visitMatch: (documentIndex: number, position: number) => void,
): void {
  let documentIndex = 0;
  for (
    let position = findSpelling(corpus.text, spelling);
    position >= 0;
    position = findSpelling(corpus.text, spelling, corpus.starts[documentIndex + 1])
  ) {
    documentIndex = findDocumentAt(corpus, position, documentIndex);
    visitMatch(documentIndex, position);
  }
}

function countRepeats({ text, starts }: Corpus, spelling: string, documentIndex: number): number {
  return text.slice(starts[documentIndex], starts[documentIndex + 1]).split(spelling, MAX_COUNTED_REPEATS)
    .length;
}

/** A partial match costs more the longer the name is, and more again inside a longer katakana word. */
function rateNameMatch(
  { names, bodies, kinds }: SearchIndex,
  spelling: string,
  documentIndex: number,
  position: number,
): number {
  const kind = kinds[documentIndex];
  const documentNames = names.text.slice(names.starts[documentIndex], names.starts[documentIndex + 1]);
  if (documentNames.includes(`\n${spelling}\n`))
    return kind === 'glossary'
      ? EXACT_GLOSSARY_COST - countRepeats(bodies, spelling, documentIndex - 1)
      : EXACT_NAME_COST;
  const extraLength =
    names.text.indexOf('\n', position) - names.text.lastIndexOf('\n', position) - 1 - spelling.length;
  const startsInsideWord = /^[ァ-ヶー]{2}$/.test(names.text.slice(position - 1, position + 1));
  const cost =
    kind === 'lesson'
      ? PARTIAL_TITLE_COST + Math.floor(extraLength / TITLE_CHARACTERS_PER_COST)
      : PARTIAL_NAME_COST + extraLength;
  return cost + (startsInsideWord ? INSIDE_WORD_COST : 0);
}

function rateBodyMatch(
  { bodies, kinds, excerptTexts }: SearchIndex,
  spelling: string,
  documentIndex: number,
  position: number,
): number {
  const kind = kinds[documentIndex];
  if (kind === 'lesson')
    return BODY_COSTS.lesson - countRepeats(bodies, spelling, documentIndex) * REPEAT_DISCOUNT;
  const isKeyword = position - bodies.starts[documentIndex] > excerptTexts[documentIndex].length;
  return BODY_COSTS[kind] + (isKeyword ? KEYWORD_COST : 0);
}

/** Returns the lowest cost of any of `spellings` in each document that has one. */
function rateWord(index: SearchIndex, spellings: string[]): Map<number, number> {
  const costs = new Map<number, number>();
  spellings.forEach((spelling, spellingIndex) => {
    for (const [corpus, rateMatch] of [
      [index.names, rateNameMatch],
      [index.bodies, rateBodyMatch],
    ] as const) {
      visitFirstMatches(corpus, spelling, (documentIndex, position) => {
        const cost =
          rateMatch(index, spelling, documentIndex, position) +
          (spellingIndex > 0 ? VARIANT_SPELLING_COST : 0);
        if (cost < (costs.get(documentIndex) ?? Infinity)) costs.set(documentIndex, cost);
      });
    }
  });
  return costs;
}

function getNameMatch(cost: number): Hit['nameMatch'] {
  if (cost < PARTIAL_TITLE_COST) return 'exact';
  return cost < KEYWORD_COST ? 'partial' : 'none';
}

/** Returns the documents that contain a spelling of every word, best first. */
export function rankDocuments(index: SearchIndex, words: string[][]): Hit[] {
  const [firstCosts, ...otherCosts] = words.map((spellings) => rateWord(index, spellings));
  // Costs are small integers, so grouping by cost sorts the hits.
  const hitsByCost: Hit[][] = [];
  firstCosts?.forEach((firstCost, documentIndex) => {
    let totalCost = firstCost;
    let lowestCost = firstCost;
    for (const costs of otherCosts) {
      const cost = costs.get(documentIndex);
      if (cost === undefined) return;
      totalCost += cost;
      lowestCost = Math.min(lowestCost, cost);
    }
    (hitsByCost[totalCost] ??= []).push({ documentIndex, nameMatch: getNameMatch(lowestCost) });
  });
  return hitsByCost.flat();
}

// The app reaches this module only through `bank-loader.ts`, which keeps it out of startup.
// Every screen needs the glyphs. Each other file is required inside a function, so that it is evaluated on first use.
import { getSourceId, type Licence, type Passage, type Question, type Term } from '@/rules/content';
import type { SearchIndex } from '@/rules/search/search-index';
import type { Lexicon } from '@/rules/search/spellings';
import type { PassageBody, QuestionBody, TermBody, TopicBody } from '@/typesetting/bodies';
import type { Figure } from '@/typesetting/figure';
import type { CharacterWidths } from '@/typesetting/paragraph-layout';
import type { GlyphTable } from '@/typesetting/rich-text';
import { bodyLoaders } from './generated/body-loaders';

const glyphs: GlyphTable = { ...require('./generated/glyphs.json') };

export function getGlyphs(): GlyphTable {
  return glyphs;
}

export function getCharacterWidths(): CharacterWidths {
  return require('./generated/character-widths.json');
}

/** Returns what a list row shows of a problem: the opening of a question's stem, or a term's answer. */
export function getRowTitle({ id }: Question | Term): string {
  return require('./generated/row-titles.json')[id];
}

export function getTopicBody(topicId: string): TopicBody {
  return bodyLoaders[topicId]() as TopicBody;
}

export function getQuestionBody({ id, topicId }: Question): QuestionBody {
  return getTopicBody(topicId).questions[id];
}

export function getTermBody({ id, topicId }: Term): TermBody {
  return getTopicBody(topicId).terms[id];
}

export function getPassageBody({ id }: Passage): PassageBody {
  return bodyLoaders[id]() as PassageBody;
}

export function getFigure(figureId: string): Figure {
  return (bodyLoaders[getSourceId(figureId)]() as TopicBody | PassageBody).figures[figureId];
}

export function getSearchIndex(): SearchIndex {
  return require('./generated/search-index.json');
}

export function getLexicon(): Lexicon {
  return require('./generated/lexicon.json');
}

export function getLicences(): Licence[] {
  return require('./generated/licences.json');
}

// The app reaches this module only through `bank-loader.ts`, which keeps it out of startup.
import { getTopicId, type Licence, type Question } from '@/rules/content';
import type { QuestionBody, TopicBody } from '@/typesetting/bodies';
import type { Figure } from '@/typesetting/figure';
import type { GlyphTable } from '@/typesetting/rich-text';
import type { SearchDocument } from '@/rules/search/search-documents';
import type { Lexicon } from '@/rules/search/term-matcher';
import { topicLoaders } from './generated/topic-loaders';

export const glyphs: GlyphTable = require('./generated/glyphs.json');
export const lexicon: Lexicon = new Map(require('./generated/lexicon.json'));

/** The start of each question's stem as plain text, by question id. */
export const openings: Record<string, string> = require('./generated/openings.json');

/** The width in em of each character that is not full width. */
export const characterWidths: Partial<Record<string, number>> = require('./generated/character-widths.json');

export function getTopicBody(topicId: string): TopicBody {
  return topicLoaders[topicId]() as TopicBody;
}

export function getQuestionBody({ id, topicId }: Question): QuestionBody {
  return getTopicBody(topicId).questions[id];
}

export function getFigure(figureId: string): Figure {
  return getTopicBody(getTopicId(figureId)).figures[figureId];
}

export function getSearchDocuments(): SearchDocument[] {
  return require('./generated/search-documents.json');
}

export function getLicences(): Licence[] {
  return require('./generated/licences.json');
}

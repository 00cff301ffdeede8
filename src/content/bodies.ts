// Everything here loads on first use, so that startup does not evaluate the bank's text.
import { getTopicId, type Licence, type Question, type QuestionBody, type TopicBody } from '@/rules/content';
import type { Figure } from '@/rules/figure';
import type { GlyphTable } from '@/rules/rich-text';
import { topicLoaders } from './generated/topic-loaders';

export function getTopicBody(topicId: string): TopicBody {
  return topicLoaders[topicId]() as TopicBody;
}

export function getQuestionBody({ id, topicId }: Question): QuestionBody {
  return getTopicBody(topicId).questions[id];
}

export function getFigure(figureId: string): Figure {
  return getTopicBody(getTopicId(figureId)).figures[figureId];
}

/** Returns the start of a question's stem as plain text. */
export function getOpening(questionId: string): string {
  return require('./generated/openings.json')[questionId];
}

export function getGlyphs(): GlyphTable {
  return require('./generated/glyphs.json');
}

export function getLicences(): Licence[] {
  return require('./generated/licences.json');
}

/** Returns the width in em of each character that is not full width. */
export function getCharacterWidths(): Partial<Record<string, number>> {
  return require('./generated/character-widths.json');
}

import type { Figure } from './figure';
import type { RichText } from './rich-text';

export interface Citation {
  lawName: string;
  articles: string[];
  edition: string;
}

export interface QuestionBody {
  stem: RichText;
  figureId?: string;
  choices: RichText[];
  /** One per choice: the working for the key, and the mistake behind each other choice. */
  reasons: RichText[];
  citations: Citation[];
}

export interface Mnemonic {
  phrase: RichText;
  meaning: RichText;
}

/** The typeset text of one knowledge item, with its questions and figures by id. */
export interface TopicBody {
  overview: RichText;
  figureId?: string;
  pitfalls: RichText;
  example: { problem: RichText; solution: RichText };
  mnemonic?: Mnemonic;
  citations: Citation[];
  questions: Record<string, QuestionBody>;
  figures: Record<string, Figure>;
}

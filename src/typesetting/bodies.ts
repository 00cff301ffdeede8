import type { Figure } from './figure';
import type { RichText } from './rich-text';

export interface Citation {
  lawName: string;
  articles: string[];
  edition: string;
}

interface ProblemBody {
  /** The question's stem, the passage's text or the term's sentence. */
  stem: RichText;
  /** In stored order. */
  choices: RichText[];
  citations: Citation[];
}

export interface QuestionBody extends ProblemBody {
  figureId?: string;
  /** One per choice: the working for the key, and the mistake behind each other choice. */
  reasons: RichText[];
}

export interface PassageBody extends ProblemBody {
  /** One per choice, written for the blank at the same index of `choiceBlankIndexes`. */
  reasons: RichText[];
  choiceBlankIndexes: number[];
  figures: Record<string, Figure>;
}

export interface TermBody extends ProblemBody {
  aliases: string[];
  note?: RichText;
  /** Per choice, the id of the term that defines it. */
  definitionIds: (string | null)[];
}

export interface Mnemonic {
  phrase: RichText;
  meaning: RichText;
}

export interface ListedFormula {
  name: string;
  equation: RichText;
  note: RichText;
}

/** The typeset text of one knowledge item, with its questions, terms and figures by id. */
export interface TopicBody {
  overview: RichText;
  formulas: ListedFormula[];
  pitfalls: RichText;
  example: { problem: RichText; solution: RichText };
  mnemonic?: Mnemonic;
  citations: Citation[];
  questions: Record<string, QuestionBody>;
  terms: Record<string, TermBody>;
  figures: Record<string, Figure>;
}

import type { SubjectId } from './subjects';

export const CHOICE_COUNT = 5;
export const DIFFICULTIES = [1, 2, 3] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];
export type KnowledgeKind = 'basic' | 'keypoint';

export interface Field {
  id: string;
  subjectId: SubjectId;
  name: string;
}

interface CatalogEntry {
  id: string;
  subjectId: SubjectId;
  fieldId: string;
  trialFree: boolean;
  relatedKnowledgeIds: string[];
}

/** What the study rules need of a question. Its text is in `QuestionBody`, which loads on demand. */
export interface Question extends CatalogEntry {
  topicId: string;
  form: 'numeric' | 'symbolic' | 'blanks' | 'concept';
  difficulty: Difficulty;
  tags: string[];
  needsPaper: boolean;
  choiceCount: number;
  correctIndex: number;
}

export interface KnowledgeItem extends CatalogEntry {
  kind: KnowledgeKind;
  title: string;
  relatedQuestionIds: string[];
}

export interface Catalog {
  fields: Field[];
  questions: Question[];
  knowledge: KnowledgeItem[];
  laws: { lawName: string; articles: string[]; edition: string }[];
}

export function isValidQuestion({ choiceCount, correctIndex }: Question): boolean {
  return (
    choiceCount === CHOICE_COUNT &&
    Number.isInteger(correctIndex) &&
    correctIndex >= 0 &&
    correctIndex < CHOICE_COUNT
  );
}

/** Question and figure ids have the form `<topicId>.<localId>`. */
export function getTopicId(qualifiedId: string): string {
  return qualifiedId.split('.')[0];
}

export function isQuestion(entry: Question | KnowledgeItem): entry is Question {
  return 'topicId' in entry;
}

export interface Licence {
  packageName: string;
  identifier: string;
  text: string;
}

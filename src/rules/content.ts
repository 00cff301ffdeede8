import type { SubjectId } from './subjects';

export const CHOICE_COUNT = 5;
export const PASSAGE_BLANK_COUNT = 5;
/** The exam's names for the 15 choices of a passage, in stored order. */
export const PASSAGE_CHOICE_LABELS = [...'イロハニホヘトチリヌルヲワカヨ'];
export const DIFFICULTIES = [1, 2, 3] as const;
export const PROBLEM_KINDS = ['question', 'passage', 'term'] as const;

export type Difficulty = (typeof DIFFICULTIES)[number];
export type ProblemKind = (typeof PROBLEM_KINDS)[number];
export type KnowledgeKind = 'basic' | 'keypoint';

export interface Field {
  id: string;
  subjectId: SubjectId;
  name: string;
}

interface EntryFields {
  id: string;
  subjectId: SubjectId;
  fieldId: string;
  trialFree: boolean;
}

/** What the study rules need of a problem. Its typeset text loads on demand. */
interface ProblemFields extends EntryFields {
  /** The permanent number by which stored data refers to the problem. */
  number: number;
  topicId: string;
  /** The stored index of the correct choice, for each response. */
  keys: number[];
}

export interface Question extends ProblemFields {
  kind: 'question';
  form: 'numeric' | 'symbolic' | 'blanks' | 'concept';
  difficulty: Difficulty;
  tags: string[];
  needsPaper: boolean;
  choiceCount: number;
  relatedKnowledgeIds: string[];
}

export interface Passage extends ProblemFields {
  kind: 'passage';
  title: string;
  paperId: string;
  /** The position in its paper, from 0. */
  paperIndex: number;
  needsPaper: boolean;
  relatedKnowledgeIds: string[];
}

export interface Term extends ProblemFields {
  kind: 'term';
  core: boolean;
}

export type Problem = Question | Passage | Term;

export interface KnowledgeItem extends EntryFields {
  kind: KnowledgeKind;
  title: string;
  formulaCount: number;
  hasMnemonic: boolean;
  /** True for a topic that the exam asks often. */
  frequent: boolean;
  /** The basics of a key point, or the key points of a basic. */
  relatedKnowledgeIds: string[];
  /** Further topics to read first, in any subject. */
  prerequisiteIds: string[];
  relatedQuestionIds: string[];
}

export type Entry = Problem | KnowledgeItem;

export interface Paper {
  id: string;
  subjectId: SubjectId;
  number: number;
  sealed: boolean;
  passageIds: string[];
}

export interface Catalog {
  fields: Field[];
  questions: Question[];
  passages: Passage[];
  terms: Term[];
  knowledge: KnowledgeItem[];
  papers: Paper[];
  /** The ids of retired problems, by number. */
  retiredIds: Record<number, string>;
  /** The numbers of each kind's problems, in the order in which today's study introduces them. */
  introductionOrders: Record<ProblemKind, number[]>;
  laws: { lawName: string; articles: string[]; edition: string }[];
}

export function isValidQuestion({ choiceCount, keys: [key] }: Question): boolean {
  return choiceCount === CHOICE_COUNT && Number.isInteger(key) && key >= 0 && key < CHOICE_COUNT;
}

export function isKnowledgeItem(entry: Entry): entry is KnowledgeItem {
  return entry.kind === 'basic' || entry.kind === 'keypoint';
}

/** Returns the topic or passage that holds a question, term or figure, whose id is `<sourceId>.<localId>`. */
export function getSourceId(qualifiedId: string): string {
  return qualifiedId.split('.')[0];
}

export interface Licence {
  packageName: string;
  identifier: string;
  text: string;
}

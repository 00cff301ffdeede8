import { isQuestion, type KnowledgeItem, type Question } from './content';
import { SUBJECT_IDS, type SubjectId } from './subjects';

export const CONTENT_KINDS = ['questions', 'knowledge'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

/** How much of each subject is free. */
export const TRIAL_COUNTS: Record<ContentKind, number> = { questions: 20, knowledge: 5 };

/** The unit that a purchase unlocks. */
export type Scope = `${ContentKind}.${SubjectId}`;

export interface Product {
  id: string;
  kind: 'q_subject' | 'k_subject' | 'q_all' | 'k_all' | 'complete';
  subjectId: SubjectId | null;
  unlocks: Scope[];
}

function listScopes(kind: ContentKind): Scope[] {
  return SUBJECT_IDS.map((subjectId): Scope => `${kind}.${subjectId}`);
}

export const PRODUCTS: Product[] = [
  { id: 'shoatsu.complete', kind: 'complete', subjectId: null, unlocks: CONTENT_KINDS.flatMap(listScopes) },
  { id: 'shoatsu.questions.all', kind: 'q_all', subjectId: null, unlocks: listScopes('questions') },
  { id: 'shoatsu.knowledge.all', kind: 'k_all', subjectId: null, unlocks: listScopes('knowledge') },
  ...SUBJECT_IDS.flatMap((subjectId): Product[] => [
    {
      id: `shoatsu.questions.${subjectId}`,
      kind: 'q_subject',
      subjectId,
      unlocks: [`questions.${subjectId}`],
    },
    {
      id: `shoatsu.knowledge.${subjectId}`,
      kind: 'k_subject',
      subjectId,
      unlocks: [`knowledge.${subjectId}`],
    },
  ]),
];

export function getUnlockedScopes(ownedProductIds: string[]): ReadonlySet<Scope> {
  return new Set(PRODUCTS.filter(({ id }) => ownedProductIds.includes(id)).flatMap(({ unlocks }) => unlocks));
}

export function getScope(entry: Question | KnowledgeItem): Scope {
  return `${isQuestion(entry) ? 'questions' : 'knowledge'}.${entry.subjectId}`;
}

export function isUsable(entry: Question | KnowledgeItem, unlockedScopes: ReadonlySet<Scope>): boolean {
  return entry.trialFree || unlockedScopes.has(getScope(entry));
}

export type Ownership = 'owned' | 'partial' | 'none';

export function getOwnership({ unlocks }: Product, unlockedScopes: ReadonlySet<Scope>): Ownership {
  const coveredCount = unlocks.filter((scope) => unlockedScopes.has(scope)).length;
  if (coveredCount === 0) return 'none';
  return coveredCount === unlocks.length ? 'owned' : 'partial';
}

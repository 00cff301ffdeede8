import type { Entry } from './content';
import { mapSubjects, SUBJECT_IDS, type SubjectId } from './subjects';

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

const SCOPES = mapSubjects((id): Record<ContentKind, Scope> => ({
  questions: `questions.${id}`,
  knowledge: `knowledge.${id}`,
}));

function listScopes(kind: ContentKind): Scope[] {
  return SUBJECT_IDS.map((subjectId) => SCOPES[subjectId][kind]);
}

export const COMPLETE_PACK: Product = {
  id: 'shoatsu.complete',
  kind: 'complete',
  subjectId: null,
  unlocks: CONTENT_KINDS.flatMap(listScopes),
};

export const PRODUCTS: Product[] = [
  COMPLETE_PACK,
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

/** Passages are sold with the questions, and terms with the knowledge items. */
export function getScope({ kind, subjectId }: Pick<Entry, 'kind' | 'subjectId'>): Scope {
  return SCOPES[subjectId][kind === 'question' || kind === 'passage' ? 'questions' : 'knowledge'];
}

export function isUsable(entry: Entry, unlockedScopes: ReadonlySet<Scope>): boolean {
  return entry.trialFree || unlockedScopes.has(getScope(entry));
}

export type Ownership = 'owned' | 'partial' | 'none';

export function getOwnership({ unlocks }: Product, unlockedScopes: ReadonlySet<Scope>): Ownership {
  const coveredCount = unlocks.filter((scope) => unlockedScopes.has(scope)).length;
  if (coveredCount === 0) return 'none';
  return coveredCount === unlocks.length ? 'owned' : 'partial';
}

import type { Day } from './day';
import type { SubjectId } from './subjects';

export const MASTERY_LEVELS = ['new', 'learning', 'mastered'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const TEXT_SIZES = ['small', 'medium', 'large', 'extraLarge'] as const;

export type Mastery = (typeof MASTERY_LEVELS)[number];

/** The stored index of each chosen choice, or null where none was chosen. A passage has five, other problems one. */
export type Responses = readonly (number | null)[];

/** An answer that can still be changed. */
export interface Draft {
  responses: Responses;
  flagged: boolean;
  /** The time spent on the problem. It is measured in papers only, and is 0 elsewhere. */
  elapsedMs: number;
}

/** A graded answer. Its id is its session's id with its index in that session. */
export interface Attempt extends Draft {
  problemId: string;
  correct: boolean;
  /** True if the learner chose 自信なし after a correct answer. */
  unsure: boolean;
  /** The order in which the choices were shown; see `getChoiceOrder`. */
  permutation: number;
  answeredAt: number;
  day: Day;
}

export type SessionMode = 'practice' | 'retry' | 'mock' | 'paper';
export type SessionSource =
  'today' | 'due' | 'wrong' | 'weak' | 'unanswered' | 'bookmark' | 'subject' | 'knowledge' | 'search';

interface SessionFields {
  id: string;
  mode: SessionMode;
  source: SessionSource;
  startedAt: number;
  elapsedMs: number;
  attempts: Attempt[];
}

export interface Session extends SessionFields {
  endedAt: number;
  /** How many problems were left without an attempt when the learner ended it. */
  skippedCount: number;
}

/** The part of an active session that is fixed when it starts. */
export interface SessionPlan {
  problemIds: string[];
  /** The permutation of each problem whose choices are reshuffled. */
  permutations: Partial<Record<string, number>>;
}

export interface ActiveSession extends SessionFields {
  plan: SessionPlan;
  currentIndex: number;
  drafts: Partial<Record<string, Draft>>;
  /** Which of a paper's problems 7 and 8 the learner has chosen. */
  electiveId: string | null;
}

export interface Settings {
  examDay: Day | null;
  reminderOn: boolean;
  reminderTime: string;
  dailyGoal: number;
  theme: (typeof THEME_PREFERENCES)[number];
  textSize: (typeof TEXT_SIZES)[number];
  passYears: Partial<Record<SubjectId, number>>;
  paperless: boolean;
  /** The index of the next step of the onboarding card, or null once it is finished or dismissed. */
  onboardingStep: number | null;
  /** The subjects whose end-of-trial summary has been dismissed. */
  dismissedTrialSummaries: SubjectId[];
  restoreCode: string;
}

export interface Progress {
  sessions: Session[];
  bookmarkedIds: string[];
  knowledgeStates: Partial<Record<string, { mastery: Mastery; updatedAt: number }>>;
}

export interface Payment {
  productId: string;
  /** Empty for an Ask to Buy request, which StoreKit neither identifies nor lists. */
  paymentRef: string;
  purchasedAt: number;
}

export interface Entitlement extends Payment {
  verified: boolean;
  /** The run of successful listings that omitted this purchase, up to the latest one. */
  absence?: { since: number; listingCount: number };
}

export interface Purchases {
  entitlements: Entitlement[];
  pendingPayments: Payment[];
  /** Products that were removed, until the learner has acknowledged it. */
  revokedProductIds: string[];
}

export interface UserData extends Progress {
  activeSession: ActiveSession | null;
  settings: Settings;
  purchases: Purchases;
  recentSearches: string[];
}

export const EMPTY_PROGRESS: Progress = { sessions: [], bookmarkedIds: [], knowledgeStates: {} };
export const NO_PURCHASES: Purchases = { entitlements: [], pendingPayments: [], revokedProductIds: [] };

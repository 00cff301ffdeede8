import * as v from 'valibot';
import { CHOICE_COUNT } from './content';
import { SUBJECT_IDS } from './subjects';

export const MASTERY_LEVELS = ['new', 'learning', 'mastered'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const TEXT_SIZES = ['small', 'medium', 'large', 'extraLarge'] as const;
export const MIN_DAILY_GOAL = 5;
export const MAX_DAILY_GOAL = 200;

const LAST_DAY_OF_9999 = 2_932_896;
export const MS_PER_DAY = 86_400_000;

function defineInteger(minimum: number, maximum = Number.MAX_SAFE_INTEGER) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

const day = defineInteger(0, LAST_DAY_OF_9999);
const epochMs = defineInteger(0, LAST_DAY_OF_9999 * MS_PER_DAY);
const contentId = v.pipe(v.string(), v.regex(/^[a-z]+-[a-z0-9.-]+$/));
const choiceIndex = defineInteger(0, CHOICE_COUNT - 1);

/** An attempt's id is its session's id with its index in that session. */
const attemptSchema = v.object({
  questionId: contentId,
  /** The index in stored order, or null for わからない and for a blank in a mock exam. */
  chosenIndex: v.nullable(choiceIndex),
  correct: v.boolean(),
  answeredAt: epochMs,
  day,
});

export const sessionSchema = v.object({
  id: v.string(),
  mode: v.picklist(['practice', 'mock', 'retry']),
  source: v.picklist([
    'today',
    'due',
    'wrong',
    'weak',
    'unanswered',
    'bookmark',
    'subject',
    'knowledge',
    'search',
  ]),
  startedAt: epochMs,
  endedAt: epochMs,
  elapsedMs: defineInteger(0),
  attempts: v.pipe(v.array(attemptSchema), v.nonEmpty()),
});

const activeSessionSchema = v.object({
  ...v.omit(sessionSchema, ['endedAt']).entries,
  attempts: v.array(attemptSchema),
  questionIds: v.array(contentId),
  currentIndex: defineInteger(0),
  /** Stored indexes in display order, for the questions whose choices are reshuffled. */
  choiceOrders: v.record(contentId, v.array(choiceIndex)),
  /** Mock exam answers, which become attempts only when the exam is marked. */
  draftChoices: v.record(contentId, choiceIndex),
  flaggedIds: v.array(contentId),
});

export const settingsSchema = v.object({
  examDay: v.nullable(day),
  reminderOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  dailyGoal: defineInteger(MIN_DAILY_GOAL, MAX_DAILY_GOAL),
  theme: v.picklist(THEME_PREFERENCES),
  textSize: v.picklist(TEXT_SIZES),
  passYears: v.record(v.picklist(SUBJECT_IDS), v.optional(defineInteger(0))),
  restoreCode: v.string(),
});

export const progressSchema = v.object({
  sessions: v.array(sessionSchema),
  bookmarkedIds: v.array(contentId),
  knowledgeStates: v.record(contentId, v.object({ mastery: v.picklist(MASTERY_LEVELS), updatedAt: epochMs })),
});

const entitlementSchema = v.object({
  productId: v.string(),
  purchasedAt: v.number(),
  verified: v.boolean(),
  paymentRef: v.string(),
});

export const userDataSchema = v.object({
  ...progressSchema.entries,
  activeSession: v.nullable(activeSessionSchema),
  settings: settingsSchema,
  entitlements: v.array(entitlementSchema),
  recentSearches: v.array(v.string()),
});

export type Attempt = v.InferOutput<typeof attemptSchema>;
export type Session = v.InferOutput<typeof sessionSchema>;
export type ActiveSession = v.InferOutput<typeof activeSessionSchema>;
export type SessionSource = Session['source'];
export type Settings = v.InferOutput<typeof settingsSchema>;
export type Progress = v.InferOutput<typeof progressSchema>;
export type Mastery = (typeof MASTERY_LEVELS)[number];
export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type UserData = v.InferOutput<typeof userDataSchema>;

export const EMPTY_PROGRESS: Progress = { sessions: [], bookmarkedIds: [], knowledgeStates: {} };

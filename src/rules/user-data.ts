import { z } from 'zod';
import { CHOICE_COUNT } from './content';
import { SUBJECT_IDS } from './subjects';

export const MASTERY_LEVELS = ['new', 'learning', 'mastered'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const TEXT_SIZES = ['small', 'medium', 'large', 'extraLarge'] as const;
export const MIN_DAILY_GOAL = 5;
export const MAX_DAILY_GOAL = 200;

const LAST_DAY_OF_9999 = 2_932_896;
export const MS_PER_DAY = 86_400_000;

const day = z.int().min(0).max(LAST_DAY_OF_9999);
const epochMs = z
  .int()
  .min(0)
  .max(LAST_DAY_OF_9999 * MS_PER_DAY);
const contentId = z.string().regex(/^[a-z]+-[a-z0-9.-]+$/);
const choiceIndex = z.int().min(0).lt(CHOICE_COUNT);

/** An attempt's id is its session's id with its index in that session. */
const attemptSchema = z.object({
  questionId: contentId,
  /** The index in stored order, or null for わからない and for a blank in a mock exam. */
  chosenIndex: choiceIndex.nullable(),
  correct: z.boolean(),
  answeredAt: epochMs,
  day,
});

export const sessionSchema = z.object({
  id: z.string(),
  mode: z.enum(['practice', 'mock', 'retry']),
  source: z.enum([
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
  elapsedMs: z.int().min(0),
  attempts: z.array(attemptSchema).min(1),
});

const activeSessionSchema = sessionSchema.omit({ endedAt: true }).extend({
  attempts: z.array(attemptSchema),
  questionIds: z.array(contentId),
  currentIndex: z.int().min(0),
  /** Stored indexes in display order, for the questions whose choices are reshuffled. */
  choiceOrders: z.record(contentId, z.array(choiceIndex)),
  /** Mock exam answers, which become attempts only when the exam is marked. */
  draftChoices: z.record(contentId, choiceIndex),
  flaggedIds: z.array(contentId),
});

export const settingsSchema = z.object({
  examDay: day.nullable(),
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: -1 }),
  dailyGoal: z.int().min(MIN_DAILY_GOAL).max(MAX_DAILY_GOAL),
  theme: z.enum(THEME_PREFERENCES),
  textSize: z.enum(TEXT_SIZES),
  passYears: z.partialRecord(z.enum(SUBJECT_IDS), z.int().optional()),
  restoreCode: z.string(),
});

export const progressSchema = z.object({
  sessions: z.array(sessionSchema),
  bookmarkedIds: z.array(contentId),
  knowledgeStates: z.record(contentId, z.object({ mastery: z.enum(MASTERY_LEVELS), updatedAt: epochMs })),
});

const entitlementSchema = z.object({
  productId: z.string(),
  purchasedAt: z.number(),
  verified: z.boolean(),
  paymentRef: z.string(),
});

export const userDataSchema = progressSchema.extend({
  activeSession: activeSessionSchema.nullable(),
  settings: settingsSchema,
  entitlements: z.array(entitlementSchema),
  recentSearches: z.array(z.string()),
});

export type Attempt = z.infer<typeof attemptSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type ActiveSession = z.infer<typeof activeSessionSchema>;
export type SessionSource = Session['source'];
export type Settings = z.infer<typeof settingsSchema>;
export type Progress = z.infer<typeof progressSchema>;
export type Mastery = (typeof MASTERY_LEVELS)[number];
export type Entitlement = z.infer<typeof entitlementSchema>;
export type UserData = z.infer<typeof userDataSchema>;

export const EMPTY_PROGRESS: Progress = { sessions: [], bookmarkedIds: [], knowledgeStates: {} };

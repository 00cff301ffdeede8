// The frozen parser of storage version 1 and backup version 1. It must not depend on the live data model.
import * as v from 'valibot';
import { defineInteger, parseValue } from './parsing';

const MS_PER_DAY = 86_400_000;
const LAST_DAY_OF_9999 = 2_932_896;
const VALUES_PER_ATTEMPT = 5;
const NO_CHOICE = -1;

const day = defineInteger(0, LAST_DAY_OF_9999);
const epochMs = defineInteger(0, LAST_DAY_OF_9999 * MS_PER_DAY);
const contentId = v.pipe(v.string(), v.regex(/^[a-z]+-[a-z0-9.-]+$/));
const choiceIndex = defineInteger(0, 4);
const mode = v.picklist(['practice', 'mock', 'retry']);
const source = v.picklist([
  'today',
  'due',
  'wrong',
  'weak',
  'unanswered',
  'bookmark',
  'subject',
  'knowledge',
  'search',
]);

const attempt = v.object({
  questionId: contentId,
  chosenIndex: v.nullable(choiceIndex),
  correct: v.boolean(),
  answeredAt: epochMs,
  day,
});
const sessionFields = { id: v.string(), mode, source, startedAt: epochMs, elapsedMs: defineInteger(0) };
const session = v.object({
  ...sessionFields,
  endedAt: epochMs,
  attempts: v.pipe(v.array(attempt), v.nonEmpty()),
});

const activeSession = v.object({
  ...sessionFields,
  attempts: v.array(attempt),
  questionIds: v.array(contentId),
  currentIndex: defineInteger(0),
  choiceOrders: v.record(contentId, v.array(choiceIndex)),
  draftChoices: v.record(contentId, choiceIndex),
  flaggedIds: v.array(contentId),
});

const bookmarkedIds = v.array(contentId);
const knowledgeStates = v.record(
  contentId,
  v.object({ mastery: v.picklist(['new', 'learning', 'mastered']), updatedAt: epochMs }),
);

const attemptValues = v.custom<number[]>(
  (values) =>
    Array.isArray(values) && values.length % VALUES_PER_ATTEMPT === 0 && values.every(Number.isInteger),
);
const encodedSessions = v.array(
  v.tuple([v.string(), mode, source, epochMs, epochMs, defineInteger(0), attemptValues]),
);

export const headSchema = v.object({
  version: v.literal(1),
  revision: v.number(),
  installId: v.string(),
  historyId: v.string(),
  chunkCount: v.number(),
  questionIds: v.array(v.string()),
  recentSessions: encodedSessions,
  data: v.object({
    bookmarkedIds,
    knowledgeStates,
    activeSession: v.nullable(activeSession),
    settings: v.object({
      examDay: v.nullable(day),
      reminderOn: v.boolean(),
      reminderTime: v.pipe(v.string(), v.isoTime()),
      dailyGoal: defineInteger(5, 200),
      theme: v.picklist(['system', 'light', 'dark']),
      textSize: v.picklist(['small', 'medium', 'large', 'extraLarge']),
      passYears: v.record(v.picklist(['theory', 'power', 'machines', 'law']), v.optional(defineInteger(0))),
      restoreCode: v.string(),
    }),
    entitlements: v.array(
      v.object({
        productId: v.string(),
        purchasedAt: v.number(),
        verified: v.boolean(),
        paymentRef: v.string(),
      }),
    ),
    recentSearches: v.array(v.string()),
  }),
});

/** The settings are read one by one, so that an unknown value does not reject the file. */
export const backupSchema = v.object({
  version: v.literal(1),
  exportedAt: epochMs,
  settings: v.record(v.string(), v.unknown()),
  progress: v.object({ sessions: v.array(session), bookmarkedIds, knowledgeStates }),
});

export type Head = v.InferOutput<typeof headSchema>;
export type Attempt = v.InferOutput<typeof attempt>;
export type Session = v.InferOutput<typeof session>;
export type ActiveSession = v.InferOutput<typeof activeSession>;

export function listChunkKeys({ installId, historyId, chunkCount }: Head): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `shoatsu/chunk/${installId}/${historyId}/${index}`);
}

export function decodeSessions(json: unknown, { questionIds }: Head): Session[] {
  return parseValue(encodedSessions, json).map(
    ([id, mode, source, startedAt, endedAt, elapsedMs, values]) => {
      const attempts: Attempt[] = [];
      let answeredAt = startedAt;
      for (let offset = 0; offset < values.length; offset += VALUES_PER_ATTEMPT) {
        answeredAt += values[offset + 3];
        attempts.push({
          questionId: questionIds[values[offset]],
          chosenIndex: values[offset + 1] === NO_CHOICE ? null : values[offset + 1],
          correct: values[offset + 2] === 1,
          answeredAt,
          day: Math.floor(answeredAt / MS_PER_DAY) + values[offset + 4],
        });
      }
      return parseValue(session, { id, mode, source, startedAt, endedAt, elapsedMs, attempts });
    },
  );
}

// The frozen records of storage version 2 and backup version 2, as docs/data-formats.md describes them.
// It must not depend on the live data model.
import * as v from 'valibot';
import { defineInteger } from './parsing';

const LAST_DAY_OF_9999 = 2_932_896;
const LAST_INSTANT = LAST_DAY_OF_9999 * 86_400_000;
const CONTENT_ID = /^[a-z]+-[a-z0-9.-]+$/;
export const VALUES_PER_ATTEMPT = 5;
export const NO_CHOICE = -1;
export const FLAG_BITS = { correct: 1, unsure: 2, flagged: 4 };
export const PERMUTATION_SHIFT = 3;
const MAX_FLAGS = (120 << PERMUTATION_SHIFT) - 1;

/** A problem's number in the content lock, or its id if the lock has none. */
export type ProblemRef = number | string;
export type EncodedResponses = number | number[];
export type AttemptValue = ProblemRef | EncodedResponses;

function isInRange(value: unknown, minimum: number, maximum: number): boolean {
  return typeof value === 'number' && value % 1 === 0 && value >= minimum && value <= maximum;
}

function isProblemRef(value: unknown): boolean {
  return typeof value === 'string' ? CONTENT_ID.test(value) : isInRange(value, 0, Number.MAX_SAFE_INTEGER);
}

function areResponses(value: unknown): boolean {
  if (!Array.isArray(value)) return isInRange(value, NO_CHOICE, 4);
  return value.length === 5 && value.every((index) => isInRange(index, NO_CHOICE, 14));
}

/** Returns the offset of the first invalid attempt, or −1. A schema per attempt would dominate startup. */
function findInvalidAttempt(values: unknown[]): number {
  for (let offset = 0; offset < values.length; offset += VALUES_PER_ATTEMPT) {
    const isValid =
      isProblemRef(values[offset]) &&
      areResponses(values[offset + 1]) &&
      isInRange(values[offset + 2], 0, MAX_FLAGS) &&
      isInRange(values[offset + 3], -LAST_INSTANT, LAST_INSTANT) &&
      isInRange(values[offset + 4], -LAST_DAY_OF_9999, LAST_DAY_OF_9999);
    if (!isValid) return offset;
  }
  return -1;
}

const count = defineInteger(0);
const epochMs = defineInteger(0, LAST_INSTANT);
const contentId = v.pipe(v.string(), v.regex(CONTENT_ID));
const subjectId = v.picklist(['theory', 'power', 'machines', 'law']);
const problemRef = v.custom<ProblemRef>(isProblemRef);
const mode = v.picklist(['practice', 'retry', 'mock', 'paper']);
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

const attemptValues = v.pipe(
  v.custom<AttemptValue[]>(Array.isArray),
  v.nonEmpty(),
  v.check(
    (values) => findInvalidAttempt(values) < 0,
    ({ input }) =>
      `Invalid attempt: ${JSON.stringify(input.slice(findInvalidAttempt(input)).slice(0, VALUES_PER_ATTEMPT))}`,
  ),
);

/** Consecutive attempts of one session: id, mode, source, startedAt, endedAt, elapsedMs, skippedCount, values, times. */
const segment = v.tuple([
  v.string(),
  mode,
  source,
  epochMs,
  epochMs,
  count,
  count,
  attemptValues,
  v.array(count),
]);
export const segmentsSchema = v.array(segment);

const payment = {
  productId: v.string(),
  paymentRef: v.string(),
  purchasedAt: v.pipe(v.number(), v.finite()),
};

export const SECTION_SCHEMAS = {
  settings: v.object({
    examDay: v.nullable(defineInteger(0, LAST_DAY_OF_9999)),
    reminderOn: v.boolean(),
    reminderTime: v.pipe(v.string(), v.isoTime()),
    dailyGoal: defineInteger(5, 200),
    theme: v.picklist(['system', 'light', 'dark']),
    textSize: v.picklist(['small', 'medium', 'large', 'extraLarge']),
    passYears: v.record(subjectId, v.optional(count)),
    paperless: v.boolean(),
    onboardingStep: v.nullable(count),
    dismissedTrialSummaries: v.array(subjectId),
    restoreCode: v.string(),
  }),
  purchases: v.object({
    entitlements: v.array(
      v.object({
        ...payment,
        verified: v.boolean(),
        absence: v.optional(v.object({ since: epochMs, listingCount: count })),
      }),
    ),
    pendingPayments: v.array(v.object(payment)),
    revokedProductIds: v.array(v.string()),
  }),
  bookmarkedIds: v.array(contentId),
  knowledgeStates: v.record(
    contentId,
    v.optional(v.object({ mastery: v.picklist(['new', 'learning', 'mastered']), updatedAt: epochMs })),
  ),
  recentSearches: v.array(v.string()),
  plan: v.nullable(
    v.object({
      problemIds: v.array(contentId),
      permutations: v.record(contentId, v.optional(defineInteger(0, 119))),
    }),
  ),
};

export type SectionName = keyof typeof SECTION_SCHEMAS;
export type Sections = { [Name in SectionName]: v.InferOutput<(typeof SECTION_SCHEMAS)[Name]> };
export const SECTION_NAMES = Object.keys(SECTION_SCHEMAS) as SectionName[];

/** The part of the active session that changes as the learner works. A draft is problem, responses, flagged, elapsedMs. */
export const cursorSchema = v.nullable(
  v.object({
    id: v.string(),
    mode,
    source,
    startedAt: epochMs,
    elapsedMs: count,
    currentIndex: count,
    drafts: v.array(v.tuple([problemRef, v.custom<EncodedResponses>(areResponses), v.boolean(), count])),
    electiveId: v.nullable(contentId),
  }),
);

/** `tail` and `cursor` are parsed on their own, so that neither can invalidate the head. */
export const headSchema = v.object({
  version: v.literal(2),
  revision: count,
  log: v.object({ id: count, sealedCount: count, openRevision: count }),
  sections: v.object(v.entriesFromList(SECTION_NAMES, count)),
  attemptCount: count,
  tail: v.unknown(),
  cursor: v.unknown(),
});

/** The envelope of a section or chunk. */
export const recordSchema = v.object({ version: v.literal(2), value: v.unknown() });

/** The settings are read one by one, so that an unknown value does not reject the file. */
export const backupSchema = v.object({
  version: v.literal(2),
  exportedAt: epochMs,
  settings: v.record(v.string(), v.unknown()),
  progress: v.object({
    sessions: segmentsSchema,
    bookmarkedIds: SECTION_SCHEMAS.bookmarkedIds,
    knowledgeStates: SECTION_SCHEMAS.knowledgeStates,
  }),
});

export type Head = v.InferOutput<typeof headSchema>;
export type Segment = v.InferOutput<typeof segment>;
export type Cursor = NonNullable<v.InferOutput<typeof cursorSchema>>;

export const KEY_PREFIX = 'shoatsu/2/';

export function getRecordKey(name: SectionName | 'open', revision: number): string {
  return `${KEY_PREFIX}${name}/${revision}`;
}

export function getSealedChunkKey(logId: number, index: number): string {
  return `${KEY_PREFIX}sealed/${logId}/${index}`;
}

export function listChunkKeys({ id, sealedCount, openRevision }: Head['log']): string[] {
  return [
    ...Array.from({ length: sealedCount }, (_, index) => getSealedChunkKey(id, index)),
    getRecordKey('open', openRevision),
  ];
}

export function listReferencedKeys({ log, sections }: Pick<Head, 'log' | 'sections'>): string[] {
  return [...listChunkKeys(log), ...SECTION_NAMES.map((name) => getRecordKey(name, sections[name]))];
}

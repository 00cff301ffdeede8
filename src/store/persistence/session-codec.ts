import { once } from 'es-toolkit/function';
import { catalog, findProblem, problemsById } from '@/content/catalog';
import { MS_PER_DAY } from '@/rules/day';
import type { ActiveSession, Attempt, Responses, Session, SessionPlan } from '@/rules/user-data';
import {
  FLAG_BITS,
  NO_CHOICE,
  PERMUTATION_SHIFT,
  VALUES_PER_ATTEMPT,
  type AttemptValue,
  type Cursor,
  type EncodedResponses,
  type ProblemRef,
  type Segment,
} from './version-2';

/** Names a number that only a later release knows, so that its progress is kept. */
const UNKNOWN_ID_PREFIX = 'unknown-problem.';
/** Shared by all attempts with one response, indexed from `NO_CHOICE`. */
const SINGLE_RESPONSES: Responses[] = [[null], [0], [1], [2], [3], [4]];

function encodeProblemId(id: string): ProblemRef {
  return id.startsWith(UNKNOWN_ID_PREFIX)
    ? Number(id.slice(UNKNOWN_ID_PREFIX.length))
    : (findProblem(id)?.number ?? id);
}

const getIdsByNumber = once(() => {
  const ids: (string | undefined)[] = Object.assign([], catalog.retiredIds);
  for (const { id, number } of problemsById.values()) ids[number] = id;
  return ids;
});

function decodeProblemId(ref: ProblemRef, idsByNumber = getIdsByNumber()): string {
  return typeof ref === 'string' ? ref : (idsByNumber[ref] ?? `${UNKNOWN_ID_PREFIX}${ref}`);
}

function encodeResponses(responses: Responses): EncodedResponses {
  return responses.length === 1 ? (responses[0] ?? NO_CHOICE) : responses.map((index) => index ?? NO_CHOICE);
}

function decodeResponses(encoded: EncodedResponses): Responses {
  if (typeof encoded === 'number') return SINGLE_RESPONSES[encoded + 1];
  return encoded.map((index) => (index < 0 ? null : index));
}

function encodeFlags({ correct, unsure, flagged, permutation }: Attempt): number {
  return (
    (correct ? FLAG_BITS.correct : 0) |
    (unsure ? FLAG_BITS.unsure : 0) |
    (flagged ? FLAG_BITS.flagged : 0) |
    (permutation << PERMUTATION_SHIFT)
  );
}

export function encodeSegment({
  id,
  mode,
  source,
  startedAt,
  endedAt,
  elapsedMs,
  skippedCount,
  attempts,
}: Session): Segment {
  const values: AttemptValue[] = [];
  let previousTime = startedAt;
  for (const attempt of attempts) {
    const { problemId, responses, answeredAt, day } = attempt;
    values.push(
      encodeProblemId(problemId),
      encodeResponses(responses),
      encodeFlags(attempt),
      answeredAt - previousTime,
      day - Math.floor(answeredAt / MS_PER_DAY),
    );
    previousTime = answeredAt;
  }
  const times = attempts.map((attempt) => attempt.elapsedMs);
  return [
    id,
    mode,
    source,
    startedAt,
    endedAt,
    elapsedMs,
    skippedCount,
    values,
    times.some(Boolean) ? times : [],
  ];
}

export function decodeSegment([
  id,
  mode,
  source,
  startedAt,
  endedAt,
  elapsedMs,
  skippedCount,
  values,
  times,
]: Segment): Session {
  const attempts: Attempt[] = [];
  // Each use of an import is a `require` call, which this loop would repeat for the whole history.
  const { correct, unsure, flagged } = FLAG_BITS;
  const [stride, permutationShift, msPerDay] = [VALUES_PER_ATTEMPT, PERMUTATION_SHIFT, MS_PER_DAY];
  const idsByNumber = getIdsByNumber();
  let answeredAt = startedAt;
  for (let offset = 0; offset < values.length; offset += stride) {
    const flags = values[offset + 2] as number;
    answeredAt += values[offset + 3] as number;
    attempts.push({
      problemId: decodeProblemId(values[offset] as ProblemRef, idsByNumber),
      responses: decodeResponses(values[offset + 1] as EncodedResponses),
      correct: (flags & correct) !== 0,
      unsure: (flags & unsure) !== 0,
      flagged: (flags & flagged) !== 0,
      permutation: flags >> permutationShift,
      elapsedMs: attempts.length < times.length ? times[attempts.length] : 0,
      answeredAt,
      day: Math.floor(answeredAt / msPerDay) + (values[offset + 4] as number),
    });
  }
  // Immer skips frozen objects, so the first answer does not walk the whole history.
  return Object.freeze({ id, mode, source, startedAt, endedAt, elapsedMs, skippedCount, attempts });
}

/** Joins the adjacent segments of each session. The last one has the session's final fields. */
export function joinSegments(segments: Session[]): Session[] {
  const sessions: Session[] = [];
  for (const segment of segments) {
    const previous = sessions.at(-1);
    if (previous?.id === segment.id)
      sessions[sessions.length - 1] = Object.freeze({
        ...segment,
        attempts: [...previous.attempts, ...segment.attempts],
      });
    else sessions.push(segment);
  }
  return sessions;
}

export function encodeCursor({ plan: _plan, attempts: _attempts, drafts, ...fields }: ActiveSession): Cursor {
  return {
    ...fields,
    drafts: Object.entries(drafts).flatMap(([id, draft]) =>
      draft ? [[encodeProblemId(id), encodeResponses(draft.responses), draft.flagged, draft.elapsedMs]] : [],
    ),
  };
}

export function decodeCursor(
  { drafts, ...fields }: Cursor,
  plan: SessionPlan,
  attempts: Attempt[],
): ActiveSession {
  const entries = drafts.map(
    ([ref, responses, flagged, elapsedMs]) =>
      [decodeProblemId(ref), { responses: decodeResponses(responses), flagged, elapsedMs }] as const,
  );
  return { ...fields, plan, attempts, drafts: Object.fromEntries(entries) };
}

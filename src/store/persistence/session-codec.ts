import * as v from 'valibot';
import { MS_PER_DAY, sessionSchema, type Attempt, type Session } from '@/rules/user-data';

const VALUES_PER_ATTEMPT = 5;
const NO_CHOICE = -1;

const { id, mode, source, startedAt, endedAt, elapsedMs } = sessionSchema.entries;

/** A per-item schema would dominate startup at 100,000 attempts. */
const attemptValuesSchema = v.custom<number[]>(
  (values) =>
    Array.isArray(values) && values.length % VALUES_PER_ATTEMPT === 0 && values.every(Number.isInteger),
);

export const encodedSessionsSchema = v.array(
  v.tuple([id, mode, source, startedAt, endedAt, elapsedMs, attemptValuesSchema]),
);

export type EncodedSession = v.InferOutput<typeof encodedSessionsSchema>[number];

function getUtcDay(instant: number): number {
  return Math.floor(instant / MS_PER_DAY);
}

/** Encodes a session as described in docs/data-formats.md, adding unseen question ids to `questionIndexes`. */
export function encodeSession(session: Session, questionIndexes: Map<string, number>): EncodedSession {
  const values = session.attempts.flatMap(({ questionId, chosenIndex, correct, answeredAt, day }, index) => {
    const questionIndex = questionIndexes.get(questionId) ?? questionIndexes.size;
    questionIndexes.set(questionId, questionIndex);
    const previousTime = session.attempts[index - 1]?.answeredAt ?? session.startedAt;
    return [
      questionIndex,
      chosenIndex ?? NO_CHOICE,
      Number(correct),
      answeredAt - previousTime,
      day - getUtcDay(answeredAt),
    ];
  });
  return [
    session.id,
    session.mode,
    session.source,
    session.startedAt,
    session.endedAt,
    session.elapsedMs,
    values,
  ];
}

export function decodeSession(encoded: EncodedSession, questionIds: string[]): Session {
  const [id, mode, source, startedAt, endedAt, elapsedMs, values] = encoded;
  const attempts: Attempt[] = [];
  let answeredAt = startedAt;
  for (let offset = 0; offset < values.length; offset += VALUES_PER_ATTEMPT) {
    answeredAt += values[offset + 3];
    attempts.push({
      questionId: questionIds[values[offset]],
      chosenIndex: values[offset + 1] === NO_CHOICE ? null : values[offset + 1],
      correct: values[offset + 2] === 1,
      answeredAt,
      day: getUtcDay(answeredAt) + values[offset + 4],
    });
  }
  // Immer skips frozen objects, so the first answer does not walk the whole history.
  return Object.freeze({ id, mode, source, startedAt, endedAt, elapsedMs, attempts });
}

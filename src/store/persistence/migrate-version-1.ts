import { union } from 'es-toolkit/array';
import { findPermutation } from '@/rules/choice-order';
import type { ActiveSession, Attempt, Session, UserData } from '@/rules/user-data';
import type * as version1 from './version-1';

function migrateAttempt(
  { questionId, chosenIndex, correct, answeredAt, day }: version1.Attempt,
  permutation = 0,
): Attempt {
  return {
    problemId: questionId,
    responses: [chosenIndex],
    correct,
    unsure: false,
    flagged: false,
    permutation,
    elapsedMs: 0,
    answeredAt,
    day,
  };
}

export function migrateSession({ attempts, ...fields }: version1.Session): Session {
  return Object.freeze({
    ...fields,
    skippedCount: 0,
    attempts: attempts.map((attempt) => migrateAttempt(attempt)),
  });
}

function migrateActiveSession({
  questionIds,
  choiceOrders,
  draftChoices,
  flaggedIds,
  attempts,
  ...fields
}: version1.ActiveSession): ActiveSession {
  const permutations = Object.fromEntries(
    Object.entries(choiceOrders).map(([id, order]) => [id, findPermutation(order)]),
  );
  const drafts = union(Object.keys(draftChoices), flaggedIds).map(
    (id) =>
      [
        id,
        { responses: [draftChoices[id] ?? null], flagged: flaggedIds.includes(id), elapsedMs: 0 },
      ] as const,
  );
  return {
    ...fields,
    attempts: attempts.map((attempt) => migrateAttempt(attempt, permutations[attempt.questionId])),
    plan: { problemIds: questionIds, permutations },
    drafts: Object.fromEntries(drafts),
    electiveId: null,
  };
}

export function migrateUserData(
  { activeSession, settings, entitlements, ...unchanged }: version1.Head['data'],
  sessions: version1.Session[],
): UserData {
  return {
    ...unchanged,
    sessions: sessions.map(migrateSession),
    activeSession: activeSession && migrateActiveSession(activeSession),
    settings: { ...settings, paperless: false, onboardingStep: null, dismissedTrialSummaries: [] },
    purchases: { entitlements, pendingPayments: [], revokedProductIds: [] },
  };
}

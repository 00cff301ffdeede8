import type { Problem, ProblemKind } from './content';
import { listDays, type Day } from './day';
import { REVIEW_STEPS, scheduleReview, type Outcome, type ReviewStates } from './review';
import { sumScores, type Score } from './score';
import { mapSubjects, type SubjectId } from './subjects';
import type { Attempt, Session } from './user-data';

const ACCURACY_WINDOW_DAYS = 90;

export interface DayRecord {
  attemptCounts: Record<ProblemKind, number>;
  hasGradedPaper: boolean;
  /** Of questions only. */
  scores: Record<SubjectId, Score>;
}

/** Has an entry for each day with an attempt. */
export type DayRecords = ReadonlyMap<Day, DayRecord>;

/** What is derived from the whole history and updated with each answer. It is never stored. */
export interface Statistics {
  states: ReviewStates;
  /** By problem id, in the order of answering. */
  firstAttempts: ReadonlyMap<string, Attempt>;
  dayRecords: DayRecords;
  gradedPaperIds: ReadonlySet<string>;
}

export const EMPTY_STATISTICS: Statistics = {
  states: new Map(),
  firstAttempts: new Map(),
  dayRecords: new Map(),
  gradedPaperIds: new Set(),
};

export const EMPTY_DAY_RECORD: DayRecord = {
  attemptCounts: { question: 0, passage: 0, term: 0 },
  hasGradedPaper: false,
  scores: mapSubjects(() => ({ earned: 0, total: 0 })),
};

function copyDayRecord({ attemptCounts, hasGradedPaper, scores } = EMPTY_DAY_RECORD): DayRecord {
  return {
    attemptCounts: { ...attemptCounts },
    hasGradedPaper,
    scores: mapSubjects((id) => ({ ...scores[id] })),
  };
}

function getOutcome({ correct, unsure }: Attempt): Outcome {
  if (!correct) return 'wrong';
  return unsure ? 'unsure' : 'correct';
}

/** Returns `previous` with the attempts of `sessions`. One on a problem that the bank no longer has only keeps the streak. */
export function addAttempts(
  previous: Statistics,
  sessions: Pick<Session, 'mode' | 'attempts'>[],
  problemsById: ReadonlyMap<string, Problem>,
): Statistics {
  const states = new Map(previous.states);
  let firstAttempts: Map<string, Attempt> | undefined;
  const dayRecords = new Map(previous.dayRecords);
  let { gradedPaperIds } = previous;
  // Each use of an import is a `require` call, which the loop would repeat for the whole history.
  const [scheduleNext, steps] = [scheduleReview, REVIEW_STEPS];
  // A copy of the record of `recordDay`, which the loop may change in place.
  let record = EMPTY_DAY_RECORD;
  let recordDay: Day | undefined;

  for (const { mode, attempts } of sessions) {
    for (const attempt of attempts) {
      const { problemId, day } = attempt;
      if (day !== recordDay) {
        recordDay = day;
        record = copyDayRecord(dayRecords.get(day));
        dayRecords.set(day, record);
      }
      const problem = problemsById.get(problemId);
      if (!problem) continue;
      const state = states.get(problemId);
      if (!state) (firstAttempts ??= new Map(previous.firstAttempts)).set(problemId, attempt);
      states.set(problemId, scheduleNext(state, getOutcome(attempt), day, steps[problem.kind]));
      record.attemptCounts[problem.kind]++;
      if (problem.kind === 'question') {
        const score = record.scores[problem.subjectId];
        score.total++;
        if (attempt.correct) score.earned++;
      } else if (problem.kind === 'passage' && mode === 'paper') {
        record.hasGradedPaper = true;
        gradedPaperIds = new Set(gradedPaperIds).add(problem.paperId);
      }
    }
  }
  // Immer skips frozen objects instead of walking them after each answer.
  return Object.freeze({
    states,
    firstAttempts: firstAttempts ?? previous.firstAttempts,
    dayRecords,
    gradedPaperIds,
  });
}

/** True if none of `problemIds` had been answered before `instant`. */
export function wereUnseenAt(
  firstAttempts: Statistics['firstAttempts'],
  problemIds: string[],
  instant: number,
): boolean {
  return problemIds.every((id) => (firstAttempts.get(id)?.answeredAt ?? Infinity) >= instant);
}

/** Returns each subject's score over the last 90 days. */
export function getSubjectScores(dayRecords: DayRecords, today: Day): Record<SubjectId, Score> {
  const records = listDays(today - ACCURACY_WINDOW_DAYS + 1, ACCURACY_WINDOW_DAYS).flatMap(
    (day) => dayRecords.get(day) ?? [],
  );
  return mapSubjects((subjectId) => sumScores(records.map(({ scores }) => scores[subjectId])));
}

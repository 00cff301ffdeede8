import type { Question } from './content';
import { listDays, type Day } from './day';
import { scheduleReview, type QuestionStates } from './review';
import type { Score } from './score';
import { mapSubjects, type SubjectId } from './subjects';
import type { Attempt } from './user-data';

const TAG_WINDOW_SIZE = 20;
const ACCURACY_WINDOW_DAYS = 90;

export interface TagHistory {
  attemptCount: number;
  recentOutcomes: boolean[];
}

export type AnswerCounts = Partial<Record<Day, number>>;

/** Everything derived from the attempt history. It is never stored. */
export interface Statistics {
  questionStates: QuestionStates;
  answerCounts: AnswerCounts;
  dailyScores: Record<SubjectId, Partial<Record<Day, Score>>>;
  tagHistories: Record<string, TagHistory>;
}

export function createStatistics(): Statistics {
  return { questionStates: {}, answerCounts: {}, dailyScores: mapSubjects(() => ({})), tagHistories: {} };
}

/** Updates `statistics` in place. `question` is undefined for an id that the bank no longer has. */
export function addAttempt(statistics: Statistics, attempt: Attempt, question: Question | undefined): void {
  const { questionStates, answerCounts, dailyScores, tagHistories } = statistics;
  answerCounts[attempt.day] = (answerCounts[attempt.day] ?? 0) + 1;
  if (!question) return;

  questionStates[question.id] = scheduleReview(questionStates[question.id], attempt);

  const score = (dailyScores[question.subjectId][attempt.day] ??= { correctCount: 0, totalCount: 0 });
  score.totalCount++;
  if (attempt.correct) score.correctCount++;

  for (const tag of question.tags) {
    const history = (tagHistories[tag] ??= { attemptCount: 0, recentOutcomes: [] });
    history.attemptCount++;
    history.recentOutcomes.push(attempt.correct);
    if (history.recentOutcomes.length > TAG_WINDOW_SIZE) history.recentOutcomes.shift();
  }
}

/** Returns each subject's score over the last 90 days. */
export function getSubjectScores({ dailyScores }: Statistics, today: Day): Record<SubjectId, Score> {
  const days = listDays(today - ACCURACY_WINDOW_DAYS + 1, ACCURACY_WINDOW_DAYS);
  return mapSubjects((subjectId) => {
    const sumOverDays = (field: keyof Score) =>
      days.reduce((sum, day) => sum + (dailyScores[subjectId][day]?.[field] ?? 0), 0);
    return { correctCount: sumOverDays('correctCount'), totalCount: sumOverDays('totalCount') };
  });
}

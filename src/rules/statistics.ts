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

export const EMPTY_STATISTICS: Statistics = {
  questionStates: {},
  answerCounts: {},
  dailyScores: mapSubjects(() => ({})),
  tagHistories: {},
};

function addToScore(score: Score | undefined, correct: boolean): Score {
  return {
    correctCount: (score?.correctCount ?? 0) + Number(correct),
    totalCount: (score?.totalCount ?? 0) + 1,
  };
}

function addToTagHistory(history: TagHistory | undefined, correct: boolean): TagHistory {
  const recentOutcomes = history?.recentOutcomes.slice(1 - TAG_WINDOW_SIZE) ?? [];
  recentOutcomes.push(correct);
  return { attemptCount: (history?.attemptCount ?? 0) + 1, recentOutcomes };
}

/** An attempt on a question that the bank no longer has counts only toward its day. */
export function addAttempts(
  previous: Statistics,
  attempts: Attempt[],
  findQuestion: (id: string) => Question | undefined,
): Statistics {
  const questionStates = { ...previous.questionStates };
  const answerCounts = { ...previous.answerCounts };
  const dailyScores = mapSubjects((subjectId) => ({ ...previous.dailyScores[subjectId] }));
  const tagHistories = { ...previous.tagHistories };

  for (const attempt of attempts) {
    const { questionId, day, correct } = attempt;
    answerCounts[day] = (answerCounts[day] ?? 0) + 1;
    const question = findQuestion(questionId);
    if (!question) continue;
    questionStates[question.id] = scheduleReview(questionStates[question.id], attempt);
    const subjectScores = dailyScores[question.subjectId];
    subjectScores[day] = addToScore(subjectScores[day], correct);
    for (const tag of question.tags) tagHistories[tag] = addToTagHistory(tagHistories[tag], correct);
  }
  // Immer skips frozen objects instead of walking them after each answer.
  return Object.freeze({ questionStates, answerCounts, dailyScores, tagHistories });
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

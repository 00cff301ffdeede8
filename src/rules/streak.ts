import type { Day } from './day';
import type { AnswerCounts } from './statistics';

function countConsecutiveDays(answerCounts: AnswerCounts, lastDay: Day): number {
  let dayCount = 0;
  while (answerCounts[lastDay - dayCount]) dayCount++;
  return dayCount;
}

export function getStreak(answerCounts: AnswerCounts, today: Day): { current: number; best: number } {
  const streakEnds = Object.keys(answerCounts)
    .map(Number)
    .filter((day) => !answerCounts[day + 1]);
  return {
    current: countConsecutiveDays(answerCounts, answerCounts[today] ? today : today - 1),
    best: Math.max(0, ...streakEnds.map((day) => countConsecutiveDays(answerCounts, day))),
  };
}

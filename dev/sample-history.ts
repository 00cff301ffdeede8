import { catalog, listProblems } from '@/content/catalog';
import type { Random } from '@/rules/collections';
import { PART_KINDS } from '@/rules/daily-plan';
import { listDays, type Day } from '@/rules/day';
import { listElectiveIds } from '@/rules/papers';
import { DEFAULT_SETTINGS } from '@/rules/settings';
import { EMPTY_PROGRESS } from '@/rules/user-data';
import type { ProgressReplacement } from '@/store/progress-slice';
import { SimulatedLearner } from './simulated-learner';

export const SEASON_DAY_COUNT = 225;
const DAYS_BETWEEN_PAPERS = 14;

/** Returns the first `dayCount` days of a simulated season, ending yesterday. */
export function createSampleHistory(dayCount: number, today: Day, random: Random): ProgressReplacement {
  const learner = new SimulatedLearner(random);
  const examDay = today - dayCount + SEASON_DAY_COUNT;
  const papers = [...catalog.papers].sort((first, second) => first.number - second.number);
  listDays(today - dayCount, dayCount).forEach((day, index) => {
    for (const kind of PART_KINDS) learner.studyPart(kind, day, examDay, DEFAULT_SETTINGS.dailyGoal);
    const passageIds = (index + 1) % DAYS_BETWEEN_PAPERS === 0 ? (papers.shift()?.passageIds ?? []) : [];
    learner.answerProblems(
      listProblems(passageIds.filter((id) => id !== listElectiveIds(passageIds)[1])),
      'paper',
      day,
    );
  });
  return {
    progress: { ...EMPTY_PROGRESS, sessions: learner.sessions },
    settings: { examDay, onboardingStep: null },
  };
}

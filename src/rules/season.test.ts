import { meanBy, median } from 'es-toolkit';
import seedrandom from 'seedrandom';
import { catalog, findProblem } from '@/content/catalog';
import { SEASON_DAY_COUNT } from '../../dev/sample-history';
import { SimulatedLearner } from '../../dev/simulated-learner';
import { listDays } from './day';

const FIRST_DAY = 20_827;
const EXAM_DAY = FIRST_DAY + SEASON_DAY_COUNT;
const BREAK_DAYS = listDays(FIRST_DAY + 100, 10);

/** Runs one season, and returns the questions that each day planned and missed. */
function simulateSeason({ dailyGoal, retries, hasBreak }) {
  const learner = new SimulatedLearner(seedrandom('season'));
  const days = listDays(FIRST_DAY, SEASON_DAY_COUNT).filter((day) => !(hasBreak && BREAK_DAYS.includes(day)));
  const log = days.map((day) => {
    const missed = learner.studyPart('question', day, EXAM_DAY, dailyGoal);
    const planned = learner.sessions.at(-1).attempts.map(({ problemId }) => findProblem(problemId));
    if (retries) learner.answerProblems(missed, 'retry', day);
    learner.studyPart('term', day, EXAM_DAY, dailyGoal);
    return { day, planned, missed };
  });
  return { learner, log };
}

function measureSeason(scenario) {
  const { learner, log } = simulateSeason(scenario);
  const getFirstDay = ({ id }) => learner.statistics.firstAttempts.get(id)?.day ?? Infinity;
  const misses = log.slice(0, -1).flatMap(({ missed }, index) =>
    missed.map((question) => {
      const [reviewDay = EXAM_DAY, followingDay = Infinity] = log
        .slice(index + 1)
        .filter(({ planned }) => planned.includes(question))
        .map(({ day }) => day);
      return { isReviewedNext: reviewDay === log[index + 1].day, waitDays: followingDay - reviewDay };
    }),
  );
  const fieldDays = catalog.fields.map(({ id }) =>
    Math.min(...catalog.questions.filter(({ fieldId }) => fieldId === id).map(getFirstDay)),
  );
  return {
    dailyCounts: [...new Set(log.map(({ planned }) => planned.length))],
    nextDayShare: meanBy(misses, ({ isReviewedNext }) => Number(isReviewedNext)),
    medianWaitDays: median(misses.map(({ waitDays }) => waitDays)),
    meanRecall: meanBy(catalog.questions, ({ id }) => learner.getRecallProbability(id, EXAM_DAY)),
    daysToMeetFields: Math.max(...fieldDays) - FIRST_DAY + 1,
    daysLeftWhenCovered:
      EXAM_DAY -
      Math.max(...[...catalog.questions, ...catalog.terms.filter(({ core }) => core)].map(getFirstDay)),
  };
}

const SCENARIOS = [10, 20, 40].flatMap((dailyGoal) =>
  [false, true].flatMap((retries) => [false, true].map((hasBreak) => ({ dailyGoal, retries, hasBreak }))),
);

describe.each(SCENARIOS)('goal $dailyGoal, retries $retries, break $hasBreak', (scenario) => {
  let season;
  beforeAll(() => {
    season = measureSeason(scenario);
  });

  test('every day plans exactly the goal', () => {
    expect(season.dailyCounts).toEqual([scenario.dailyGoal]);
  });

  test('every field has been met by day 21', () => {
    expect(season.daysToMeetFields).toBeLessThanOrEqual(21);
  });

  test('every question and core term has been met before the exam', () => {
    expect(season.daysLeftWhenCovered).toBeGreaterThan(0);
  });

  // A goal of 10 has room for only 6 new questions a day.
  if (scenario.dailyGoal < 20 || scenario.hasBreak) return;

  test('every question and core term has been met 30 days before the exam', () => {
    expect(season.daysLeftWhenCovered).toBeGreaterThanOrEqual(30);
  });

  test("at least 90% of missed questions are in the next day's study", () => {
    expect(season.nextDayShare).toBeGreaterThanOrEqual(0.9);
  });

  test('the median wait for the following review is at most 12 days', () => {
    expect(season.medianWaitDays).toBeLessThanOrEqual(12);
  });

  test('mean recall of the questions on exam day is at least 79%', () => {
    expect(season.meanRecall).toBeGreaterThanOrEqual(0.79);
  });
});

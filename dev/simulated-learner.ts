import { listInIntroductionOrder, findPaperOf, PROBLEMS_BY_KIND, problemsById } from '@/content/catalog';
import { shuffleItems, type Random } from '@/rules/collections';
import { CHOICE_COUNT, type Problem, type ProblemKind } from '@/rules/content';
import { estimateMinutes, planPart } from '@/rules/daily-plan';
import { MS_PER_MINUTE, type Day } from '@/rules/day';
import { combineDayAndTime } from '@/rules/reminders';
import { createAttempt, createSession, endSession } from '@/rules/session';
import { addAttempts, EMPTY_STATISTICS } from '@/rules/statistics';
import type { Session } from '@/rules/user-data';

const KNOWN_SHARE = 0.4;
const KNOWN_RECALL = 0.9;
const INITIAL_HALF_LIFE_DAYS = 10;
const HALF_LIFE_GROWTH = 10;

/** A learner who already knows some problems, and forgets the others along a curve that each recall flattens. */
export class SimulatedLearner {
  readonly sessions: Session[] = [];
  statistics = EMPTY_STATISTICS;
  private readonly knownIds: Set<string>;
  private readonly memories = new Map<string, { day: Day; halfLifeDays: number }>();

  constructor(private readonly random: Random) {
    this.knownIds = new Set(
      Object.values(PROBLEMS_BY_KIND)
        .flatMap((problems) => shuffleItems(problems, random).slice(0, KNOWN_SHARE * problems.length))
        .map(({ id }) => id),
    );
  }

  getRecallProbability(problemId: string, today: Day): number {
    if (this.knownIds.has(problemId)) return KNOWN_RECALL;
    const memory = this.memories.get(problemId);
    return memory ? 1 / (1 + (today - memory.day) / memory.halfLifeDays) : 0;
  }

  /** Answers one part of today's study, as the real rules plan it, and returns the problems that were missed. */
  studyPart(kind: ProblemKind, today: Day, examDay: Day, dailyGoal: number): Problem[] {
    const problems = listInIntroductionOrder(kind).filter((problem) => !findPaperOf(problem)?.sealed);
    const { states } = this.statistics;
    const { reviews, newProblems } = planPart({
      kind,
      problems,
      states,
      today,
      examDay,
      dailyGoal,
      answeredCount: 0,
      paperless: false,
    });
    return this.answerProblems([...reviews, ...newProblems], 'practice', today);
  }

  /** Records one session, and returns the problems that were missed. */
  answerProblems(problems: Problem[], mode: Session['mode'], today: Day): Problem[] {
    if (problems.length === 0) return [];
    const now = Math.max(combineDayAndTime(today, '07:00').getTime(), this.sessions.at(-1)?.endedAt ?? 0);
    const { states } = this.statistics;
    const active = createSession(
      { mode, source: 'today', problems },
      { id: `simulated-${this.sessions.length}`, now, states, random: this.random },
    );
    const elapsedMs = estimateMinutes(problems) * MS_PER_MINUTE;
    const attempts = problems.map((problem) => {
      const isCorrect = this.recallProblem(problem.id, today) || this.random() < 1 / CHOICE_COUNT;
      // A missed passage has its first three blanks wrong.
      const responses = problem.keys.map((key, index) =>
        isCorrect || index > 2 ? key : (key + 1) % CHOICE_COUNT,
      );
      const draft = {
        responses,
        flagged: false,
        elapsedMs: mode === 'paper' ? Math.floor(elapsedMs / problems.length) : 0,
      };
      return createAttempt({ ...active, drafts: { [problem.id]: draft } }, problem, now + elapsedMs);
    });
    const session = endSession({ ...active, attempts, elapsedMs }, now + elapsedMs);
    this.sessions.push(session);
    this.statistics = addAttempts(this.statistics, [session], problemsById);
    return problems.filter((_, index) => !attempts[index].correct);
  }

  private recallProblem(problemId: string, today: Day): boolean {
    const isRecalled = this.random() < this.getRecallProbability(problemId, today);
    const memory = this.memories.get(problemId);
    const halfLifeDays =
      isRecalled && memory
        ? memory.halfLifeDays + HALF_LIFE_GROWTH * (today - memory.day)
        : INITIAL_HALF_LIFE_DAYS;
    this.memories.set(problemId, { day: today, halfLifeDays });
    return isRecalled;
  }
}

import { range } from 'es-toolkit';
import { calculatePace } from './pace';

test('a goal with room for the pace is on track, and finishes 30 days before the exam', () => {
  expect(calculatePace(1200, 0, 230, 20)).toMatchObject({ status: 'onTrack', newPerDay: 6, finishDay: 199 });
});

test('a goal without room names the one that would cover the bank in time', () => {
  expect(calculatePace(1200, 0, 90, 20)).toMatchObject({ status: 'behind', newPerDay: 20, requiredGoal: 30 });
});

describe('with 878 unseen questions', () => {
  const paces = range(120, -1, -1).map((remainingDays) => calculatePace(878, 0, remainingDays, 20));
  const goals = paces.flatMap(({ requiredGoal }) => requiredGoal ?? []);

  test('the required goal never exceeds 200', () => {
    expect(Math.max(...goals)).toBeLessThanOrEqual(200);
  });

  test('the required goal changes by at most 15% from one day to the next', () => {
    expect(
      Math.max(...goals.slice(1).map((goal, index) => Math.abs(goal / goals[index] - 1))),
    ).toBeLessThanOrEqual(0.15);
  });

  test('exam day gives advice instead of a figure', () => {
    expect(paces.at(-1)).toEqual({ status: 'unreachable', unseenCount: 878 });
  });
});

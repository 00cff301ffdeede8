import seedrandom from 'seedrandom';
import { catalog } from '@/content/catalog';
import { listIds, listStates } from '../../test/support/problems';
import { drawPracticeSet } from './practice-pools';
import { drawMockExam } from './sampling';
import { SUBJECT_IDS } from './subjects';

const SEEDS = Array.from({ length: 25 }, (_, index) => `seed-${index}`);

function countDistinct(questions, key) {
  return new Set(questions.map((question) => question[key])).size;
}

/** The largest difference between a group's count in `drawn` and its share of `pool`. */
function measureImbalance(drawn, pool, key) {
  const countGroup = (questions, value) => questions.filter((question) => question[key] === value).length;
  const values = [...new Set(pool.map((question) => question[key]))];
  return Math.max(
    ...values.map((value) =>
      Math.abs(countGroup(drawn, value) - (countGroup(pool, value) * drawn.length) / pool.length),
    ),
  );
}

describe.each(SUBJECT_IDS)('%s', (subjectId) => {
  const pool = catalog.questions.filter((question) => question.subjectId === subjectId);
  const exams = SEEDS.map((seed) => drawMockExam(pool, new Map(), seedrandom(seed)));

  test('a mock exam has 20 questions of different topics', () => {
    for (const exam of exams) expect([exam.length, countDistinct(exam, 'topicId')]).toEqual([20, 20]);
  });

  test.each(['fieldId', 'difficulty'])('a mock exam is proportional by %s', (key) => {
    for (const exam of exams) expect(measureImbalance(exam, pool, key)).toBeLessThan(1);
  });

  test('each seed draws another mock exam', () => {
    expect(new Set(exams.map((exam) => listIds(exam).join())).size).toBe(SEEDS.length);
  });

  test('a mock exam avoids the questions of the one before', () => {
    const states = new Map(listStates(exams[0], ['correct', 1]));
    expect(drawMockExam(pool, states, seedrandom('0')).filter(({ id }) => states.has(id))).toEqual([]);
  });

  test('15 shuffled questions spread over fields and topics', () => {
    for (const seed of SEEDS) {
      const drawn = drawPracticeSet(pool, { count: 15, order: 'shuffled' }, {}, seedrandom(seed));
      expect(countDistinct(drawn, 'topicId')).toBe(15);
      expect(measureImbalance(drawn, pool, 'fieldId')).toBeLessThan(1);
    }
  });
});

import { toDay } from './day';
import {
  createRestoreCode,
  DEFAULT_SETTINGS,
  getLastExemptYear,
  listActiveSubjects,
  listPassYears,
  suggestExamDay,
  parseDailyGoal,
  parseRestoreCode,
} from './settings';

test.each([
  ['20', 20],
  ['２０', 20],
  ['　5 ', 5],
  ['200問', 200],
])('the goal %p reads as %p', (input, expected) => {
  expect(parseDailyGoal(input)).toBe(expected);
});

test.each(['', '4', '201', '20.5', '-20', '1e2', '0x10', '二十'])('the goal %p is rejected', (input) => {
  expect(parseDailyGoal(input)).toBeNull();
});

test.each(['7F3A-91C4-B2D8', '7f3a91c4b2d8', '７ｆ３ａー９１Ｃ４－Ｂ２Ｄ８', ' 7F3A 91C4 B2D8\n'])(
  'the restore code %p is normalized',
  (input) => {
    expect(parseRestoreCode(input)).toBe('7F3A-91C4-B2D8');
  },
);

test.each(['', '7F3A-91C4', '7F3A-91C4-B2D8-0', 'あいうえおかきくけこさし'])(
  'the restore code %p is rejected',
  (input) => {
    expect(parseRestoreCode(input)).toBeNull();
  },
);

test('a restore code is the end of a uuid', () => {
  expect(createRestoreCode('123e4567-e89b-42d3-a456-42661417abcd')).toBe('4266-1417-ABCD');
});

describe('a subject passed in 2026', () => {
  const settings = { ...DEFAULT_SETTINGS, passYears: { law: 2026 } };

  test.each([
    [2027, 2028],
    [2028, 2028],
    [2029, null],
  ])('in %p is exempt until %p', (year, expected) => {
    expect(getLastExemptYear(settings, 'law', toDay(new Date(year, 5, 1)))).toBe(expected);
  });

  test('is not exempt once the next exam is in 2029', () => {
    expect(
      getLastExemptYear(
        { ...settings, examDay: toDay(new Date(2029, 7, 20)) },
        'law',
        toDay(new Date(2028, 10, 1)),
      ),
    ).toBeNull();
  });

  test('is studied again after the 2028 exam day', () => {
    const examDay = toDay(new Date(2028, 7, 20));
    expect(listActiveSubjects({ ...settings, examDay }, examDay + 1)).toContain('law');
  });

  test('is not an active subject in 2027', () => {
    expect(listActiveSubjects(settings, toDay(new Date(2027, 0, 8)))).toEqual([
      'theory',
      'power',
      'machines',
    ]);
  });
});

const january2027 = toDay(new Date(2027, 0, 8));

test('a pass cannot be recorded for an exam that has not been held', () => {
  expect(listPassYears(DEFAULT_SETTINGS, january2027)).toEqual([2025, 2026]);
});

test('with all four subjects passed, all four are studied', () => {
  const passYears = { theory: 2026, power: 2026, machines: 2026, law: 2026 };
  expect(listActiveSubjects({ ...DEFAULT_SETTINGS, passYears }, january2027)).toHaveLength(4);
});

test.each([
  [0, 2027],
  [9, 2028],
])('in month index %d of 2027 the date picker opens on August %d', (monthIndex, year) => {
  expect(suggestExamDay(null, toDay(new Date(2027, monthIndex, 8)))).toBe(toDay(new Date(year, 7, 20)));
});

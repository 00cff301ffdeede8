import { difference } from 'es-toolkit/array';
import { toDate, toDay, type Day } from './day';
import { SUBJECT_IDS, type SubjectId } from './subjects';
import type { Settings } from './user-data';

export const MIN_DAILY_GOAL = 5;
export const MAX_DAILY_GOAL = 200;
const EXEMPT_YEAR_COUNT = 2;
/** The exam is held in the second half of August. */
const EXAM_MONTH_INDEX = 7;
const TYPICAL_EXAM_DATE = 20;
const RESTORE_CODE_LENGTH = 12;

export const DEFAULT_SETTINGS: Settings = {
  examDay: null,
  reminderOn: false,
  reminderTime: '20:00',
  dailyGoal: 20,
  theme: 'system',
  textSize: 'medium',
  passYears: {},
  paperless: false,
  onboardingStep: 0,
  dismissedTrialSummaries: [],
  restoreCode: '',
};

/** Returns the goal, or null unless `input` is a whole number in range. */
export function parseDailyGoal(input: string): number | null {
  const goal = Number(/^(\d+)\s*問?$/.exec(input.normalize('NFKC').trim())?.[1]);
  return goal >= MIN_DAILY_GOAL && goal <= MAX_DAILY_GOAL ? goal : null;
}

function formatRestoreCode(characters: string): string {
  return characters.toUpperCase().replace(/(.{4})(?=.)/g, '$1-');
}

export function createRestoreCode(uuid: string): string {
  return formatRestoreCode(uuid.slice(-RESTORE_CODE_LENGTH));
}

/** Returns the code as XXXX-XXXX-XXXX, or null if it is malformed. */
export function parseRestoreCode(input: string): string | null {
  const characters = input.normalize('NFKC').replace(/[\s\-‐-―−ー]/g, '');
  const isWellFormed = characters.length === RESTORE_CODE_LENGTH && /^[0-9a-z]+$/i.test(characters);
  return isWellFormed ? formatRestoreCode(characters) : null;
}

export function isUpcoming(examDay: Day | null, today: Day): examDay is Day {
  return examDay !== null && examDay >= today;
}

function getNextExamYear(examDay: Day | null, today: Day): number {
  if (examDay !== null && examDay >= today) return toDate(examDay).getFullYear();
  const date = toDate(today);
  const examMonthStart = toDay(new Date(date.getFullYear(), EXAM_MONTH_INDEX, 1));
  const wasHeld = date.getMonth() > EXAM_MONTH_INDEX || (examDay !== null && examDay >= examMonthStart);
  return date.getFullYear() + Number(wasHeld);
}

/** Returns the day on which the date picker opens: the upcoming exam, or next August. */
export function suggestExamDay(examDay: Day | null, today: Day): Day {
  const typicalDay = toDay(new Date(getNextExamYear(examDay, today), EXAM_MONTH_INDEX, TYPICAL_EXAM_DATE));
  return isUpcoming(examDay, today) ? examDay : Math.max(today, typicalDay);
}

/** Lists the years whose exam has been held and whose subject pass covers the next exam. */
export function listPassYears({ examDay }: Settings, today: Day): number[] {
  const examYear = getNextExamYear(examDay, today);
  const firstOpenYear = getNextExamYear(isUpcoming(examDay, today) ? null : examDay, today);
  const years = Array.from({ length: EXEMPT_YEAR_COUNT }, (_, index) => examYear - EXEMPT_YEAR_COUNT + index);
  return years.filter((year) => year < firstOpenYear);
}

/** Returns the last exempt year of a subject pass that covers the next exam, or null. */
export function getLastExemptYear(settings: Settings, subjectId: SubjectId, today: Day): number | null {
  const passYear = settings.passYears[subjectId];
  return passYear !== undefined && listPassYears(settings, today).includes(passYear)
    ? passYear + EXEMPT_YEAR_COUNT
    : null;
}

export function listExemptSubjects(settings: Settings, today: Day): SubjectId[] {
  return SUBJECT_IDS.filter((subjectId) => getLastExemptYear(settings, subjectId, today) !== null);
}

/** Lists the subjects that are not exempt, or all four if every one is. */
export function listActiveSubjects(settings: Settings, today: Day): SubjectId[] {
  const subjectIds = difference(SUBJECT_IDS, listExemptSubjects(settings, today));
  return subjectIds.length > 0 ? subjectIds : [...SUBJECT_IDS];
}

import { toDate, type Day } from './day';
import { tryParse } from './parsing';
import { SUBJECT_IDS, type SubjectId } from './subjects';
import { settingsSchema, type Settings } from './user-data';

export const EXEMPT_YEAR_COUNT = 2;
const RESTORE_CODE_LENGTH = 12;

export const DEFAULT_SETTINGS: Settings = {
  examDay: null,
  reminderOn: false,
  reminderTime: '20:00',
  dailyGoal: 20,
  theme: 'system',
  textSize: 'medium',
  passYears: {},
  restoreCode: '',
};

/** Returns the goal, or null unless `input` is a whole number in range. */
export function parseDailyGoal(input: string): number | null {
  const digits = /^(\d+)\s*問?$/.exec(input.normalize('NFKC').trim())?.[1];
  return tryParse(settingsSchema.entries.dailyGoal, Number(digits)) ?? null;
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

/** Returns the last exempt year of a subject pass that covers the next exam, or null. */
export function getLastExemptYear(
  { passYears, examDay }: Settings,
  subjectId: SubjectId,
  today: Day,
): number | null {
  const passYear = passYears[subjectId];
  if (passYear === undefined) return null;
  const examYear = toDate(isUpcoming(examDay, today) ? examDay : today).getFullYear();
  const lastExemptYear = passYear + EXEMPT_YEAR_COUNT;
  return examYear <= lastExemptYear ? lastExemptYear : null;
}

/** Lists the subjects that are not exempt, or all four if every one is. */
export function listActiveSubjects(settings: Settings, today: Day): SubjectId[] {
  const subjectIds = SUBJECT_IDS.filter(
    (subjectId) => getLastExemptYear(settings, subjectId, today) === null,
  );
  return subjectIds.length > 0 ? subjectIds : [...SUBJECT_IDS];
}

import type { Day } from './day';
import type { DayRecords } from './statistics';

/** This many days without study make a break. */
const BREAK_DAYS = 3;

function countConsecutiveDays(dayRecords: DayRecords, lastDay: Day): number {
  let dayCount = 0;
  while (dayRecords.has(lastDay - dayCount)) dayCount++;
  return dayCount;
}

export function getStreak(
  dayRecords: DayRecords,
  today: Day,
): { current: number; best: number; isAfterBreak: boolean } {
  const streakEnds = [...dayRecords.keys()].filter((day) => !dayRecords.has(day + 1));
  return {
    current: countConsecutiveDays(dayRecords, dayRecords.has(today) ? today : today - 1),
    best: Math.max(0, ...streakEnds.map((day) => countConsecutiveDays(dayRecords, day))),
    isAfterBreak: streakEnds.length > 0 && today - Math.max(...streakEnds) > BREAK_DAYS,
  };
}

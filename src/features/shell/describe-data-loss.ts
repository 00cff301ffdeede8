import { SHELL_TEXT } from '@/constants/strings/shell';
import type { DataLoss } from '@/store/persistence/load-data';

const TEXT = SHELL_TEXT.dataLoss;

function describeAttemptLoss({ corruptHeadCount, lostAttemptCount }: DataLoss): string {
  if (lostAttemptCount === null) return corruptHeadCount > 0 ? TEXT.latestAttempts : TEXT.someAttempts;
  if (lostAttemptCount > 0) return TEXT.formatLostAttempts(lostAttemptCount);
  return corruptHeadCount > 0 ? TEXT.latestChange : '';
}

export function describeDataLoss(loss: DataLoss): string {
  const { lostAttemptCount, keptAttemptCount, lostSections } = loss;
  return [
    TEXT.opening,
    lostAttemptCount === null && keptAttemptCount === 0 ? TEXT.allAttempts : describeAttemptLoss(loss),
    lostSections.length > 0
      ? TEXT.formatLostSections(lostSections.map((name) => TEXT.sectionNames[name]))
      : '',
    lostSections.includes('purchases') ? TEXT.restoreHint : '',
    keptAttemptCount > 0 ? TEXT.formatKeptAttempts(keptAttemptCount) : '',
  ].join('');
}

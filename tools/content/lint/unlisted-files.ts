import { readdirSync } from 'node:fs';
import path from 'node:path';
import { SUBJECT_IDS } from '@/rules/subjects';
import type { SourceEntry } from '../sources';

/** Reports the files in the subject directories that are not among `entries`, and so would never ship. */
export function lintUnlistedFiles(entries: SourceEntry[]): string[] {
  const listedFiles = new Set(entries.map(({ file }) => path.normalize(file)));
  return SUBJECT_IDS.flatMap((subjectId) =>
    readdirSync(`content/${subjectId}`, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
      .map(({ parentPath, name }) => path.join(parentPath, name))
      .filter((file) => !listedFiles.has(file))
      .map((file) => `${file}: not listed in content/${subjectId}.yaml`),
  );
}

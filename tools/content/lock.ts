import { readFileSync } from 'node:fs';
import { hashValues } from './cache';
import { getTermKey, listChoices, listPassageChoices, listPassageKeys, listTermChoices } from './choices';
import { getTermId, qualifyId, type SourceFile } from './sources';

export const LOCK_FILE = 'content/lock.tsv';
export const RETIRED = 'retired';
const HEADER = 'number\tid\tfingerprint';

/** The fingerprint of each problem by id. In a lock, an id's position is its permanent number in stored data. */
export type Fingerprints = Map<string, string>;

function createFingerprint(choices: string[], keys: number[]): string {
  return hashValues(choices, keys).slice(0, 10);
}

function listTexts(choices: { text: string }[]): string[] {
  return choices.map(({ text }) => text);
}

/** Fingerprints what stored attempts depend on: each problem's choices in stored order, and its keys. */
export function computeFingerprints(sources: SourceFile[]): Fingerprints {
  const fingerprints: Fingerprints = new Map();
  for (const source of sources) {
    if (source.kind === 'passage') {
      fingerprints.set(
        source.id,
        createFingerprint(listTexts(listPassageChoices(source)), listPassageKeys(source)),
      );
      continue;
    }
    for (const question of source.questions)
      fingerprints.set(
        qualifyId(source, question.id),
        createFingerprint(listTexts(listChoices(question)), [question.position - 1]),
      );
    for (const term of source.terms)
      fingerprints.set(getTermId(source, term), createFingerprint(listTermChoices(term), [getTermKey(term)]));
  }
  return fingerprints;
}

export function parseLock(text: string): Fingerprints {
  const lock: Fingerprints = new Map();
  for (const row of text.trim().split(/\r?\n/).slice(1)) {
    const [number, id, fingerprint] = row.split('\t');
    if (Number(number) !== lock.size || lock.has(id))
      throw new Error(
        `${LOCK_FILE}: row "${row}" must have number ${lock.size} and a new id; rows are never removed or reordered`,
      );
    lock.set(id, fingerprint);
  }
  return lock;
}

export function readLock(): Fingerprints {
  return parseLock(readFileSync(LOCK_FILE, 'utf8'));
}

export function formatLock(lock: Fingerprints): string {
  return [HEADER, ...[...lock].map((row, number) => [number, ...row].join('\t')), ''].join('\n');
}

/** Reports locked problems that changed, vanished or came back after being retired. */
export function lintLockedProblems(lock: Fingerprints, current: Fingerprints): string[] {
  return [...lock].flatMap(([id, fingerprint]) => {
    if (fingerprint === (current.get(id) ?? RETIRED)) return [];
    if (fingerprint === RETIRED) return `${id}: a retired id cannot be used again`;
    return current.has(id)
      ? `${id}: its choices or key changed; give it a new id and retire this one`
      : `${id}: vanished; restore it, or run "npm run content:lock -- --retire ${id}"`;
  });
}

export function lintUnlockedProblems(lock: Fingerprints, current: Fingerprints): string[] {
  return [...current.keys()]
    .filter((id) => !lock.has(id))
    .map((id) => `${id}: not in ${LOCK_FILE}; run "npm run content:lock"`);
}

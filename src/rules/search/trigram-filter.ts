/** Each character of the filter holds six bits, of which a run sets two. */
const GROUP_COUNT = 700_001;
const BIT_PAIRS = [3, 5, 6, 9, 10, 12, 17, 18, 20, 24, 33, 34, 36, 40, 48];
const FIRST_CHARACTER_CODE = 0x30;

/** A Bloom filter of the runs of two and three characters in a text, as ASCII. It spares most scans of that text. */
export type TrigramFilter = string;

function hashRun(text: string, start: number, end: number): number {
  let hash = 0;
  for (let index = start; index < end; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return hash >>> 0;
}

export function buildTrigramFilter(text: string): TrigramFilter {
  const groups = new Uint8Array(GROUP_COUNT);
  for (const length of [2, 3]) {
    for (let end = length; end <= text.length; end++) {
      const hash = hashRun(text, end - length, end);
      groups[hash % GROUP_COUNT] |= BIT_PAIRS[hash % BIT_PAIRS.length];
    }
  }
  return Array.from(groups, (group) => String.fromCharCode(FIRST_CHARACTER_CODE + group)).join('');
}

function mayContainRun(filter: TrigramFilter, text: string, start: number, end: number): boolean {
  const hash = hashRun(text, start, end);
  const bits = BIT_PAIRS[hash % BIT_PAIRS.length];
  return ((filter.charCodeAt(hash % GROUP_COUNT) - FIRST_CHARACTER_CODE) & bits) === bits;
}

/** False only if the text lacks `spelling`. Its first `checkedLength` characters have passed the filter already. */
export function mayContain(filter: TrigramFilter, spelling: string, checkedLength = 0): boolean {
  for (let end = Math.max(2, checkedLength + 1); end <= spelling.length; end++) {
    if (!mayContainRun(filter, spelling, end - 2, end)) return false;
    if (end >= 3 && !mayContainRun(filter, spelling, end - 3, end)) return false;
  }
  return true;
}

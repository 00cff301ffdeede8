const BITS_PER_CHARACTER = 6;
const FIRST_CHARACTER_CODE = 0x30;
/** A prime, about eight times the number of distinct trigrams in the bank. */
const BIT_COUNT = 3_000_017;

/** A Bloom filter of the runs of two and three characters in a text, as ASCII. It spares most scans of that text. */
export type TrigramFilter = string;

function hashRun(text: string, start: number, end: number): number {
  let hash = 0;
  for (let index = start; index < end; index++) hash = (hash * 65_599 + text.charCodeAt(index)) % BIT_COUNT;
  return hash;
}

export function buildTrigramFilter(text: string): TrigramFilter {
  const groups = new Uint8Array(Math.ceil(BIT_COUNT / BITS_PER_CHARACTER));
  for (const length of [2, 3]) {
    for (let end = length; end <= text.length; end++) {
      const bit = hashRun(text, end - length, end);
      groups[Math.floor(bit / BITS_PER_CHARACTER)] |= 1 << (bit % BITS_PER_CHARACTER);
    }
  }
  return Array.from(groups, (group) => String.fromCharCode(FIRST_CHARACTER_CODE + group)).join('');
}

/** False only if the text lacks `spelling`. Its first `checkedLength` characters have passed the filter already. */
export function mayContain(filter: TrigramFilter, spelling: string, checkedLength = 0): boolean {
  for (let end = Math.max(2, checkedLength + 1); end <= spelling.length; end++) {
    const bit = hashRun(spelling, Math.max(0, end - 3), end);
    const group = filter.charCodeAt(Math.floor(bit / BITS_PER_CHARACTER)) - FIRST_CHARACTER_CODE;
    if ((group & (1 << (bit % BITS_PER_CHARACTER))) === 0) return false;
  }
  return true;
}

export function findRepeats(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

export function listFailures(location: string, checks: [failed: boolean, message: string][]): string[] {
  return checks.filter(([failed]) => failed).map(([, message]) => `${location}: ${message}`);
}

/** Removes the differences of width, case, spacing and markup between two spellings of a word. */
export function foldSpelling(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\\(mathrm|text)|[\s*${}・ー]/g, '');
}

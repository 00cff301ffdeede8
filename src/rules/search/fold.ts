const KATAKANA_TO_HIRAGANA = 0x60;

export function toHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));
}

/** Folds width, case and kana, and drops long vowels, small vowels, middle dots, hyphens and spaces. */
export function foldText(text: string): string {
  return toHiragana(text.normalize('NFKC').toLowerCase()).replace(/[ーぁぃぅぇぉ・·\-−‐\s]/g, '');
}

/** Returns the index in `text` of the character at `foldedIndex` in its folded form. */
export function findSourceIndex(text: string, foldedIndex: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (foldText(text.slice(0, middle + 1)).length > foldedIndex) high = middle;
    else low = middle + 1;
  }
  return low;
}

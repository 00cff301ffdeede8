const KATAKANA_OFFSET = 0x60;
const SUBSTITUTIONS: Record<string, string> = {
  一: '1',
  二: '2',
  三: '3',
  四: '4',
  五: '5',
  六: '6',
  七: '7',
  八: '8',
  九: '9',
  ァ: 'ア',
  ィ: 'イ',
  ゥ: 'ウ',
  ェ: 'エ',
  ォ: 'オ',
  ぁ: 'あ',
  ぃ: 'い',
  ぅ: 'う',
  ぇ: 'え',
  ぉ: 'お',
  ディ: 'デ',
  でぃ: 'で',
  型: '形',
};
const SUBSTITUTED = new RegExp(Object.keys(SUBSTITUTIONS).join('|'), 'g');
/** A number with 十 or 百, after its other numerals have become digits, that counts an article or a paragraph. */
const COUNTED_NUMBER = /(?=[\d十百]*[十百])(?:(\d?)(百))?(?:(\d?)(十))?(\d?)(?=[条項号])/g;

export function toHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}

export function toKatakana(text: string): string {
  return text.replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET));
}

function parseCountedNumber(
  _match: string,
  hundreds: string,
  hasHundred: string,
  tens: string,
  hasTen: string,
  units: string,
): string {
  return String(
    (hasHundred ? Number(hundreds || 1) * 100 : 0) + (hasTen ? Number(tens || 1) * 10 : 0) + Number(units),
  );
}

/**
 * Removes the differences between spellings of one word: width, Latin case, the script of numerals, 型 and 形, small
 * vowels, a final long vowel, 第, digit grouping, dots, hyphens and spaces. Hiragana and katakana stay apart, and so do ω and Ω.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[A-Z]+/g, (letters) => letters.toLowerCase())
    .replace(SUBSTITUTED, (original) => SUBSTITUTIONS[original])
    .replace(COUNTED_NUMBER, parseCountedNumber)
    .replace(/([ァ-ヶー]{3})ー(?![ァ-ヶー])/g, '$1')
    .replace(/第(?=\d)|,(?=\d{3})|[・·\-−‐ \t]/g, '');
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

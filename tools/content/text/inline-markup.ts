export interface InlineToken {
  kind: 'text' | 'bold' | 'tex' | 'blank';
  source: string;
}

export const NUMBERED_BLANK = /\[\[([1-5])\]\]/g;

/** Empty groups keep the spacing of an operator that stands next to a blank. */
function padTex(tex: string, followsBlank: boolean, precedesBlank: boolean): string {
  return `${followsBlank ? '{}' : ''}${tex}${precedesBlank ? '{}' : ''}`;
}

function splitAtBlanks({ kind, source }: InlineToken): InlineToken[] {
  const parts = source.split(NUMBERED_BLANK);
  return parts.flatMap((part, index): InlineToken[] => {
    if (index % 2 === 1) return [{ kind: 'blank', source: part }];
    if (kind !== 'tex') return part === '' ? [] : [{ kind, source: part }];
    return part.trim() === '' ? [] : [{ kind, source: padTex(part, index > 0, index < parts.length - 1) }];
  });
}

/** Splits one line into plain text, `**bold**` text, `$TeX$` and `[[1]]` blanks. */
export function parseInlineMarkup(line: string): InlineToken[] {
  const segments = line.split('$');
  if (segments.length % 2 === 0) throw new Error(`unbalanced $ in "${line}"`);
  const tokens: InlineToken[] = [];
  let isBold = false;
  segments.forEach((segment, segmentIndex) => {
    if (segmentIndex % 2 === 1) {
      if (segment === '') throw new Error(`$$…$$ must be alone on one line: "${line}"`);
      tokens.push({ kind: 'tex', source: segment });
      return;
    }
    if (/[\\^_]/.test(segment)) throw new Error(`TeX outside $…$ in "${segment}"`);
    segment.split('**').forEach((source, partIndex) => {
      if (partIndex > 0) isBold = !isBold;
      if (source !== '') tokens.push({ kind: isBold ? 'bold' : 'text', source });
    });
  });
  if (isBold) throw new Error(`unbalanced ** in "${line}"`);
  return tokens.flatMap(splitAtBlanks);
}

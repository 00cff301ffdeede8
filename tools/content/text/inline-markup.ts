export interface InlineToken {
  kind: 'text' | 'bold' | 'tex';
  source: string;
}

/** Splits one line into plain text, `**bold**` text and `$TeX$`. */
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
  return tokens;
}

import type { AbstractMmlTokenNode, MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { zipObject } from 'es-toolkit';
import { memoize } from '../memoize';
import { hasGlyph } from '../text/font';
import { convertToMathml } from './mathjax';

/** Formats each MathML node kind from its formatted children. Other kinds concatenate them. */
interface Notation {
  formatToken: (text: string) => string;
  formatNode: Record<string, (children: string[]) => string>;
  separator: string;
}

// prettier-ignore
const SPOKEN_SYMBOLS: Record<string, string> = {
  '=': 'イコール', '+': 'プラス', '−': 'マイナス', '±': 'プラスマイナス', '×': 'かける', '⋅': 'かける', '/': 'わる',
  '÷': 'わる', '≈': 'ほぼイコール', '≒': 'ほぼイコール', '≠': 'ノットイコール', '<': '小なり', '>': '大なり',
  '≤': '小なりイコール', '≦': '小なりイコール', '≥': '大なりイコール', '≧': '大なりイコール', '∝': '比例',
  '(': 'かっこ', ')': 'かっことじ', '∫': '積分', '∮': '周回積分', '∑': '総和', '∂': 'ラウンド', '∞': '無限大',
  '∠': '角', '∘': '度', '′': 'ダッシュ', '″': 'ツーダッシュ', '˙': 'ドット', '―': 'バー', '¯': 'バー', '∇': 'ナブラ',
};

function speakPower(base: string, exponent: string): string {
  return /^(度|(ツー)?ダッシュ)$/.test(exponent) ? `${base} ${exponent}` : `${base} の ${exponent} 乗`;
}

const SPOKEN_NOTATION: Notation = {
  formatToken: (text) => SPOKEN_SYMBOLS[text] ?? text,
  formatNode: {
    mfrac: ([numerator, denominator]) => `${denominator} 分の ${numerator}、`,
    msqrt: ([radicand]) => `ルート ${radicand}、`,
    mroot: ([radicand, degree]) => `${radicand} の ${degree} 乗根`,
    msup: ([base, exponent]) => speakPower(base, exponent),
    msubsup: ([base, lower, upper]) =>
      base === '積分' ? `${lower} から ${upper} までの積分` : speakPower(`${base} ${lower}`, upper),
  },
  separator: ' ',
};

const PLAIN_SYMBOLS: Record<string, string> = { '∘': '°', '⋅': '·', '≒': '≈', ϕ: 'φ', ϵ: 'ε' };

function groupTerm(text: string): string {
  return /^([\d.]+|[^\d][\d]?)$/.test(text) ? text : `(${text})`;
}

const SUPERSCRIPTS = zipObject([...'0123456789+−n°′″*∗'], [...'⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻ⁿ°′″**']);

function writePower(base: string, exponent: string): string {
  const superscripts = [...exponent].map((character) => SUPERSCRIPTS[character]);
  if (superscripts.every(Boolean)) return base + superscripts.join('');
  return base === 'e' ? `exp(${exponent})` : `${base}の${groupTerm(exponent)}乗`;
}

const PLAIN_NOTATION: Notation = {
  formatToken: (text) => [...(PLAIN_SYMBOLS[text] ?? text)].filter(hasGlyph).join(''),
  formatNode: {
    mfrac: (terms) => terms.map(groupTerm).join('/'),
    msqrt: ([radicand]) => `√${groupTerm(radicand)}`,
    msup: ([base, exponent]) => writePower(base, exponent),
    msubsup: ([base, lower, upper]) => writePower(base + lower, upper),
    mover: ([base, accent]) => (accent === '―' ? `¬${groupTerm(base)}` : base),
  },
  separator: '',
};

function linearizeNode(node: MmlNode, notation: Notation): string {
  if (node.isToken) {
    const visibleText = (node as AbstractMmlTokenNode).getText().replace(/[\u2061-\u2064]/g, '');
    return notation.formatToken(visibleText);
  }
  const children = node.childNodes.filter(Boolean).map((child) => linearizeNode(child, notation));
  return notation.formatNode[node.kind]?.(children) ?? children.filter(Boolean).join(notation.separator);
}

/** Returns the Japanese reading of a formula, for screen readers. */
export const speakTex = memoize((tex: string) => linearizeNode(convertToMathml(tex), SPOKEN_NOTATION));

/** Returns a formula as one line of plain text, for list rows and search. */
export const flattenTex = memoize((tex: string) => linearizeNode(convertToMathml(tex), PLAIN_NOTATION));
